import {getSignedAmount} from '../../src/domain/balances';
import {addDays, type IsoDate} from '../../src/domain/dates';
import type {EntryFields, EntryType} from '../../src/domain/model';

type Payee = readonly [
  description: string,
  category: string,
  type: EntryType,
  typicalAmountMinor: number,
];

const EXPENSES: readonly Payee[] = [
  ['Northside Properties', 'Rent', 'payment', 145_000],
  ['City Power', 'Utilities', 'payment', 11_000],
  ['Fiber internet', 'Utilities', 'payment', 7900],
  ['Corner Print Shop', 'Printing', 'payment', 21_000],
  ['Paint, brushes', 'Supplies', 'payment', 8500],
  ['Café Müller', 'Meals', 'payment', 1400],
  ['Design software', 'Software', 'payment', 6000],
  ['Regional rail', 'Travel', 'payment', 4200],
  ['Courier', '', 'payment', 1800],
  ['ATM withdrawal', 'Cash', 'withdrawal', 10_000],
];

const INCOMES: readonly Payee[] = [
  ['Harbor Coffee', 'Client work', 'deposit', 96_000],
  ['Maple & Co', 'Client work', 'deposit', 240_000],
  ['Print sale', 'Shop', 'deposit', 24_000],
];

const UNCLEARED_DAY_COUNT = 14;

/** Returns a Lehmer generator of fractions in 0..1. */
function createRandomGenerator(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = (seed % (modulus - 1)) + 1;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}

interface GenerationOptions {
  entryCount: number;
  dayCount: number;
  endDate: IsoDate;
  seed: number;
}

/** Spreads entries evenly over the `dayCount` days up to `endDate`, oldest first, with a net near zero. */
export function generateEntries({
  entryCount,
  dayCount,
  endDate,
  seed,
}: GenerationOptions): EntryFields[] {
  const getRandomFraction = createRandomGenerator(seed);
  let netMinor = 0;
  let checkNumber = 1000;

  return Array.from({length: entryCount}, (_, index) => {
    const payees =
      netMinor < 0 && getRandomFraction() < 0.5 ? INCOMES : EXPENSES;
    const [description, category, type, typicalAmountMinor] = payees[
      Math.floor(getRandomFraction() * payees.length)
    ] as Payee;
    const daysAgo = Math.floor(
      ((entryCount - 1 - index) * dayCount) / entryCount,
    );
    const isCheck = type === 'payment' && getRandomFraction() < 0.2;
    const entry = {
      date: addDays(endDate, -daysAgo),
      type,
      amountMinor: Math.ceil(
        typicalAmountMinor * (0.6 + 0.8 * getRandomFraction()),
      ),
      reference: isCheck ? String((checkNumber += 1)) : '',
      description:
        category === 'Client work'
          ? `${description}, invoice ${index + 1}`
          : description,
      category,
      memo: getRandomFraction() < 0.05 ? 'Receipt is in the blue binder' : '',
      cleared: daysAgo >= UNCLEARED_DAY_COUNT,
    };
    netMinor += getSignedAmount(entry);
    return entry;
  });
}
