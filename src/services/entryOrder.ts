/** Moves an entry among the entries of its date. */
import type {Entry} from '../domain/model';
import type {DayNeighbors} from '../ports/ledgerRepository';
import {getEntry} from './recordReads';
import {finishLedgerChange} from './recordWrites';
import {getTimestamp, type ServiceContext} from './serviceContext';

export type MoveDirection = keyof DayNeighbors;

/** Reads the neighbors at the stored position of `entry`. A deleted entry has none. */
export function readDayNeighbors(
  context: ServiceContext,
  entry: Entry,
): Promise<DayNeighbors> {
  return context.storage.runRead(async ({repository}) => {
    const storedEntry = await repository.findEntry(entry.id);
    return storedEntry
      ? repository.findDayNeighbors(storedEntry)
      : {up: undefined, down: undefined};
  });
}

/** Swaps an entry with its neighbor. Changes nothing when the entry is already first or last of its date. */
export function moveEntry(
  context: ServiceContext,
  entryId: string,
  direction: MoveDirection,
): Promise<void> {
  return context.storage.runInTransaction(async ({repository}) => {
    const entry = await getEntry(repository, entryId);
    const neighbor = (await repository.findDayNeighbors(entry))[direction];
    if (!neighbor) {
      return;
    }
    const updatedAt = getTimestamp(context);
    await repository.updateEntry({...entry, seq: neighbor.seq, updatedAt});
    await repository.updateEntry({...neighbor, seq: entry.seq, updatedAt});
    await finishLedgerChange(context, repository, entry.ledgerId);
  });
}
