/** A freelance illustrator's files, dated relative to today. All names are invented. */
import {addDays, type IsoDate} from '../../src/domain/dates';
import {getToday, type ServiceContext} from '../../src/services/serviceContext';
import {seedFile, type EntrySeed, type LedgerSeed} from './seedFile';

type Line = readonly [
  daysAgo: number,
  description: string,
  category: string,
  signedAmountMinor: number,
  extraFields?: Partial<EntrySeed>,
];

const OPENING_DAYS_AGO = 200;
const UNCLEARED_DAY_COUNT = 4;

const RECENT_CHECKING: Line[] = [
  [16, 'Harbor Coffee, invoice 118', 'Client work', 96_000],
  [15, 'Design software', 'Software', -5999],
  [14, 'Corner Print Shop', 'Printing', -21_450, {reference: '1041'}],
  [13, 'ATM withdrawal', 'Cash', -10_000, {type: 'withdrawal'}],
  [12, 'Fiber internet', 'Utilities', -7900],
  [10, 'Northside Properties', 'Rent', -145_000, {reference: '1042'}],
  [
    9,
    'Camera lens',
    'Equipment',
    -129_900,
    {reference: '1043', memo: '35 mm, used'},
  ],
  [8, 'Maple & Co, invoice 119', 'Client work', 342_500],
  [6, 'Paint, brushes', 'Supplies', -8635],
  [
    5,
    'Transfer to Savings',
    '',
    -50_000,
    {type: 'withdrawal', transferId: 'sample-transfer'},
  ],
  [3, 'City Power', 'Utilities', -11_280, {reference: '1044'}],
  [1, 'Print sale', 'Shop', 24_000],
  [-13, 'Studio insurance', 'Insurance', -16_800, {reference: '1045'}],
];

const EARLIER_INVOICES_MINOR = [
  168_000, 305_000, 142_500, 276_000, 198_000, 241_000,
];

/** Six earlier months of the checking ledger, latest first. */
const EARLIER_CHECKING = EARLIER_INVOICES_MINOR.flatMap(
  (invoiceMinor, index): Line[] => {
    const daysAgo = 30 * (index + 1);
    return [
      [
        daysAgo + 16,
        `${index % 2 ? 'Maple & Co' : 'Harbor Coffee'}, invoice ${117 - index}`,
        'Client work',
        invoiceMinor,
      ],
      [daysAgo + 15, 'Design software', 'Software', -5999],
      [daysAgo + 12, 'Fiber internet', 'Utilities', -7900],
      [
        daysAgo + 10,
        'Northside Properties',
        'Rent',
        -145_000,
        {reference: String(1039 - 2 * index)},
      ],
      [daysAgo + 6, 'Paint, brushes', 'Supplies', -(9140 + 3715 * index)],
      [
        daysAgo + 3,
        'City Power',
        'Utilities',
        -(12_460 - 735 * index),
        {reference: String(1040 - 2 * index)},
      ],
      [daysAgo, 'Print sale', 'Shop', 12_000 + 4000 * (index % 3)],
      [
        daysAgo - 3,
        'Corner Print Shop',
        'Printing',
        -(38_250 + 9125 * (index % 3)),
      ],
      [daysAgo - 6, 'City Parking', '', -1850],
    ];
  },
);

const SAVINGS: Line[] = [
  [76, 'Interest', 'Interest', 1712],
  [46, 'Interest', 'Interest', 1716],
  [18, 'Interest', 'Interest', 1719],
  [5, 'Transfer from Checking', '', 50_000, {transferId: 'sample-transfer'}],
];

const EURO_ACCOUNT: Line[] = [
  [41, 'Verlag Grünwald, cover art', 'Client work', 85_000],
  [24, 'Book fair stand', 'Events', -18_500],
  [23, 'Café Müller', 'Meals', -2500],
];

const HOME: Line[] = [
  [20, 'Owner’s draw', 'Income', 220_000],
  [17, 'Green Basket Market', 'Groceries', -13_480],
  [11, 'Water bill', 'Utilities', -4700],
];

const WORKSHOP: Line[] = [
  [52, 'Workshop fees', 'Teaching', 21_600_000],
  [48, 'Hall rental', 'Rent', -2_500_000],
  [44, 'Paper and inks', 'Supplies', -674_950],
];

function buildLedger(
  today: IsoDate,
  fields: LedgerSeed,
  lines: Line[],
): LedgerSeed {
  const entries = lines.map(
    ([
      daysAgo,
      description,
      category,
      signedAmountMinor,
      extraFields,
    ]): EntrySeed => ({
      date: addDays(today, -daysAgo),
      type: signedAmountMinor > 0 ? 'deposit' : 'payment',
      amountMinor: Math.abs(signedAmountMinor),
      reference: '',
      description,
      category,
      memo: '',
      cleared: daysAgo >= UNCLEARED_DAY_COUNT,
      ...extraFields,
    }),
  );
  return {openingDate: addDays(today, -OPENING_DAYS_AGO), ...fields, entries};
}

export async function seedStudioSample(context: ServiceContext): Promise<void> {
  const today = getToday(context);
  const getEarlierContext = (daysAgo: number) => ({
    ...context,
    getCurrentTime: () => new Date(`${addDays(today, -daysAgo)}T12:00`),
  });

  await seedFile(getEarlierContext(44), 'Pune workshop', [
    buildLedger(today, {name: 'Workshop', currency: 'INR'}, WORKSHOP),
  ]);
  await seedFile(getEarlierContext(6), 'Home', [
    buildLedger(
      today,
      {name: 'Joint account', openingBalanceMinor: 210_000},
      HOME,
    ),
    buildLedger(
      today,
      {name: 'Travel card', currency: 'GBP', openingBalanceMinor: -4210},
      [],
    ),
  ]);
  await seedFile(context, `Studio ${today.slice(0, 4)}`, [
    buildLedger(today, {name: 'Checking', openingBalanceMinor: 215_000}, [
      ...EARLIER_CHECKING,
      ...RECENT_CHECKING,
    ]),
    buildLedger(
      today,
      {name: 'Savings', openingBalanceMinor: 780_000},
      SAVINGS,
    ),
    buildLedger(today, {name: 'Euros', currency: 'EUR'}, EURO_ACCOUNT),
  ]);
}
