import {Button as ElementsButton} from '@rneui/themed';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import type {ColorName} from '../theme/colors';
import {CONTROL_HEIGHT, MIN_TOUCH_SIZE, RADIUS} from '../theme/metrics';
import {useColors} from '../theme/theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

type ButtonVariant = 'primary' | 'tonal' | 'text' | 'destructive';

const VARIANT_COLORS: Record<
  ButtonVariant,
  {background?: ColorName; foreground: ColorName}
> = {
  primary: {background: 'primary', foreground: 'onPrimary'},
  tonal: {background: 'primaryContainer', foreground: 'accent'},
  text: {foreground: 'accent'},
  destructive: {background: 'destructive', foreground: 'onPrimary'},
};

interface ButtonProps {
  label: string;
  icon?: IconName;
  variant?: ButtonVariant;
  isPill?: boolean;
  isLarge?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  isPill = false,
  isLarge = false,
  disabled,
  style,
  onPress,
}: ButtonProps) {
  const colors = useColors();
  const {background, foreground} = VARIANT_COLORS[variant];
  const fill = {
    backgroundColor: background ? colors[background] : 'transparent',
  };

  return (
    <ElementsButton
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      radius={isPill ? RADIUS.pill : RADIUS.control}
      containerStyle={style}
      buttonStyle={[
        styles.button,
        isPill && styles.pill,
        isLarge && styles.large,
        fill,
      ]}
      disabledStyle={[styles.disabled, fill]}
      // The Android ripple takes its color from the title.
      titleStyle={{color: colors[foreground]}}>
      {icon && <Icon name={icon} size={20} color={foreground} />}
      <Text weight="semibold" color={foreground} style={styles.label}>
        {label}
      </Text>
    </ElementsButton>
  );
}

const styles = StyleSheet.create({
  button: {minHeight: CONTROL_HEIGHT, paddingHorizontal: 16, gap: 8},
  pill: {minHeight: MIN_TOUCH_SIZE},
  large: {minHeight: 56, paddingHorizontal: 20},
  disabled: {opacity: 0.38},
  label: {flexShrink: 1, textAlign: 'center'},
});
