import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Touchable} from '../../../components/Touchable';
import {useFormatters} from '../../../context/FormatProvider';
import type {Entry} from '../../../domain/model';
import {MIN_TOUCH_SIZE} from '../../../theme/metrics';

interface ClearedCheckboxProps {
  entry: Entry;
  style?: StyleProp<ViewStyle>;
  onToggle(entry: Entry): void;
}

export function ClearedCheckbox({
  entry,
  style,
  onToggle,
}: ClearedCheckboxProps) {
  const {t} = useFormatters();
  return (
    <Touchable
      role="checkbox"
      aria-checked={entry.cleared}
      aria-label={t('ledger.row.clearedLabel', {
        description: entry.description,
      })}
      onPress={() => onToggle(entry)}
      style={[styles.checkbox, style]}>
      <Icon
        name={entry.cleared ? 'check-circle' : 'circle-outline'}
        size={22}
        color={entry.cleared ? 'accent' : 'secondaryText'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    width: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
