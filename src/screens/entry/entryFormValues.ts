/** Converts between an entry and the values of the editor's form. */
import type {UseFormReturn} from 'react-hook-form';
import type {Formatters} from '../../context/FormatProvider';
import {getEnteredAmount} from '../../domain/amountInput';
import type {IsoDate} from '../../domain/dates';
import {normalizeEntryFields} from '../../domain/entryFields';
import type {NumberSeparators} from '../../domain/locale';
import type {Entry, EntryFields, Ledger} from '../../domain/model';
import type {EditorRecords} from '../../services/editorReads';

/** `fields` override the values that the form would otherwise start with. */
export type EditorRequest =
  | {mode: 'new'; entry?: undefined; fields?: Partial<EntryFields>}
  | {mode: 'edit' | 'duplicate'; entry: Entry; fields?: Partial<EntryFields>};

export interface EntryFormValues extends Omit<EntryFields, 'amountMinor'> {
  amount: string;
  /** The other ledger of a transfer; '' for an ordinary entry. */
  counterpartLedgerId: string;
  counterpartAmount: string;
}

export const BLANK_VALUES = {
  amount: '',
  description: '',
  reference: '',
  category: '',
  memo: '',
  cleared: false,
  counterpartLedgerId: '',
  counterpartAmount: '',
};

export function findCounterpartLedger(
  {otherLedgers}: EditorRecords,
  ledgerId: string | undefined,
): Ledger | undefined {
  return otherLedgers.find(({id}) => id === ledgerId);
}

function getInitialFields(
  {mode, fields}: EditorRequest,
  {entry}: EditorRecords,
  today: IsoDate,
): EntryFields {
  if (!entry) {
    return {
      ...BLANK_VALUES,
      date: today,
      type: 'payment',
      amountMinor: 0,
      ...fields,
    };
  }
  return mode === 'duplicate'
    ? {...entry, date: today, reference: '', cleared: false}
    : {...entry, ...fields};
}

export function getInitialValues(
  request: EditorRequest,
  records: EditorRecords,
  today: IsoDate,
  {formatAmountInput}: Formatters,
): EntryFormValues {
  const {ledger, counterpart} = records;
  const {amountMinor, ...fields} = normalizeEntryFields(
    getInitialFields(request, records, today),
  );
  const counterpartLedger = findCounterpartLedger(
    records,
    counterpart?.ledgerId,
  );
  return {
    ...fields,
    amount:
      amountMinor > 0 ? formatAmountInput(amountMinor, ledger.currency) : '',
    counterpartLedgerId: counterpartLedger?.id ?? '',
    counterpartAmount:
      counterpart && counterpartLedger
        ? formatAmountInput(counterpart.amountMinor, counterpartLedger.currency)
        : '',
  };
}

/** Precondition: the form has validated `values`. */
export function parseFormValues(
  values: EntryFormValues,
  records: EditorRecords,
  separators: NumberSeparators,
) {
  const counterpartLedger = findCounterpartLedger(
    records,
    values.counterpartLedgerId,
  );
  const isAcrossCurrencies =
    counterpartLedger !== undefined &&
    counterpartLedger.currency !== records.ledger.currency;
  return {
    fields: normalizeEntryFields({
      ...values,
      amountMinor: getEnteredAmount(
        values.amount,
        records.ledger.currency,
        separators,
      ),
    }),
    counterpartLedger,
    counterpartAmountMinor: isAcrossCurrencies
      ? getEnteredAmount(
          values.counterpartAmount,
          counterpartLedger.currency,
          separators,
        )
      : undefined,
  };
}

export interface EntryFieldProps {
  form: UseFormReturn<EntryFormValues>;
  records: EditorRecords;
}
