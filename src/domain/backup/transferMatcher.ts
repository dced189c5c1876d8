import type {Entry, Ledger} from '../model';
import {resolveCounterpartAmount} from '../transfers';
import {InvalidBackupError, type RecordLocation} from './backupError';

interface TransferSide extends Pick<Entry, 'date' | 'type' | 'amountMinor'> {
  ledger: Ledger;
  location: RecordLocation;
}

export interface TransferMatcher {
  /** Throws when `side` disagrees with the earlier side of `transferId`, or is its third. */
  addSide(transferId: string, side: TransferSide): void;
  /** Call after the last entry. Throws when a transfer has only one side. */
  assertAllMatched(): void;
}

function isValidTransfer(first: TransferSide, second: TransferSide): boolean {
  const types = [first.type, second.type];
  const expectedAmountMinor = resolveCounterpartAmount({
    ledger: first.ledger,
    amountMinor: first.amountMinor,
    counterpartLedger: second.ledger,
    counterpartAmountMinor: second.amountMinor,
  });
  return (
    first.ledger.fileId === second.ledger.fileId &&
    first.ledger.id !== second.ledger.id &&
    first.date === second.date &&
    types.includes('withdrawal') &&
    types.includes('deposit') &&
    second.amountMinor === expectedAmountMinor
  );
}

export function createTransferMatcher(): TransferMatcher {
  const unmatchedSides = new Map<string, TransferSide>();
  const matchedIds = new Set<string>();

  return {
    addSide(transferId, side) {
      const firstSide = unmatchedSides.get(transferId);
      if (
        matchedIds.has(transferId) ||
        (firstSide && !isValidTransfer(firstSide, side))
      ) {
        throw new InvalidBackupError({code: 'transferMismatch'}, side.location);
      }
      if (firstSide) {
        unmatchedSides.delete(transferId);
        matchedIds.add(transferId);
      } else {
        unmatchedSides.set(transferId, side);
      }
    },

    assertAllMatched() {
      const [side] = unmatchedSides.values();
      if (side) {
        throw new InvalidBackupError({code: 'transferMismatch'}, side.location);
      }
    },
  };
}
