import type {ColorName} from '../theme/colors';
import {MIN_TOUCH_SIZE, RADIUS} from '../theme/metrics';
import {createStyles} from '../theme/theme';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  color?: ColorName;
  isOutlined?: boolean;
  disabled?: boolean;
  onPress(): void;
}

export function IconButton({
  icon,
  label,
  color,
  isOutlined = false,
  disabled,
  onPress,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, isOutlined && styles.outlined]}>
      <Icon name={icon} color={color} size={isOutlined ? 20 : 24} />
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  outlined: {borderWidth: 1, borderColor: colors.divider},
}));
