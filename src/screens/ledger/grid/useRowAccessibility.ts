import {useMemo} from 'react';
import type {AccessibilityActionEvent} from 'react-native';
import {useFormatters} from '../../../context/FormatProvider';
import {useToday} from '../../../context/TodayProvider';
import type {RowProps} from './gridProps';

/** Returns the props with which a row reads as one sentence and offers its swipe actions to screen readers. */
export function useRowAccessibility({row, currency, commands}: RowProps) {
  const today = useToday();
  const {t, formatDate, formatMoney} = useFormatters();

  const accessibilityActions = useMemo(
    () => [
      {name: 'duplicate', label: t('common.duplicate')},
      {name: 'delete', label: t('common.delete')},
      {name: 'menu', label: t('ledger.row.menu')},
    ],
    [t],
  );

  function handleAccessibilityAction({
    nativeEvent: {actionName},
  }: AccessibilityActionEvent) {
    if (actionName === 'duplicate') {
      commands.openEditor({mode: 'duplicate', entry: row});
    } else if (actionName === 'delete') {
      commands.deleteEntry(row);
    } else if (actionName === 'menu') {
      commands.openMenu(row);
    }
  }

  const clauses = [
    t('ledger.row.sentence', {
      rowNumber: row.rowNumber,
      date: formatDate(row.date),
      description: row.description,
      type: t(`common.entryType.${row.type}`),
      amount: formatMoney(row.amountMinor, currency),
      balance: formatMoney(row.runningBalanceMinor, currency),
    }),
    row.reference && t('ledger.row.reference', {reference: row.reference}),
    row.category,
    row.date > today && t('ledger.row.future'),
  ];

  return {
    'aria-label': clauses.filter(Boolean).join(', '),
    accessibilityActions,
    onAccessibilityAction: handleAccessibilityAction,
  };
}
