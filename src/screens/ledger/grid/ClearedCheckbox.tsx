import {memo} from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Touchable} from '../../../components/Touchable';
import {useFormatters} from '../../../context/FormatProvider';
import {MIN_TOUCH_SIZE} from '../../../theme/metrics';

interface ClearedCheckboxProps {
  description: string;
  isCleared: boolean;
  style?: StyleProp<ViewStyle>;
  onToggle(): void;
}

export const ClearedCheckbox = memo(function ClearedCheckbox({
  description,
  isCleared,
  style,
  onToggle,
}: ClearedCheckboxProps) {
  const {t} = useFormatters();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isCleared}
      aria-label={t('ledger.row.clearedLabel', {description})}
      onPress={onToggle}
      style={[styles.checkbox, style]}>
      <Icon
        name={isCleared ? 'check-circle' : 'circle-outline'}
        size={22}
        color={isCleared ? 'accent' : 'secondaryText'}
      />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  checkbox: {
    width: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
