import type {Entry, EntryFields} from '../domain/model';
import {resolveCounterpartAmount} from '../domain/transfers';
import {insertNewEntry} from './entryWrites';
import {getLedger} from './recordReads';
import type {ServiceContext} from './serviceContext';

/** The other side of a new transfer. */
export interface CounterpartFields {
  ledgerId: string;
  description: string;
  /** Required across currencies. */
  amountMinor?: number;
}

/**
 * Creates both sides of a transfer and returns the side in `ledgerId`. The
 * money arrives there when `fields.type` is 'deposit', and leaves otherwise.
 */
export function createTransfer(
  context: ServiceContext,
  ledgerId: string,
  fields: EntryFields,
  counterpartFields: CounterpartFields,
): Promise<Entry> {
  return context.storage.runInTransaction(async ({repository}) => {
    const ledger = await getLedger(repository, ledgerId);
    const counterpartLedger = await getLedger(
      repository,
      counterpartFields.ledgerId,
    );
    if (
      counterpartLedger.id === ledger.id ||
      counterpartLedger.fileId !== ledger.fileId
    ) {
      throw new RangeError(
        `counterpartFields.ledgerId must be another ledger of file "${ledger.fileId}", received "${counterpartLedger.id}"`,
      );
    }

    const transferId = context.generateId();
    const isIncoming = fields.type === 'deposit';
    const entry = await insertNewEntry(context, repository, {
      ledger,
      transferId,
      fields: {...fields, type: isIncoming ? 'deposit' : 'withdrawal'},
    });
    await insertNewEntry(context, repository, {
      ledger: counterpartLedger,
      transferId,
      fields: {
        ...fields,
        type: isIncoming ? 'withdrawal' : 'deposit',
        amountMinor: resolveCounterpartAmount({
          ledger,
          amountMinor: fields.amountMinor,
          counterpartLedger,
          counterpartAmountMinor: counterpartFields.amountMinor,
        }),
        description: counterpartFields.description,
        reference: '',
        cleared: false,
      },
    });
    return entry;
  });
}
