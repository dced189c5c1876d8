import {memo, type ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import {MoneyText} from '../../../../components/MoneyText';
import {Text} from '../../../../components/Text';
import {useFormatters} from '../../../../context/FormatProvider';
import {
  getAmountColumn,
  type EditableColumn,
} from '../../../../domain/cellEdits';
import type {Column} from '../../../../domain/columns';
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
import {useCellStyle} from './cellStyles';
import type {CellEdit, CellEditor} from './useCellEditing';

interface TableRowProps extends RowProps, SwipeProps {
  layout: TableLayout;
  isAlternate: boolean;
  /** The open cell, when it is in this row. */
  cellEdit: CellEdit | undefined;
  cellEditor: CellEditor;
  onEditDate(entry: Entry): void;
}

export const TableRow = memo(function TableRow(props: TableRowProps) {
  const {row, currency, commands, layout, cellEdit, cellEditor} = props;
  const styles = useStyles();
  const getCellStyle = useCellStyle(layout);
  const {t, formatDate, formatShortDate, formatMoney} = useFormatters();
  const accessibilityProps = useRowAccessibility(props);

  const amountText = formatMoney(row.amountMinor, currency);
  const paymentText = getAmountColumn(row.type) === 'payment' ? amountText : '';
  const depositText = getAmountColumn(row.type) === 'deposit' ? amountText : '';
  const dateText = layout.hasShortDates
    ? formatShortDate(row.date)
    : formatDate(row.date);

  function renderText(text: string, color: ColorName, isTabular = true) {
    return text === '' ? null : (
      <Text
        isTabular={isTabular}
        size={layout.textSize}
        color={color}
        numberOfLines={1}
        style={styles.text}>
        {text}
      </Text>
    );
  }

  function getButtonProps(column: Column, text: string) {
    return {
      role: 'button',
      'aria-label': [t(`ledger.column.${column}`), text]
        .filter(Boolean)
        .join(', '),
      style: ({pressed}: {pressed: boolean}) => [
        getCellStyle(column),
        pressed && styles.pressed,
      ],
    } as const;
  }

  function renderEditableCell(
    column: EditableColumn,
    text: string,
    content: ReactNode,
  ) {
    if (cellEdit?.column === column) {
      return <CellInput edit={cellEdit} editor={cellEditor} layout={layout} />;
    }
    return (
      <Pressable
        {...getButtonProps(column, text)}
        onPress={() => cellEditor.openCell(row, column)}
        onLongPress={() => commands.openMenu(row)}>
        {content}
      </Pressable>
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
        <Pressable
          {...getButtonProps('rowNumber', '')}
          {...accessibilityProps}
          onPress={() => commands.openMenu(row)}>
          {renderText(String(row.rowNumber), 'accent')}
        </Pressable>
        <Pressable
          {...getButtonProps('date', dateText)}
          onPress={() => props.onEditDate(row)}>
          {renderText(dateText, 'text')}
        </Pressable>
        {renderEditableCell(
          'reference',
          row.reference,
          renderText(row.reference, 'secondaryText'),
        )}
        {renderEditableCell(
          'description',
          row.description,
          <EntryDescription
            entry={row}
            size={layout.textSize}
            numberOfLines={layout.descriptionLineCount}
            weight="medium"
          />,
        )}
        {renderEditableCell(
          'category',
          row.category,
          renderText(row.category, 'secondaryText', false),
        )}
        {renderEditableCell(
          'payment',
          paymentText,
          renderText(paymentText, 'text'),
        )}
        {renderEditableCell(
          'deposit',
          depositText,
          renderText(depositText, 'success'),
        )}
        <ClearedCheckbox
          entry={row}
          onToggle={commands.toggleCleared}
          style={getCellStyle('cleared')}
        />
        <View style={getCellStyle('balance')}>
          <MoneyText
            amountMinor={row.runningBalanceMinor}
            currency={currency}
            size={layout.textSize}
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
  pressed: {backgroundColor: colors.pressed},
  text: {flexShrink: 1},
}));
