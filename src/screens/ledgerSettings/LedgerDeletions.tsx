import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {useConfirm} from '../../components/overlay/ConfirmProvider';
import {useWrite} from '../../components/useWrite';
import type {Ledger} from '../../domain/model';
import {clearLedgerEntries, deleteLedger} from '../../services/ledgers';

export interface LedgerSettingsProps {
  ledger: Ledger;
  entryCount: number;
  isOnlyLedger: boolean;
  onClose(): void;
}

const DELETIONS = {clear: clearLedgerEntries, delete: deleteLedger};

export function LedgerDeletions({
  ledger,
  entryCount,
  isOnlyLedger,
  onClose,
}: LedgerSettingsProps) {
  const {t} = useTranslation();
  const runWrite = useWrite();
  const requestConfirmation = useConfirm();

  async function handleDeletion(kind: keyof typeof DELETIONS) {
    const values = {
      name: ledger.name,
      entries: t('common.entryCount', {count: entryCount}),
    };
    const isConfirmed = await requestConfirmation({
      title: t(`ledgerSettings.${kind}.title`, values),
      message: t(`ledgerSettings.${kind}.message`, values),
      confirmLabel: t(`ledgerSettings.${kind}.confirm`),
      isDestructive: true,
    });
    if (
      isConfirmed &&
      (await runWrite(context => DELETIONS[kind](context, ledger.id)))
    ) {
      onClose();
    }
  }

  return (
    <Card isPadded={false}>
      <ListRow
        isDestructive
        icon="playlist-remove"
        title={t('ledgerSettings.clear.action')}
        disabled={entryCount === 0}
        onPress={() => handleDeletion('clear')}
      />
      <ListRow
        isDestructive
        hasTopDivider
        icon="trash-can-outline"
        title={t('ledgerSettings.delete.action')}
        subtitle={isOnlyLedger ? t('errors.rule.lastLedger') : undefined}
        disabled={isOnlyLedger}
        onPress={() => handleDeletion('delete')}
      />
    </Card>
  );
}
