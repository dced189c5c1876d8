import {memo, type ReactNode} from 'react';
import {View} from 'react-native';
import {MoneyText} from '../../../../components/MoneyText';
import {useStableCallback} from '../../../../components/useStableCallback';
import {useFormatters} from '../../../../context/FormatProvider';
import {
  getAmountColumn,
  type EditableColumn,
} from '../../../../domain/cellEdits';
import type {Entry} from '../../../../domain/model';
import type {ColorName} from '../../../../theme/colors';
import {createStyles} from '../../../../theme/theme';
import {ClearedCheckbox} from '../ClearedCheckbox';
import {EntryDescription} from '../EntryDescription';
import type {TableLayout} from '../gridLayout';
import {areRowPropsEqual, type RowProps} from '../gridProps';
import {SwipeRow, type SwipeProps} from '../SwipeRow';
import {useRowAccessibility} from '../useRowAccessibility';
import {CellError, CellInput} from './CellInput';
import type {CellStyles} from './cellStyles';
import {TableCell} from './TableCell';
import type {CellEdit, CellEditor} from './useCellEditing';

interface TableRowProps extends RowProps, SwipeProps {
  layout: TableLayout;
  cellStyles: CellStyles;
  isAlternate: boolean;
  /** The open cell, when it is in this row. */
  cellEdit: CellEdit | undefined;
  cellEditor: CellEditor;
  onEditDate(entry: Entry): void;
}

export const TableRow = memo(function TableRow(props: TableRowProps) {
  const {row, currency, commands, layout, cellStyles, cellEdit, cellEditor} =
    props;
  const {textSize} = layout;
  const styles = useStyles();
  const {formatDate, formatShortDate, formatMoney} = useFormatters();
  const accessibilityProps = useRowAccessibility(props);
  const openMenu = useStableCallback(() => commands.openMenu(row));
  const editDate = useStableCallback(() => props.onEditDate(row));
  const openCell = useStableCallback((column: EditableColumn) =>
    cellEditor.openCell(row, column),
  );
  const toggleCleared = useStableCallback(() => commands.toggleCleared(row));

  const amountText = formatMoney(row.amountMinor, currency);
  const isPayment = getAmountColumn(row.type) === 'payment';

  function renderEditableCell(
    column: EditableColumn,
    text: string,
    color: ColorName,
    content?: ReactNode,
  ) {
    if (cellEdit?.column === column) {
      return <CellInput edit={cellEdit} editor={cellEditor} layout={layout} />;
    }
    return (
      <TableCell
        column={column}
        text={text}
        textSize={textSize}
        color={color}
        style={cellStyles[column]}
        onPress={openCell}
        onLongPress={openMenu}>
        {content}
      </TableCell>
    );
  }

  return (
    <SwipeRow
      entry={row}
      commands={commands}
      isSwiped={props.isSwiped}
      onSwipeChange={props.onSwipeChange}>
      <View
        style={[
          styles.row,
          props.isAlternate && styles.alternate,
          props.isHighlighted && styles.highlighted,
          {height: layout.rowHeight},
        ]}>
        <TableCell
          {...accessibilityProps}
          column="rowNumber"
          text={String(row.rowNumber)}
          textSize={textSize}
          color="accent"
          style={cellStyles.rowNumber}
          onPress={openMenu}
        />
        <TableCell
          column="date"
          text={
            layout.hasShortDates
              ? formatShortDate(row.date)
              : formatDate(row.date)
          }
          textSize={textSize}
          style={cellStyles.date}
          onPress={editDate}
        />
        {renderEditableCell('reference', row.reference, 'secondaryText')}
        {renderEditableCell(
          'description',
          row.description,
          'text',
          <EntryDescription
            entry={row}
            size={textSize}
            numberOfLines={layout.descriptionLineCount}
            weight="medium"
          />,
        )}
        {renderEditableCell('category', row.category, 'secondaryText')}
        {renderEditableCell('payment', isPayment ? amountText : '', 'text')}
        {renderEditableCell('deposit', isPayment ? '' : amountText, 'success')}
        <ClearedCheckbox
          description={row.description}
          isCleared={row.cleared}
          onToggle={toggleCleared}
          style={cellStyles.cleared}
        />
        <View style={cellStyles.balance}>
          <MoneyText
            amountMinor={row.runningBalanceMinor}
            currency={currency}
            size={textSize}
          />
        </View>
        {cellEdit?.errorMessage !== undefined && (
          <CellError
            message={cellEdit.errorMessage}
            edit={cellEdit}
            editor={cellEditor}
            layout={layout}
          />
        )}
      </View>
    </SwipeRow>
  );
}, areRowPropsEqual);

const useStyles = createStyles(colors => ({
  row: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  alternate: {backgroundColor: colors.alternateRow},
  highlighted: {backgroundColor: colors.primaryContainer},
}));
