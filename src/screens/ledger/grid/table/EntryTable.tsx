import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {DateDialog} from '../../../../components/calendar/DateDialog';
import {Card} from '../../../../components/Card';
import type {Entry} from '../../../../domain/model';
import type {TableLayout} from '../gridLayout';
import type {GridProps} from '../gridProps';
import {RowList} from '../RowList';
import {useGridScroll} from '../useGridScroll';
import {useCellStyles} from './cellStyles';
import {HeadingRow, TotalsRow} from './FixedRows';
import {TableRow} from './TableRow';
import {useCellEditing} from './useCellEditing';

export function EntryTable({
  layout,
  ...gridProps
}: GridProps & {layout: TableLayout}) {
  const {view, commands, savedRow} = gridProps;
  const {t} = useTranslation();
  const {
    swipedEntryId,
    setSwipedEntryId,
    listKey,
    listProps,
    monthButtonProps,
  } = useGridScroll(gridProps);
  const {cellEdit, cellEditor} = useCellEditing(
    view.ledger.currency,
    commands.saveChanges,
  );
  const cellStyles = useCellStyles(layout);
  const [dateEntry, setDateEntry] = useState<Entry>();

  return (
    <Card isPadded={false} style={styles.card}>
      <HeadingRow
        layout={layout}
        cellStyles={cellStyles}
        monthButtonProps={monthButtonProps}
      />
      <RowList
        key={listKey}
        {...listProps}
        rowHeight={layout.rowHeight}
        pinnedEntryId={cellEdit?.entry.id}
        renderRow={(row, rowIndex) => (
          <TableRow
            row={row}
            layout={layout}
            cellStyles={cellStyles}
            currency={view.ledger.currency}
            commands={commands}
            cellEdit={cellEdit?.entry.id === row.id ? cellEdit : undefined}
            cellEditor={cellEditor}
            isAlternate={rowIndex % 2 === 1}
            isHighlighted={row.id === savedRow?.entryId}
            isSwiped={row.id === swipedEntryId}
            onSwipeChange={setSwipedEntryId}
            onEditDate={setDateEntry}
          />
        )}
      />
      <TotalsRow layout={layout} cellStyles={cellStyles} view={view} />
      {dateEntry && (
        <DateDialog
          title={t('ledger.column.date')}
          value={dateEntry.date}
          onChange={date =>
            date !== dateEntry.date && commands.saveChanges(dateEntry, {date})
          }
          onClose={() => setDateEntry(undefined)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexShrink: 1},
});
