import {useTranslation} from 'react-i18next';
import {useFormatters} from '../../context/FormatProvider';
import type {IsoDate} from '../../domain/dates';
import type {EntryFields} from '../../domain/model';
import {
  getCorrection,
  getMissingEntryFields,
  type DifferenceCause,
} from '../../domain/reconcile';
import {exceedsLength, truncateText} from '../../domain/text';
import type {Reconciliation} from '../../services/reconcile';
import type {EntryCommands} from '../ledger/actions/entryCommands';
import {StatusBanner} from './StatusBanner';

const MAX_DESCRIPTION_LENGTH = 24;

interface ReconcileStatusProps {
  reconciliation: Reconciliation;
  openingDate: IsoDate;
  commands: EntryCommands;
  onAddEntry(fields: Partial<EntryFields>): void;
}

function getMessageKey(cause: DifferenceCause) {
  if (cause.kind !== 'wrongSign') {
    return cause.kind;
  }
  const correction = getCorrection(cause);
  if (!correction) {
    return 'reversedTransfer';
  }
  return correction.type === 'deposit' ? 'shouldBeDeposit' : 'shouldBePayment';
}

function abbreviateDescription(description: string): string {
  return exceedsLength(description, MAX_DESCRIPTION_LENGTH)
    ? `${truncateText(description, MAX_DESCRIPTION_LENGTH - 1).trimEnd()}…`
    : description;
}

function CauseHint({
  cause,
  statementDate,
  commands,
}: {
  cause: DifferenceCause;
  statementDate: IsoDate;
  commands: EntryCommands;
}) {
  const {t} = useTranslation();
  const {formatDate, formatShortDate} = useFormatters();
  const {entry} = cause;
  const messageKey = getMessageKey(cause);
  const correction = getCorrection(cause);
  const isSameYear = entry.date.slice(0, 4) === statementDate.slice(0, 4);

  return (
    <StatusBanner
      tone="hint"
      message={t(`reconcile.status.${messageKey}`, {
        description: abbreviateDescription(entry.description),
        date: isSameYear ? formatShortDate(entry.date) : formatDate(entry.date),
      })}
      action={{
        label: t(`reconcile.action.${messageKey}`),
        onPress: () =>
          correction
            ? commands.saveChanges(entry, correction)
            : commands.openEditor({mode: 'edit', entry}),
      }}
    />
  );
}

/** The next step, a likely cause of the difference, or the finished state. */
export function ReconcileStatus({
  reconciliation: {statement, differenceMinor, cause},
  openingDate,
  commands,
  onAddEntry,
}: ReconcileStatusProps) {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();

  if (statement.date < openingDate) {
    return (
      <StatusBanner
        tone="hint"
        message={t('reconcile.status.beforeOpeningDate', {
          date: formatDate(openingDate),
        })}
      />
    );
  }
  if (differenceMinor === undefined) {
    return (
      <StatusBanner
        tone="instruction"
        message={t('reconcile.status.noBalance')}
      />
    );
  }
  if (differenceMinor === 0) {
    return (
      <StatusBanner
        tone="finished"
        title={t('reconcile.status.finishedTitle')}
        message={t('reconcile.status.finished', {
          date: formatDate(statement.date),
        })}
      />
    );
  }
  if (cause) {
    return (
      <CauseHint
        cause={cause}
        statementDate={statement.date}
        commands={commands}
      />
    );
  }

  const missingFields = getMissingEntryFields(differenceMinor);
  return (
    <StatusBanner
      tone="instruction"
      message={t(`reconcile.status.missing.${missingFields.type}`)}
      action={{
        label: t(`reconcile.action.missing.${missingFields.type}`),
        onPress: () => onAddEntry(missingFields),
      }}
    />
  );
}
