import type {TFunction} from 'i18next';

export function createDefaultNames(t: TFunction) {
  return {
    formatLedgerName: (slot: number) => t('common.defaultLedgerName', {slot}),
    formatCopyName: (name: string, copyNumber: number) =>
      t(copyNumber === 1 ? 'common.copyName' : 'common.numberedCopyName', {
        name,
        copyNumber,
      }),
  };
}
