import {StyleSheet} from 'react-native';
import type {ColorName} from '../theme/colors';
import {MIN_TOUCH_SIZE, RADIUS} from '../theme/metrics';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  color?: ColorName;
  disabled?: boolean;
  onPress(): void;
}

export function IconButton({
  icon,
  label,
  color,
  disabled,
  onPress,
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.button}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
