import {useEffect, useMemo, useRef, useState} from 'react';
import {useFormatters} from '../../../../context/FormatProvider';
import {useServiceContext} from '../../../../context/ServiceProvider';
import {findAmountInputError} from '../../../../domain/amountInput';
import {
  formatCellInput,
  getNextColumn,
  isAmountColumn,
  parseCellInput,
  type EditableColumn,
} from '../../../../domain/cellEdits';
import {getCurrency} from '../../../../domain/currencies';
import type {Entry} from '../../../../domain/model';
import type {EntryCommands} from '../../actions/entryCommands';

/** The one open cell. It belongs to an entry, not to a row component, so recycling cannot move it. */
export interface CellEdit {
  entry: Entry;
  column: EditableColumn;
  text: string;
  errorMessage?: string;
}

export interface CellEditor {
  /** Commits the open cell first, and stays on it when it is invalid. */
  openCell(entry: Entry, column: EditableColumn): void;
  changeText(text: string): void;
  commitCell(): void;
  commitAndAdvance(): void;
  /** Ignores the blur of an input whose cell has already closed. */
  handleBlur(edit: CellEdit): void;
  cancelEdit(): void;
}

export function useCellEditing(
  currencyCode: string,
  saveChanges: EntryCommands['saveChanges'],
) {
  const {locale} = useServiceContext();
  const {describeAmountError, describeViolation} = useFormatters();
  const [cellEdit, setCellEdit] = useState<CellEdit>();
  // Submit and blur can arrive before the next render; the ref lets the second see the first's result.
  const editRef = useRef<CellEdit>(undefined);

  const cellEditor = useMemo<CellEditor>(() => {
    const currency = getCurrency(currencyCode);

    function setEdit(edit: CellEdit | undefined) {
      editRef.current = edit;
      setCellEdit(edit);
    }

    function startEdit(entry: Entry, column: EditableColumn) {
      setEdit({
        entry,
        column,
        text: formatCellInput(entry, column, currency, locale),
      });
    }

    /** Closes a valid cell and returns its entry with the change applied. An invalid cell stays open. */
    function commitEdit(edit: CellEdit): Entry | undefined {
      const result = parseCellInput(
        edit.entry,
        edit.column,
        edit.text,
        currency,
        locale,
      );
      switch (result.status) {
        case 'invalidAmount':
          setEdit({
            ...edit,
            errorMessage: describeAmountError(result.errorCode, currencyCode),
          });
          return undefined;
        case 'violation':
          setEdit({...edit, errorMessage: describeViolation(result.violation)});
          return undefined;
        case 'unchanged':
          setEdit(undefined);
          return edit.entry;
        case 'changed':
          setEdit(undefined);
          // A failed write reopens the cell with what was typed.
          saveChanges(edit.entry, result.changes).then(
            isSaved => isSaved || setEdit(edit),
          );
          return {...edit.entry, ...result.changes};
      }
    }

    const commitCell = () => editRef.current && commitEdit(editRef.current);

    return {
      commitCell,

      openCell(entry, column) {
        const committedEntry = commitCell();
        if (!editRef.current) {
          startEdit(
            committedEntry?.id === entry.id ? committedEntry : entry,
            column,
          );
        }
      },

      changeText(text) {
        const edit = editRef.current;
        if (!edit) {
          return;
        }
        const errorCode = isAmountColumn(edit.column)
          ? findAmountInputError(edit.text, text, currency, locale)
          : undefined;
        setEdit(
          errorCode
            ? {
                ...edit,
                errorMessage: describeAmountError(errorCode, currencyCode),
              }
            : {...edit, text, errorMessage: undefined},
        );
      },

      commitAndAdvance() {
        const edit = editRef.current;
        const entry = commitCell();
        const nextColumn = edit && entry && getNextColumn(entry, edit.column);
        if (entry && nextColumn) {
          startEdit(entry, nextColumn);
        }
      },

      handleBlur({entry, column}) {
        if (
          editRef.current?.entry.id === entry.id &&
          editRef.current.column === column
        ) {
          commitCell();
        }
      },

      cancelEdit: () => setEdit(undefined),
    };
  }, [
    currencyCode,
    describeAmountError,
    describeViolation,
    locale,
    saveChanges,
  ]);

  // Leaving the table, by a tab or by rotating the device, unmounts the input without a blur event.
  useEffect(
    () => () => {
      cellEditor.commitCell();
    },
    [cellEditor],
  );

  return {cellEdit, cellEditor};
}
