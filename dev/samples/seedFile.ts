import type {
  Entry,
  EntryFields,
  Ledger,
  LedgerFile,
} from '../../src/domain/model';
import {
  insertNewFile,
  insertNewLedger,
  type LedgerFields,
} from '../../src/services/recordWrites';
import {
  getTimestamp,
  type ServiceContext,
} from '../../src/services/serviceContext';

export type EntrySeed = EntryFields &
  Partial<Pick<Entry, 'transferId' | 'importFingerprint'>>;

export interface LedgerSeed extends Partial<LedgerFields> {
  /** Entries of one date keep this order. */
  entries?: readonly EntrySeed[];
}

/** Stores a file in one transaction, without validating its entries. */
export function seedFile(
  context: ServiceContext,
  name: string,
  ledgerSeeds: readonly LedgerSeed[],
): Promise<{file: LedgerFile; ledgers: Ledger[]}> {
  return context.storage.runInTransaction(async ({repository}) => {
    const timestamp = getTimestamp(context);
    const file = await insertNewFile(context, repository, {
      name,
      defaultCurrency: ledgerSeeds[0]?.currency ?? 'USD',
    });
    const ledgers = [];
    for (const {entries = [], ...fields} of ledgerSeeds) {
      const ledger = await insertNewLedger(
        context,
        repository,
        file.id,
        fields,
      );
      await repository.insertEntries(
        entries.map((entry, index) => ({
          id: context.generateId(),
          ledgerId: ledger.id,
          seq: index + 1,
          importFingerprint: null,
          transferId: null,
          createdAt: timestamp,
          updatedAt: timestamp,
          ...entry,
        })),
      );
      ledgers.push(ledger);
    }
    return {file, ledgers};
  });
}
