import type {PropsWithChildren} from 'react';
import {useKeyboardOwner} from '../../../components/layout/useKeyboardOwner';
import {useLayout} from '../../../components/layout/useLayout';

/** On a phone, gives the space of `children` to the rows while the keyboard is up for an input of the screen. */
export function HiddenWhileTyping({children}: PropsWithChildren) {
  const {isWide, isShort} = useLayout();
  const isTyping = useKeyboardOwner() === 'screen';
  const isPhone = isShort || !isWide;
  return isPhone && isTyping ? null : children;
}
