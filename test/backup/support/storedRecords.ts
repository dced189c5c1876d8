import {buildEntry} from '../../support/testDevice';

/** Reads every stored record: files in creation order, ledgers by slot, entries in ledger order. */
export function readAllRecords(context) {
  return context.storage.runRead(async ({repository}) => {
    const files = await repository.listFiles();
    const ledgers = [];
    const entries = [];
    for (const file of files) {
      ledgers.push(...(await repository.listLedgers(file.id)));
    }
    for (const ledger of ledgers) {
      entries.push(...(await repository.listEntries(ledger.id)));
    }
    return {settings: await repository.findSettings(), files, ledgers, entries};
  });
}

export async function listFileNames(context) {
  const {files} = await readAllRecords(context);
  return files.map(file => file.name);
}

export function buildEntries(entryCount) {
  return Array.from({length: entryCount}, () => buildEntry());
}
