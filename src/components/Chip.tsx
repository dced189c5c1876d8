import {View, type AccessibilityProps} from 'react-native';
import {MIN_TOUCH_SIZE, RADIUS} from '../theme/metrics';
import {createStyles} from '../theme/theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface ChipProps extends AccessibilityProps {
  label: string;
  icon?: IconName;
  trailingIcon?: IconName;
  isFilled?: boolean;
  onPress(): void;
}

/** A small pill button. Its touch target extends 4 points above and below the pill. */
export function Chip({
  label,
  icon,
  trailingIcon,
  isFilled = false,
  onPress,
  ...accessibilityProps
}: ChipProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      {...accessibilityProps}
      onPress={() => onPress()}
      style={styles.touchTarget}>
      <View style={[styles.pill, isFilled && styles.filled]}>
        {icon && <Icon name={icon} size={18} color="accent" />}
        <Text
          size="small"
          weight="semibold"
          color="accent"
          numberOfLines={1}
          style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} color="accent" />}
      </View>
    </Touchable>
  );
}

/** One option of a radio group, or with `role="checkbox"` of a multiple choice. */
export function ChoiceChip({
  isSelected,
  icon,
  ...props
}: Pick<ChipProps, 'label' | 'icon' | 'role' | 'onPress'> & {
  isSelected: boolean;
}) {
  return (
    <Chip
      role="radio"
      {...props}
      aria-checked={isSelected}
      isFilled={isSelected}
      icon={isSelected ? 'check' : icon}
    />
  );
}

const useStyles = createStyles(colors => ({
  touchTarget: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    paddingVertical: 4,
  },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 12,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  filled: {
    borderColor: colors.primaryContainer,
    backgroundColor: colors.primaryContainer,
  },
  label: {flexShrink: 1},
}));
