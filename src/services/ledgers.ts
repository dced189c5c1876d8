import type {Ledger} from '../domain/model';
import {assertNoViolation, RuleViolationError} from '../domain/ruleViolation';
import {normalizeText} from '../domain/text';
import {validateCurrencyChange, validateLedger} from '../domain/validation';
import type {LedgerRepository} from '../ports/ledgerRepository';
import {getLedger} from './recordReads';
import {
  finishLedgerChange,
  insertNewLedger,
  markFileModified,
  type LedgerFields,
} from './recordWrites';
import type {ServiceContext} from './serviceContext';
import {unlinkAllTransfers, unlinkUnequalTransfers} from './transferLinks';

export function addLedger(
  context: ServiceContext,
  fileId: string,
  fields?: Partial<LedgerFields>,
): Promise<Ledger> {
  return context.storage.runInTransaction(({repository}) =>
    insertNewLedger(context, repository, fileId, fields),
  );
}

async function assertEntriesFit(
  repository: LedgerRepository,
  storedLedger: Ledger,
  changedLedger: Ledger,
): Promise<void> {
  const [firstEntry] = await repository.listEntries(storedLedger.id, {
    limit: 1,
  });
  if (!firstEntry) {
    return;
  }
  assertNoViolation(
    validateCurrencyChange(storedLedger.currency, changedLedger.currency),
  );
  if (changedLedger.openingDate > firstEntry.date) {
    throw new RuleViolationError({
      code: 'afterFirstEntry',
      field: 'openingDate',
      firstEntryDate: firstEntry.date,
    });
  }
}

/** `fields.openingBalanceMinor` is in the minor units of `fields.currency`. No amount is converted. */
export function updateLedger(
  context: ServiceContext,
  ledgerId: string,
  fields: LedgerFields,
): Promise<void> {
  return context.storage.runInTransaction(async ({repository}) => {
    const storedLedger = await getLedger(repository, ledgerId);
    const changedLedger = {
      ...storedLedger,
      name: normalizeText(fields.name),
      currency: fields.currency,
      openingBalanceMinor: fields.openingBalanceMinor,
      openingDate: fields.openingDate,
    };
    assertNoViolation(...validateLedger(changedLedger));
    await assertEntriesFit(repository, storedLedger, changedLedger);
    await repository.updateLedger(changedLedger);
    if (changedLedger.currency !== storedLedger.currency) {
      await unlinkUnequalTransfers(context, repository, changedLedger);
    }
    await finishLedgerChange(context, repository, ledgerId);
  });
}

export function clearLedgerEntries(
  context: ServiceContext,
  ledgerId: string,
): Promise<void> {
  return context.storage.runInTransaction(async ({repository}) => {
    await unlinkAllTransfers(context, repository, ledgerId);
    await repository.deleteLedgerEntries(ledgerId);
    await finishLedgerChange(context, repository, ledgerId);
  });
}

export function deleteLedger(
  context: ServiceContext,
  ledgerId: string,
): Promise<void> {
  return context.storage.runInTransaction(async ({repository}) => {
    const {fileId} = await getLedger(repository, ledgerId);
    if ((await repository.listLedgers(fileId)).length === 1) {
      throw new RuleViolationError({code: 'lastLedger'});
    }
    await unlinkAllTransfers(context, repository, ledgerId);
    await repository.deleteLedger(ledgerId);
    await markFileModified(context, repository, fileId);
  });
}
