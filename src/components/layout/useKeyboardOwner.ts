import {useEffect, useState} from 'react';
import {Keyboard} from 'react-native';
import {useHasOverlay} from '../overlay/Overlay';

type KeyboardOwner = 'screen' | 'overlay';

/** Returns whose input raised the keyboard, or undefined while it is hidden. */
export function useKeyboardOwner(): KeyboardOwner | undefined {
  const hasOverlay = useHasOverlay();
  const [owner, setOwner] = useState<KeyboardOwner>();

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () =>
        setOwner(hasOverlay ? 'overlay' : 'screen'),
      ),
      Keyboard.addListener('keyboardDidHide', () => setOwner(undefined)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, [hasOverlay]);

  return owner;
}
