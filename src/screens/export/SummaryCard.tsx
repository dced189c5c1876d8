import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../components/Card';
import {IconTile} from '../../components/IconTile';
import {useLayout} from '../../components/layout/useLayout';
import {WrapRow} from '../../components/layout/WrapRow';
import {MoneyText} from '../../components/MoneyText';
import {Text} from '../../components/Text';
import {useFormatters} from '../../context/FormatProvider';
import {countEntries} from '../../domain/export/statement';
import type {ExportFormat} from '../../domain/model';
import type {ExportSummary} from '../../services/export/exportSummary';
import {createStyles} from '../../theme/theme';
import {FORMAT_ICONS} from './formatIcons';

/** Says what will be sent. */
export function SummaryCard({
  summary,
  format,
}: {
  summary: ExportSummary;
  format: ExportFormat;
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {isLargeText} = useLayout();
  const {formatDateRange} = useFormatters();
  const {statements, selectedRange} = summary;
  const onlyStatement = statements.length === 1 ? statements[0] : undefined;
  const entryCount = countEntries(statements);
  const name =
    onlyStatement?.ledger.name ??
    t('common.ledgerCount', {count: statements.length});
  const entries = t('common.entryCount', {count: entryCount});

  // The dates and the amount are separate texts, so that each moves to the next line whole.
  return (
    <Card accessible role="status" aria-live="polite" style={styles.card}>
      {!isLargeText && <IconTile icon={FORMAT_ICONS[format]} />}
      <View style={styles.content}>
        <WrapRow style={styles.line}>
          <Text weight="semibold">{t('exporting.summary.name', {name})}</Text>
          <Text weight="semibold">
            {selectedRange
              ? formatDateRange(selectedRange)
              : t('exporting.summary.allDates')}
          </Text>
        </WrapRow>
        <WrapRow style={styles.line}>
          <Text size="small" color="secondaryText">
            {onlyStatement
              ? t('exporting.summary.ledgerDetail', {entries})
              : t(`exporting.summary.fileDetail.${format}`, {entries})}
          </Text>
          {onlyStatement && (
            <MoneyText
              isTabular={false}
              size="small"
              amountMinor={onlyStatement.closingBalanceMinor}
              currency={onlyStatement.ledger.currency}
            />
          )}
        </WrapRow>
        {entryCount === 0 && (
          <Text size="small" color="warning">
            {t(`exporting.summary.empty.${format}`)}
          </Text>
        )}
      </View>
    </Card>
  );
}

const useStyles = createStyles(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 12,
    backgroundColor: colors.input,
  },
  content: {flex: 1},
  line: {columnGap: 4},
}));
