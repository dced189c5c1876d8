import type {LedgerStatement} from '../../domain/export/statement';
import type {Entry} from '../../domain/model';
import type {ServiceContext} from '../serviceContext';
import {reportProgress} from '../tasks';

const PAGE_SIZE = 500;

/**
 * Resolves to whether any entry of `statements` has a memo. Releases the
 * storage lock after each page, so that a long search delays no other work.
 * Rejects with `TaskCancelledError` after `signal` aborts.
 */
export async function checkForMemos(
  context: ServiceContext,
  statements: readonly LedgerStatement[],
  signal: AbortSignal,
): Promise<boolean> {
  for (const {ledger, range} of statements) {
    let entries: Entry[] = [];
    do {
      const options = {range, after: entries.at(-1), limit: PAGE_SIZE};
      if (options.after) {
        await reportProgress({signal}, 0);
      }
      entries = await context.storage.runRead(({repository}) =>
        repository.listEntries(ledger.id, options),
      );
      if (entries.some(({memo}) => memo !== '')) {
        return true;
      }
    } while (entries.length === PAGE_SIZE);
  }
  return false;
}
