import {summarizeEntry, sumTotals} from '../balances';
import type {Entry} from '../model';
import {validateEntry, validateLedgerTotal} from '../validation';
import {InvalidBackupError} from './backupError';
import type {FormatVersion, ManifestLedger} from './format';
import {assertValidRecord, registerId} from './recordAssertions';
import {ENTRY_SCHEMAS, parseRecord} from './schemas';
import type {TransferMatcher} from './transferMatcher';

/** Shared by the parsers of all ledgers in one backup. */
interface BackupState {
  version: FormatVersion;
  entryIds: Set<string>;
  transferMatcher: TransferMatcher;
}

interface LedgerParser {
  /** Call with the ledger's chunks in order. */
  parseChunk(json: unknown): Entry[];
  /** Call after the last chunk. Checks the entry count and the ledger's total. */
  assertComplete(): void;
}

/** A strict order also proves that `seq` is distinct within a date. */
function isInOrder(previous: Entry, next: Entry): boolean {
  return previous.date === next.date
    ? previous.seq < next.seq
    : previous.date < next.date;
}

/** Validates the entries of one ledger without retaining them. Its methods throw an `InvalidBackupError`. */
export function createLedgerParser(
  {version, entryIds, transferMatcher}: BackupState,
  fileName: string,
  ledger: ManifestLedger,
): LedgerParser {
  const ledgerName = ledger.name;
  let totals = sumTotals([]);
  let previousEntry: Entry | undefined;

  function parseEntry(json: unknown, indexInChunk: number): Entry {
    const rowNumber = totals.entryCount + indexInChunk + 1;
    const location = {fileName, ledgerName, rowNumber};
    const entry = parseRecord(ENTRY_SCHEMAS[version], json, location);
    const {date, type, amountMinor, transferId} = entry;

    assertValidRecord(validateEntry(entry, ledger)[0], location);
    registerId(entryIds, entry.id, location);
    if (entry.ledgerId !== ledger.id) {
      throw new InvalidBackupError({code: 'wrongParent'}, location);
    }
    if (previousEntry && !isInOrder(previousEntry, entry)) {
      throw new InvalidBackupError({code: 'wrongOrder'}, location);
    }
    if (transferId !== null) {
      const side = {date, type, amountMinor, ledger, location};
      transferMatcher.addSide(transferId, side);
    }

    previousEntry = entry;
    return entry;
  }

  const ledgerLocation = {fileName, ledgerName};
  return {
    parseChunk(json) {
      if (!Array.isArray(json)) {
        throw new InvalidBackupError({code: 'malformedJson'}, ledgerLocation);
      }
      const entries = json.map(parseEntry);
      totals = sumTotals([totals, ...entries.map(summarizeEntry)]);
      return entries;
    },

    assertComplete() {
      if (totals.entryCount !== ledger.entryCount) {
        throw new InvalidBackupError({code: 'countMismatch'}, ledgerLocation);
      }
      assertValidRecord(validateLedgerTotal(ledger, totals), ledgerLocation);
    },
  };
}
