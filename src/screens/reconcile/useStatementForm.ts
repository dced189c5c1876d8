import {useEffect, useEffectEvent, useMemo} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useServiceContext} from '../../context/ServiceProvider';
import {useToday} from '../../context/TodayProvider';
import {getEnteredBalance, parseAmount} from '../../domain/amountInput';
import {getCurrency} from '../../domain/currencies';
import type {Ledger} from '../../domain/model';
import type {Statement} from '../../services/reconcile';
import {
  setStatementDraft,
  type StatementValues,
} from '../../store/statementDraftsSlice';
import {useAppDispatch, useAppSelector} from '../../store/store';

/** The form starts from the ledger's draft. `statement` follows the fields as the user types. */
export function useStatementForm({id: ledgerId, currency}: Ledger) {
  const {locale} = useServiceContext();
  const today = useToday();
  const draft = useAppSelector(state => state.statementDrafts[ledgerId]);
  const form = useForm<StatementValues>({
    defaultValues: draft ?? {date: today, balance: '', isOverdrawn: false},
    shouldFocusError: false,
  });
  const [date, balance, isOverdrawn] = useWatch({
    control: form.control,
    name: ['date', 'balance', 'isOverdrawn'],
  });
  const {isValid} = parseAmount(balance, getCurrency(currency), locale);
  const balanceMinor = isValid
    ? getEnteredBalance(balance, isOverdrawn, currency, locale)
    : undefined;
  const statement = useMemo<Statement>(
    () => ({date, balanceMinor}),
    [date, balanceMinor],
  );
  return {form, statement};
}

/** On leaving the screen, keeps the form's values as the ledger's draft, or drops the draft if `isReconciled`. */
export function useStatementDraft(
  ledgerId: string,
  getValues: () => StatementValues,
  isReconciled: boolean,
) {
  const dispatch = useAppDispatch();
  const saveDraft = useEffectEvent(() => {
    const values = getValues();
    const isUnfinished = !isReconciled && values.balance !== '';
    dispatch(
      setStatementDraft({ledgerId, draft: isUnfinished ? values : undefined}),
    );
  });
  useEffect(() => () => saveDraft(), []);
}
