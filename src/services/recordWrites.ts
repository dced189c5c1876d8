/** Validated write steps that services share. They run inside the caller's transaction. */
import {getPeriodRange} from '../domain/dates';
import {isNameTaken} from '../domain/fileNames';
import type {Ledger, LedgerFile} from '../domain/model';
import {assertNoViolation, RuleViolationError} from '../domain/ruleViolation';
import {findLowestFreeSlot} from '../domain/slots';
import {normalizeText} from '../domain/text';
import {
  validateCurrency,
  validateFileName,
  validateLedger,
  validateLedgerTotal,
} from '../domain/validation';
import type {LedgerRepository} from '../ports/ledgerRepository';
import {getFile, getLedger, getLedgerTotals} from './recordReads';
import {getTimestamp, getToday, type ServiceContext} from './serviceContext';

export type FileFields = Pick<LedgerFile, 'name' | 'defaultCurrency'>;

export type LedgerFields = Pick<
  Ledger,
  'name' | 'currency' | 'openingBalanceMinor' | 'openingDate'
>;

/** Throws unless the name and currency of `file` are valid and no other file has its name. */
export async function assertValidFile(
  repository: LedgerRepository,
  file: LedgerFile,
): Promise<void> {
  assertNoViolation(
    validateFileName(file.name),
    validateCurrency(file.defaultCurrency),
  );
  const otherNames = (await repository.listFiles())
    .filter(({id}) => id !== file.id)
    .map(({name}) => name);
  if (isNameTaken(file.name, otherNames)) {
    throw new RuleViolationError({code: 'duplicateFileName', field: 'name'});
  }
}

/** The caller must add a ledger to the file in the same transaction. */
export async function insertNewFile(
  context: ServiceContext,
  repository: LedgerRepository,
  fields: FileFields,
): Promise<LedgerFile> {
  const timestamp = getTimestamp(context);
  const file = {
    id: context.generateId(),
    name: normalizeText(fields.name),
    defaultCurrency: fields.defaultCurrency,
    createdAt: timestamp,
    updatedAt: timestamp,
  };
  await assertValidFile(repository, file);
  await repository.insertFile(file);
  return file;
}

export async function markFileModified(
  context: ServiceContext,
  repository: LedgerRepository,
  fileId: string,
): Promise<void> {
  const file = await getFile(repository, fileId);
  await repository.updateFile({...file, updatedAt: getTimestamp(context)});
}

/** Inserts a ledger in the lowest free slot. Absent `fields` take their defaults. */
export async function insertNewLedger(
  context: ServiceContext,
  repository: LedgerRepository,
  fileId: string,
  fields: Partial<LedgerFields> = {},
): Promise<Ledger> {
  const file = await getFile(repository, fileId);
  const slot = findLowestFreeSlot(await repository.listLedgers(fileId));
  if (slot === undefined) {
    throw new RuleViolationError({code: 'ledgerLimit'});
  }
  const ledger = {
    id: context.generateId(),
    fileId,
    slot,
    name: normalizeText(
      fields.name ?? context.defaultNames.formatLedgerName(slot),
    ),
    currency: fields.currency ?? file.defaultCurrency,
    openingBalanceMinor: fields.openingBalanceMinor ?? 0,
    openingDate:
      fields.openingDate ?? getPeriodRange(getToday(context), 'year').startDate,
    updatedAt: getTimestamp(context),
  };
  assertNoViolation(...validateLedger(ledger));
  await repository.insertLedger(ledger);
  await markFileModified(context, repository, fileId);
  return ledger;
}

/** The last step of every change to a ledger or its entries: enforces the total limit and updates the modification times. */
export async function finishLedgerChange(
  context: ServiceContext,
  repository: LedgerRepository,
  ledgerId: string,
): Promise<void> {
  const ledger = await getLedger(repository, ledgerId);
  assertNoViolation(
    validateLedgerTotal(ledger, await getLedgerTotals(repository, ledgerId)),
  );
  await repository.updateLedger({...ledger, updatedAt: getTimestamp(context)});
  await markFileModified(context, repository, ledger.fileId);
}
