import {useTranslation} from 'react-i18next';
import {useFormatters} from '../../context/FormatProvider';
import type {MatchPlan} from '../../services/import/matchPlan';
import type {ImportOutcome} from './importOutcome';
import {EntryGroup} from './PreviewGroups';
import {MatchRow} from './PreviewRows';
import {RowGroup} from './RowGroup';

interface MatchGroupsProps {
  plan: MatchPlan;
  outcome: ImportOutcome;
  overruledLineNumbers: ReadonlySet<number>;
  onToggleMatch(lineNumber: number): void;
}

/** What happens to each row in an existing ledger. */
export function MatchGroups({
  plan,
  outcome,
  overruledLineNumbers,
  onToggleMatch,
}: MatchGroupsProps) {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const {name: ledgerName, currency, openingDate} = plan.ledger;
  return (
    <>
      <EntryGroup
        title={t('importing.group.early')}
        hint={t('importing.group.earlyHint', {
          ledgerName,
          date: formatDate(openingDate),
        })}
        rows={plan.earlyRows}
        currency={currency}
      />
      <RowGroup
        title={t('importing.group.matched')}
        hint={t('importing.group.matchedHint')}
        rows={outcome.proposedMatches}
        renderRow={row => (
          <MatchRow
            row={row}
            currency={currency}
            isOverruled={overruledLineNumbers.has(row.lineNumber)}
            onToggle={() => onToggleMatch(row.lineNumber)}
          />
        )}
      />
      <EntryGroup
        title={t('importing.group.new')}
        rows={outcome.newRows}
        currency={currency}
      />
      <EntryGroup
        title={t('importing.group.alreadyImported')}
        rows={plan.alreadyImportedRows}
        currency={currency}
      />
    </>
  );
}
