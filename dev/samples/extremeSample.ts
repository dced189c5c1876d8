import {getCurrency} from '../../src/domain/currencies';
import {addDays, type IsoDate} from '../../src/domain/dates';
import {MAX_LENGTH, type EntryType} from '../../src/domain/model';
import {getMaxAmountMinor} from '../../src/domain/money';
import {getToday, type ServiceContext} from '../../src/services/serviceContext';
import {seedFile, type LedgerSeed} from './seedFile';

const TYPES: EntryType[] = [
  'deposit',
  'payment',
  'withdrawal',
  'payment',
  'payment',
  'deposit',
];

function fillText(text: string, length: number): string {
  return `${text} `.repeat(length).slice(0, length - 1) + 'W';
}

function buildExtremeLedger(currency: string, today: IsoDate): LedgerSeed {
  const amountMinor = getMaxAmountMinor(getCurrency(currency));
  return {
    name: fillText(`${currency} Wholesale Warehouse`, MAX_LENGTH.ledgerName),
    currency,
    openingBalanceMinor: amountMinor,
    openingDate: addDays(today, -60),
    entries: TYPES.map((type, index) => ({
      date: addDays(today, index + 2 - TYPES.length),
      type,
      amountMinor,
      reference: fillText('WM-2027-00', MAX_LENGTH.reference),
      description: fillText(
        'Worldwide Manufacturing & Warehousing',
        MAX_LENGTH.description,
      ),
      category: fillText(
        `Machinery ${index + 1} and maintenance`,
        MAX_LENGTH.category,
      ),
      memo: fillText(
        'Payment terms were renegotiated by phone.',
        MAX_LENGTH.memo,
      ),
      cleared: index < 2,
    })),
  };
}

/** The longest names and largest amounts that the app accepts. */
export async function seedExtremeSample(
  context: ServiceContext,
): Promise<void> {
  const ledgers = ['USD', 'INR', 'KWD', 'JPY', 'CHF'].map(currency =>
    buildExtremeLedger(currency, getToday(context)),
  );
  await seedFile(
    context,
    fillText(
      'Worldwide Manufacturing & Warehousing Cooperative',
      MAX_LENGTH.fileName,
    ),
    ledgers,
  );
}
