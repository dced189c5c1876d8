import {addDays, type IsoDate} from '../../src/domain/dates';
import {getToday, type ServiceContext} from '../../src/services/serviceContext';
import {generateEntries} from './generateEntries';
import {seedFile, type LedgerSeed} from './seedFile';

const MAX_DAY_COUNT = 3650;

/** A generated ledger that ends on `endDate` and spans up to ten years. */
export function buildGeneratedLedger(
  entryCount: number,
  endDate: IsoDate,
  seed = 1,
): LedgerSeed {
  const dayCount = Math.min(2 * entryCount, MAX_DAY_COUNT);
  return {
    name: 'Checking',
    openingBalanceMinor: 500_000,
    openingDate: addDays(endDate, -dayCount),
    entries: generateEntries({entryCount, dayCount, endDate, seed}),
  };
}

export async function seedLargeSample(context: ServiceContext): Promise<void> {
  for (const entryCount of [100, 10_000, 100_000]) {
    await seedFile(context, `${entryCount.toLocaleString('en-US')} entries`, [
      buildGeneratedLedger(entryCount, getToday(context)),
    ]);
  }
}
