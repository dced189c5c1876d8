import {MAX_LEDGER_COUNT, type Ledger} from './model';

const SLOTS = Array.from({length: MAX_LEDGER_COUNT}, (_, index) => index + 1);

/** Returns the lowest unused slot in 1..MAX_LEDGER_COUNT, or undefined when all are used. */
export function findLowestFreeSlot(
  ledgers: readonly Pick<Ledger, 'slot'>[],
): number | undefined {
  return SLOTS.find(slot => ledgers.every(ledger => ledger.slot !== slot));
}
