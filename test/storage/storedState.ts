/** Reads every record, and the month summaries from which the balances are derived. */
export function readStoredState({storage}) {
  return storage.runRead(async ({repository}) => {
    const files = await repository.listFiles();
    const ledgers = [];
    const entries = [];
    const monthSummaries = [];
    for (const file of files) {
      ledgers.push(...(await repository.listLedgers(file.id)));
    }
    for (const ledger of ledgers) {
      entries.push(...(await repository.listEntries(ledger.id)));
      monthSummaries.push(await repository.listMonthSummaries(ledger.id));
    }
    const settings = await repository.findSettings();
    return {files, ledgers, entries, monthSummaries, settings};
  });
}
