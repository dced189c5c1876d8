import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../../components/Card';
import {Chip} from '../../../components/Chip';
import {IconTile} from '../../../components/IconTile';
import {WrapRow} from '../../../components/layout/WrapRow';
import {ListRow} from '../../../components/ListRow';
import {ReadFallback} from '../../../components/ReadFallback';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../context/FormatProvider';
import {formatDate} from '../../../domain/dateFormatting';
import type {IsoDate} from '../../../domain/dates';
import {
  getBalanceChange,
  type CashFlow,
} from '../../../domain/reports/cashFlow';
import {useEntryCommands} from '../../ledger/actions/useEntryCommands';
import {EntryCard} from '../../ledger/grid/cards/EntryCard';
import type {GridProps} from '../../ledger/grid/gridProps';
import {useGridLayout} from '../../ledger/grid/useGridLayout';
import {useLedgerView} from '../../ledger/useLedgerView';
import {useReportLayout} from '../ReportColumns';
import type {ReportTabProps} from '../reportTabProps';

/** These rows scroll with the calendar and are not virtualized; a longer day opens in a list that is. */
const MAX_ROW_COUNT = 12;

function DayRows({
  view,
  commands,
  savedRow,
  onShowAll,
}: Omit<GridProps, 'onCenterIndexChange'> & {onShowAll(): void}) {
  const {t} = useTranslation();
  const {cardLayout} = useGridLayout(view, useReportLayout().columnWidth);
  const {rows, matchTotals} = view.rowWindow;

  if (rows.length === 0) {
    return (
      <Card style={styles.emptyCard}>
        <IconTile icon="calendar-blank-outline" />
        <Text color="secondaryText" style={styles.emptyText}>
          {t('reports.calendar.noEntries')}
        </Text>
      </Card>
    );
  }
  return (
    <Card isPadded={false}>
      <View style={styles.rows}>
        {matchTotals.entryCount > MAX_ROW_COUNT && (
          <ListRow
            icon="format-list-bulleted"
            trailingIcon="chevron-right"
            title={t('reports.calendar.showAll', {
              count: matchTotals.entryCount,
            })}
            onPress={onShowAll}
          />
        )}
        {rows.slice(-MAX_ROW_COUNT).map(row => (
          <EntryCard
            key={row.id}
            row={row}
            currency={view.ledger.currency}
            commands={commands}
            layout={cardLayout}
            isHighlighted={row.id === savedRow?.entryId}
          />
        ))}
      </View>
    </Card>
  );
}

interface DayEntriesProps extends Pick<
  ReportTabProps,
  'ledger' | 'onSelectEntries'
> {
  date: IsoDate;
  /** Undefined for a day without entries. */
  cashFlow: CashFlow | undefined;
}

export function DayEntries({
  ledger,
  date,
  cashFlow,
  onSelectEntries,
}: DayEntriesProps) {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const filter = useMemo(
    () => ({range: {startDate: date, endDate: date}}),
    [date],
  );
  const {viewState} = useLedgerView(ledger.id, filter);
  const {commands, savedRow, overlays} = useEntryCommands(
    ledger.id,
    filter,
    t('reports.calendar.savedOnAnotherDay'),
  );
  const title = `${formatDate(date, 'dddd')}, ${formatters.formatShortDate(date)}`;
  const formatNet = (netMinor: number) =>
    formatters.formatMoney(netMinor, ledger.currency, 'always');

  return (
    <View style={styles.section}>
      <WrapRow style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" weight="semibold">
            {title}
          </Text>
          {cashFlow && (
            <Text isTabular size="small" color="secondaryText">
              {t('reports.calendar.net', {
                net: formatNet(getBalanceChange(cashFlow)),
              })}
            </Text>
          )}
          {cashFlow && cashFlow.transferCount > 0 && (
            <Text isTabular size="small" color="secondaryText">
              {t('reports.calendar.transfers', {
                net: formatNet(cashFlow.transferNetMinor),
              })}
            </Text>
          )}
        </View>
        <Chip
          icon="plus"
          label={t('ledger.toolbar.addEntry')}
          onPress={() => commands.openEditor({mode: 'new', fields: {date}})}
        />
      </WrapRow>
      {viewState.data ? (
        <DayRows
          view={viewState.data}
          commands={commands}
          savedRow={savedRow}
          onShowAll={() =>
            onSelectEntries({
              title,
              filter,
              periodName: formatters.formatDate(date),
            })
          }
        />
      ) : (
        <ReadFallback state={viewState} />
      )}
      {overlays}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: 8},
  header: {justifyContent: 'space-between', paddingLeft: 4},
  titles: {maxWidth: '100%'},
  // The card's border takes the position of the first row's divider.
  rows: {marginTop: -1},
  emptyCard: {flexDirection: 'row', alignItems: 'center'},
  emptyText: {flex: 1},
});
