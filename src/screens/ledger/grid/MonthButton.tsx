import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {Button} from '../../../components/Button';
import {MonthPicker} from '../../../components/calendar/MonthPicker';
import {Icon} from '../../../components/Icon';
import {Dialog} from '../../../components/overlay/Dialog';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import type {MonthSummary} from '../../../domain/balances';
import {formatMonth} from '../../../domain/dateFormatting';
import type {IsoMonth} from '../../../domain/dates';
import type {TextSize} from '../../../theme/typography';

export interface MonthButtonProps {
  /** The months that have rows. */
  months: readonly MonthSummary[];
  topMonth: IsoMonth | undefined;
  /** Defaults to the name of `topMonth`. */
  label?: string;
  textSize?: TextSize;
  style?: StyleProp<ViewStyle>;
  onSelect(month: IsoMonth): void;
}

/** A column heading that jumps to another month. */
export function MonthButton({
  months,
  topMonth,
  label,
  textSize = 'small',
  style,
  onSelect,
}: MonthButtonProps) {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (topMonth === undefined) {
    return null;
  }

  const title = t('ledger.goToMonth');
  const labelText = label ?? formatMonth(topMonth);
  const closeDialog = () => setIsOpen(false);

  return (
    <>
      <Touchable
        aria-label={t('common.labeledValue', {label: labelText, value: title})}
        hitSlop={{top: 8, bottom: 8}}
        onPress={() => setIsOpen(true)}
        style={[styles.button, style]}>
        <Text
          size={textSize}
          weight="semibold"
          color="accent"
          numberOfLines={2}
          style={styles.label}>
          {labelText}
        </Text>
        <Icon name="menu-down" size={18} color="accent" />
      </Touchable>
      {isOpen && (
        <Dialog
          isFullWidth
          title={title}
          onRequestClose={closeDialog}
          actions={
            <Button
              variant="text"
              label={t('common.cancel')}
              onPress={closeDialog}
            />
          }>
          <MonthPicker
            value={topMonth}
            isMonthEnabled={month =>
              months.some(summary => summary.month === month)
            }
            onChange={month => {
              closeDialog();
              onSelect(month);
            }}
          />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center'},
  label: {flexShrink: 1},
});
