import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {useLayout} from '../../components/layout/useLayout';
import {MoneyText} from '../../components/MoneyText';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useFormatters} from '../../context/FormatProvider';
import type {ImportRow} from '../../domain/import/importModel';
import type {PlannedRow} from '../../services/import/matchPlan';
import {estimateTextWidth} from '../../theme/typography';
import {usePreviewAmountSize} from './usePreviewAmountSize';

/** An amount wider than this fraction of the window goes below the description. */
const MAX_INLINE_AMOUNT_RATIO = 1 / 3;

function joinDetails(...details: (string | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

interface EntryRowProps {
  row: ImportRow;
  currency: string;
}

function RowSummary({
  row,
  currency,
  details,
}: EntryRowProps & {details: string}) {
  const {width, fontScale, isLargeText} = useLayout();
  const {formatMoney} = useFormatters();
  const amountSize = usePreviewAmountSize(row.signedAmountMinor, currency);
  const amountWidth = estimateTextWidth(
    formatMoney(row.signedAmountMinor, currency, 'always'),
    amountSize,
    fontScale,
  );
  const isAmountInline =
    !isLargeText && amountWidth <= width * MAX_INLINE_AMOUNT_RATIO;
  return (
    <>
      <View style={isAmountInline && styles.titleLine}>
        <Text
          weight="medium"
          numberOfLines={2}
          style={isAmountInline && styles.content}>
          {row.fields.description}
        </Text>
        <MoneyText
          kind="change"
          size={amountSize}
          amountMinor={row.signedAmountMinor}
          currency={currency}
        />
      </View>
      <Text size="small" color="secondaryText" numberOfLines={2}>
        {details}
      </Text>
    </>
  );
}

export function EntryRow({row, currency}: EntryRowProps) {
  const {formatDate} = useFormatters();
  const {date, reference, category} = row.fields;
  return (
    <View accessible style={styles.row}>
      <View style={styles.content}>
        <RowSummary
          row={row}
          currency={currency}
          details={joinDetails(formatDate(date), reference, category)}
        />
      </View>
    </View>
  );
}

interface MatchRowProps extends EntryRowProps {
  row: PlannedRow;
  isOverruled: boolean;
  onToggle(): void;
}

export function MatchRow({
  row,
  currency,
  isOverruled,
  onToggle,
}: MatchRowProps) {
  const {t} = useTranslation();
  const {formatDate, formatShortDate} = useFormatters();
  const {fields, matchedEntry} = row;
  const entry = joinDetails(
    matchedEntry?.description,
    matchedEntry && formatShortDate(matchedEntry.date),
  );
  const color = isOverruled ? 'secondaryText' : 'accent';
  return (
    <Touchable
      role="checkbox"
      aria-checked={!isOverruled}
      onPress={onToggle}
      style={styles.row}>
      <Icon
        name={isOverruled ? 'checkbox-blank-outline' : 'checkbox-marked'}
        size={22}
        color={color}
      />
      <View style={styles.content}>
        <RowSummary
          row={row}
          currency={currency}
          details={joinDetails(formatDate(fields.date), fields.reference)}
        />
        <Text size="small" color={color} numberOfLines={3}>
          {t(
            isOverruled ? 'importing.overruledEntry' : 'importing.matchedEntry',
            {entry},
          )}
        </Text>
      </View>
    </Touchable>
  );
}

interface LineRowProps {
  lineNumber: number;
  text: string;
  isError?: boolean;
}

export function LineRow({lineNumber, text, isError = false}: LineRowProps) {
  const {t} = useTranslation();
  return (
    <View accessible style={styles.row}>
      <Icon
        name={isError ? 'alert-circle-outline' : 'minus-circle-outline'}
        size={22}
        color={isError ? 'error' : 'secondaryText'}
      />
      <View style={styles.content}>
        <Text weight="medium">{t('importing.line', {lineNumber})}</Text>
        <Text size="small" color="secondaryText">
          {text}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  titleLine: {flexDirection: 'row', gap: 12},
  content: {flex: 1},
});
