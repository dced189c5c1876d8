import {useEffect, useState, type PropsWithChildren} from 'react';
import {Keyboard} from 'react-native';
import {useLayout} from '../../../components/layout/useLayout';
import {useHasOverlay} from '../../../components/overlay/Overlay';

/** On a phone, gives the space of `children` to the rows while the keyboard is up for the search field or a cell. */
export function HiddenWhileTyping({children}: PropsWithChildren) {
  const {isWide, isShort} = useLayout();
  const hasOverlay = useHasOverlay();
  const [isTyping, setIsTyping] = useState(false);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setIsTyping(!hasOverlay)),
      Keyboard.addListener('keyboardDidHide', () => setIsTyping(false)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, [hasOverlay]);

  const isPhone = isShort || !isWide;
  return isPhone && isTyping ? null : children;
}
