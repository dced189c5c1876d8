import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {BareInput} from '../../../../components/form/BareInput';
import {ErrorText} from '../../../../components/form/ErrorText';
import {IconButton} from '../../../../components/IconButton';
import {useBackButton} from '../../../../components/useBackButton';
import {isAmountColumn} from '../../../../domain/cellEdits';
import {createStyles} from '../../../../theme/theme';
import {TEXT_METRICS, textStyles} from '../../../../theme/typography';
import type {TableLayout} from '../gridLayout';
import type {CellEdit, CellEditor} from './useCellEditing';

const BORDER_WIDTH = 2;

interface CellInputProps {
  edit: CellEdit;
  editor: CellEditor;
  layout: TableLayout;
}

export function CellInput({edit, editor, layout}: CellInputProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const isAmount = isAmountColumn(edit.column);

  // Saves a valid cell, and abandons an invalid one.
  useBackButton(() => {
    editor.commitCell();
    editor.cancelEdit();
  });

  return (
    <View
      style={[
        styles.cell,
        edit.errorMessage !== undefined && styles.invalidCell,
        {
          width: layout.columnWidths[edit.column],
          paddingHorizontal: layout.cellPadding - BORDER_WIDTH,
        },
      ]}>
      <BareInput
        aria-label={t(`ledger.column.${edit.column}`)}
        autoFocus
        selectTextOnFocus
        inputMode={isAmount ? 'decimal' : 'text'}
        enterKeyHint={isAmount ? 'done' : 'next'}
        submitBehavior="submit"
        value={edit.text}
        onChangeText={editor.changeText}
        onSubmitEditing={editor.commitAndAdvance}
        onBlur={() => editor.handleBlur(edit)}
        onKeyPress={event =>
          event.nativeEvent.key === 'Escape' && editor.cancelEdit()
        }
        style={[
          styles[layout.textSize === 'body' ? 'regularText' : 'smallText'],
          isAmount && [textStyles.tabular, styles.amount],
        ]}
      />
    </View>
  );
}

/** Covers the cells beside an invalid one with its message, and offers to cancel, since touch keyboards have no Escape. */
export function CellError({
  edit,
  editor,
  message,
  layout: {columnWidths},
}: CellInputProps & {message: string}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const amountColumnsWidth =
    columnWidths.payment +
    columnWidths.deposit +
    columnWidths.cleared +
    columnWidths.balance;
  const position = isAmountColumn(edit.column)
    ? {left: 0, right: amountColumnsWidth}
    : {right: 0, width: amountColumnsWidth};

  return (
    <View style={[styles.error, position]}>
      <ErrorText
        message={message}
        weight="medium"
        numberOfLines={2}
        style={styles.errorText}
      />
      <IconButton
        icon="close"
        color="error"
        label={t('ledger.row.cancelEdit')}
        onPress={editor.cancelEdit}
      />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  cell: {
    flexDirection: 'row',
    borderWidth: BORDER_WIDTH,
    borderColor: colors.accent,
    backgroundColor: colors.card,
  },
  invalidCell: {borderColor: colors.error},
  regularText: {fontSize: TEXT_METRICS.body.fontSize},
  smallText: {fontSize: TEXT_METRICS.small.fontSize},
  amount: {textAlign: 'right'},
  error: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingLeft: 12,
    backgroundColor: colors.errorContainer,
  },
  errorText: {flexShrink: 1},
}));
