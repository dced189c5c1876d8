import {useForm, type Control} from 'react-hook-form';
import {useFormSubmit} from '../../components/form/useFormSubmit';
import {useTask} from '../../components/useTask';
import {useFormatters} from '../../context/FormatProvider';
import {useServiceContext} from '../../context/ServiceProvider';
import {getEnteredBalance} from '../../domain/amountInput';
import {suggestLedgerFileName} from '../../domain/import/csvFileName';
import type {ImportDraft} from '../../services/import/importDraft';
import {
  importIntoExistingLedger,
  importIntoNewLedger,
  type ImportResult,
} from '../../services/import/importRows';
import type {TaskOptions} from '../../services/tasks';
import {findNewLedgerSlot} from './importOutcome';

interface NewLedgerValues {
  fileName: string;
  ledgerName: string;
  openingBalance: string;
  isOverdrawn: boolean;
}

export type NewLedgerControl = Control<NewLedgerValues>;

/** The fields of a new ledger, which follow `draft` until the user edits them, and the write that ends the import. */
export function useImportForm(
  draft: ImportDraft,
  overruledLineNumbers: ReadonlySet<number>,
  onImported: (result: ImportResult) => void,
) {
  const context = useServiceContext();
  const {formatAmountInput} = useFormatters();
  const saveTask = useTask();
  const {rows, format, balances} = draft.preview;
  const currency = format.currency.code;
  const {openingBalanceMinor = 0} = balances;
  const form = useForm<NewLedgerValues>({
    values: {
      fileName: suggestLedgerFileName(draft.csvFile.name),
      ledgerName: context.defaultNames.formatLedgerName(
        findNewLedgerSlot(draft) ?? 1,
      ),
      openingBalance: formatAmountInput(
        Math.abs(openingBalanceMinor),
        currency,
      ),
      isOverdrawn: openingBalanceMinor < 0,
    },
    resetOptions: {keepDirtyValues: true},
  });
  // The form has already checked the ledger's name, so only the file's can be refused.
  const submitForm = useFormSubmit(form, {
    name: 'fileName',
    openingBalanceMinor: 'openingBalance',
  });

  function saveRows(values: NewLedgerValues, options: TaskOptions) {
    if (draft.plan) {
      const ledgerId = draft.plan.ledger.id;
      return importIntoExistingLedger(
        context,
        {ledgerId, rows, overruledLineNumbers},
        options,
      );
    }
    const file = draft.destination
      ? {id: draft.destination.file.id}
      : {name: values.fileName};
    const fields = {
      name: values.ledgerName,
      currency,
      openingBalanceMinor: getEnteredBalance(
        values.openingBalance,
        values.isOverdrawn,
        currency,
        context.locale,
      ),
    };
    return importIntoNewLedger(context, {file, fields, rows}, options);
  }

  const submitImport = () =>
    submitForm(async (_, values) =>
      onImported(await saveTask.runTask(options => saveRows(values, options))),
    );

  return {
    control: form.control,
    isDirty: form.formState.isDirty,
    saveTask,
    submitImport,
  };
}
