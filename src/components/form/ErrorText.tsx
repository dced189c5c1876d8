import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import {Text, type TextProps} from '../Text';

/** A field's error, which screen readers announce when it appears or changes. */
export function ErrorText({
  message,
  ...textProps
}: TextProps & {message: string}) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <Text role="alert" size="small" color="error" {...textProps}>
      {message}
    </Text>
  );
}
