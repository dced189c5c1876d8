import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect, useEffectEvent} from 'react';
import {BackHandler} from 'react-native';

/** Handles Android's back button while the component is mounted on the focused screen. The last one mounted takes the press. */
export function useBackButton(onPress: () => void): void {
  const navigation = useContext(NavigationContext);
  const handlePress = useEffectEvent(() => {
    if (navigation?.isFocused() === false) {
      return false;
    }
    onPress();
    return true;
  });

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      handlePress(),
    );
    return () => subscription.remove();
  }, []);
}
