/** Moves an entry among the entries of its date. */
import type {Entry} from '../domain/model';
import type {LedgerRepository} from '../ports/ledgerRepository';
import {getEntry} from './recordReads';
import {finishLedgerChange} from './recordWrites';
import {getTimestamp, type ServiceContext} from './serviceContext';

export type MoveDirection = 'up' | 'down';

export type DayNeighbors = Record<MoveDirection, Entry | undefined>;

export function listDayEntries(
  repository: LedgerRepository,
  {ledgerId, date}: Entry,
): Promise<Entry[]> {
  return repository.listEntries(ledgerId, {
    range: {startDate: date, endDate: date},
  });
}

async function findDayNeighbors(
  repository: LedgerRepository,
  entry: Entry,
): Promise<DayNeighbors> {
  const dayEntries = await listDayEntries(repository, entry);
  const index = dayEntries.findIndex(({id}) => id === entry.id);
  return {up: dayEntries[index - 1], down: dayEntries[index + 1]};
}

export function readDayNeighbors(
  context: ServiceContext,
  entry: Entry,
): Promise<DayNeighbors> {
  return context.storage.runRead(({repository}) =>
    findDayNeighbors(repository, entry),
  );
}

/** Swaps an entry with its neighbor. Changes nothing when the entry is already first or last of its date. */
export function moveEntry(
  context: ServiceContext,
  entryId: string,
  direction: MoveDirection,
): Promise<void> {
  return context.storage.runInTransaction(async ({repository}) => {
    const entry = await getEntry(repository, entryId);
    const neighbor = (await findDayNeighbors(repository, entry))[direction];
    if (!neighbor) {
      return;
    }
    const updatedAt = getTimestamp(context);
    await repository.updateEntry({...entry, seq: neighbor.seq, updatedAt});
    await repository.updateEntry({...neighbor, seq: entry.seq, updatedAt});
    await finishLedgerChange(context, repository, entry.ledgerId);
  });
}
