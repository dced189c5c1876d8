import {View} from 'react-native';
import {MIN_TOUCH_SIZE} from '../theme/metrics';
import {createStyles} from '../theme/theme';
import {Icon, type IconName} from './Icon';
import {useLayout} from './layout/useLayout';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface SegmentedControlProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly {value: Value; label: string; icon?: IconName}[];
  value: Value | undefined;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const {isLargeText} = useLayout();

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, !isLargeText && styles.horizontalGroup]}>
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onPrimary' : 'secondaryText';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              !isLargeText && styles.horizontalSegment,
              isSelected && styles.selected,
            ]}>
            {option.icon && <Icon name={option.icon} size={18} color={color} />}
            <Text
              weight={isSelected ? 'semibold' : 'medium'}
              color={color}
              style={styles.label}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  group: {
    overflow: 'hidden',
    borderRadius: 24,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  horizontalGroup: {flexDirection: 'row'},
  segment: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    padding: 4,
  },
  horizontalSegment: {flex: 1},
  selected: {backgroundColor: colors.primary},
  label: {flexShrink: 1, textAlign: 'center'},
}));
