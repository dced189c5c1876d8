import {useMemo, useState} from 'react';
import {useFormState, useWatch} from 'react-hook-form';
import {useFormatters} from '../../context/FormatProvider';
import {
  createSuggestionMatcher,
  type PayeeSuggestion,
} from '../../domain/suggestions';
import type {EntryFieldProps} from './entryFormValues';
import {AS_USER_INPUT, EntryTextField} from './EntryTextFields';
import {SuggestionChips} from './SuggestionChips';

interface PayeeFieldProps extends EntryFieldProps {
  payees: PayeeSuggestion[];
  /** False when the type came from an existing entry. */
  canFillType: boolean;
}

/** The description, with recent payees. Picking one fills what the user has not entered. */
export function PayeeField({
  form,
  records: {ledger},
  payees,
  canFillType,
}: PayeeFieldProps) {
  const {formatAmountInput} = useFormatters();
  const description = useWatch({control: form.control, name: 'description'});
  const {touchedFields} = useFormState({control: form.control, name: 'type'});
  const matchPayees = useMemo(
    () => createSuggestionMatcher(payees, payee => payee.description),
    [payees],
  );
  // What the previous pick filled in, which the next pick may replace.
  const [filledValues, setFilledValues] = useState<{
    amount?: string;
    category?: string;
  }>({});

  function fillField(
    name: 'amount' | 'category',
    value: string,
  ): string | undefined {
    const currentValue = form.getValues(name);
    if (currentValue !== '' && currentValue !== filledValues[name]) {
      return undefined;
    }
    form.setValue(name, value, AS_USER_INPUT);
    return value;
  }

  function handlePick(payee: PayeeSuggestion) {
    form.setValue('description', payee.description, AS_USER_INPUT);
    if (canFillType && !touchedFields.type) {
      form.setValue('type', payee.type, AS_USER_INPUT);
    }
    setFilledValues({
      amount: fillField(
        'amount',
        formatAmountInput(payee.amountMinor, ledger.currency),
      ),
      category: fillField('category', payee.category),
    });
  }

  const matches = matchPayees(description).filter(
    payee => canFillType || payee.description !== description,
  );
  return (
    <>
      <EntryTextField form={form} name="description" nextName="reference" />
      <SuggestionChips
        suggestions={matches.map(payee => ({
          label: payee.description,
          onPress: () => handlePick(payee),
        }))}
      />
    </>
  );
}
