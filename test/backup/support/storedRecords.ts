import {readStoredState} from '../../storage/storedState';
import {buildEntry} from '../../support/testDevice';

/** Reads every stored record: files in creation order, ledgers by slot, entries in ledger order. */
export async function readAllRecords(context) {
  const {monthSummaries, ...records} = await readStoredState(context);
  return records;
}

export async function listFileNames(context) {
  const {files} = await readAllRecords(context);
  return files.map(file => file.name);
}

export function buildEntries(entryCount) {
  return Array.from({length: entryCount}, () => buildEntry());
}
