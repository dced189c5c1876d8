import {useState, type ReactNode} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {BareInput, type BareInputProps} from './BareInput';
import {useFrameStyles} from './frameStyles';

export interface FramedInputProps extends BareInputProps {
  leading?: ReactNode;
  trailing?: ReactNode;
  isInvalid?: boolean;
  frameStyle?: StyleProp<ViewStyle>;
}

export function FramedInput({
  leading,
  trailing,
  isInvalid = false,
  frameStyle,
  onFocus,
  onBlur,
  ...inputProps
}: FramedInputProps) {
  const styles = useFrameStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        styles.frame,
        frameStyle,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
      ]}>
      {leading}
      <BareInput
        {...inputProps}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
      />
      {trailing}
    </View>
  );
}
