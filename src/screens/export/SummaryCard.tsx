import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../components/Card';
import {IconTile} from '../../components/IconTile';
import {useLayout} from '../../components/layout/useLayout';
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
  const {formatDateRange, formatMoney} = useFormatters();
  const {statements, selectedRange} = summary;
  const onlyStatement = statements.length === 1 ? statements[0] : undefined;
  const entryCount = countEntries(statements);

  const title = t('exporting.summary.title', {
    name:
      onlyStatement?.ledger.name ??
      t('common.ledgerCount', {count: statements.length}),
    dates: selectedRange
      ? formatDateRange(selectedRange)
      : t('exporting.summary.allDates'),
  });
  const detail = onlyStatement
    ? t('exporting.summary.ledgerDetail', {
        count: entryCount,
        balance: formatMoney(
          onlyStatement.closingBalanceMinor,
          onlyStatement.ledger.currency,
        ),
      })
    : t(`exporting.summary.fileDetail.${format}`, {
        entries: t('common.entryCount', {count: entryCount}),
      });

  return (
    <Card accessible aria-live="polite" style={styles.card}>
      {!isLargeText && <IconTile icon={FORMAT_ICONS[format]} />}
      <View style={styles.content}>
        <Text weight="semibold">{title}</Text>
        <Text size="small" color="secondaryText">
          {detail}
        </Text>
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
}));
