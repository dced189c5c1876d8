import {screen} from '@testing-library/react-native';
import {listBalances} from '../support/ledgerScreen';
import {
  fillField,
  pressButton,
  pressByRole,
  renderLedger,
} from '../support/renderApp';
import {buildEntry} from '../support/testDevice';
import {openExportSheet, pressExportButton, queryButton} from './exportScreen';
import {
  buildEntries,
  decodeFile,
  listCsvRecords,
  QUARTER_LEDGER,
} from './exportSupport';

const IN_THIRD_QUARTER = {getCurrentTime: () => new Date('2026-07-10T12:00')};
const MEMO_NOTE = /A CSV leaves out your memos/;

async function mailCsvRecords({mailComposer}) {
  await pressByRole('radio', 'CSV');
  await pressExportButton('E-mail');
  return listCsvRecords(decodeFile(mailComposer.deliveries[0].files[0]));
}

describe('selection', () => {
  test('a quarter reaches the composer in three taps', async () => {
    const {context} = await renderLedger([QUARTER_LEDGER], IN_THIRD_QUARTER);

    await pressButton('Export');
    await pressByRole('radio', 'Last quarter');
    await pressExportButton('E-mail');

    expect(context.mailComposer.deliveries[0].files[0].name).toBe(
      'Studio - Checking 2026-04-01 to 2026-06-30.pdf',
    );
  });

  test('the balances of a quarter match the screen', async () => {
    const {context} = await openExportSheet([QUARTER_LEDGER], IN_THIRD_QUARTER);
    await pressByRole('radio', 'Last quarter');

    const records = await mailCsvRecords(context);

    expect(records.map(record => record.split(',').at(-1))).toEqual([
      '-50.25',
      '249.75',
    ]);
    expect(listBalances().slice(1, 3)).toEqual(['−$50.25', '$249.75']);
  });

  test('the summary follows the range', async () => {
    await openExportSheet([QUARTER_LEDGER], IN_THIRD_QUARTER);

    await pressByRole('radio', 'Last quarter');

    expect(screen.getByRole('status')).toHaveTextContent(
      [
        'Checking,',
        'Apr 1, 2026 – Jun 30, 2026',
        '2 entries · closing balance',
        '$249.75',
      ].join(''),
      {exact: false},
    );
  });

  test('a range from the calendar is exported', async () => {
    const entries = ['03', '04', '05', '06'].map(day =>
      buildEntry({date: `2027-03-${day}`}),
    );
    const {context} = await openExportSheet([{entries}]);
    await pressByRole('radio', 'Choose…');
    await pressButton(/day, March 4, 2027/);
    await pressButton(/day, March 5, 2027/);
    await pressButton('Apply');

    const records = await mailCsvRecords(context);

    expect(records.map(record => record.slice(0, 10))).toEqual([
      '2027-03-04',
      '2027-03-05',
    ]);
  });

  test('an empty range says so', async () => {
    await openExportSheet();

    await pressByRole('radio', 'This month');

    expect(screen.getByText(/^No entries for these dates/)).toBeOnTheScreen();
  });

  test('"All ledgers" attaches one PDF', async () => {
    const {context} = await openExportSheet([{}, {}]);

    await pressByRole('radio', 'All ledgers');
    await pressExportButton('E-mail');

    expect(context.mailComposer.deliveries).toMatchObject([
      {subject: 'Studio – all ledgers', files: [{name: 'Studio.pdf'}]},
    ]);
  });

  test('the search filter does not apply', async () => {
    const {context} = await renderLedger([QUARTER_LEDGER]);
    await pressButton('Search');
    await fillField('Search entries', 'rent');
    await pressButton('Export');

    expect(await mailCsvRecords(context)).toHaveLength(4);
  });

  test('the sheet opens with the format of the last export', async () => {
    const {context} = await openExportSheet();
    await mailCsvRecords(context);

    await pressButton('Export');

    expect(screen.getByRole('radio', {name: 'CSV'})).toBeChecked();
  });
});

describe('memo note', () => {
  beforeEach(async () => {
    await openExportSheet([
      {
        entries: [
          buildEntry({date: '2027-02-01'}),
          buildEntry({memo: 'Receipt lost'}),
        ],
      },
    ]);
    await pressByRole('radio', 'CSV');
  });

  test('shows for a CSV of entries with a memo', () => {
    expect(screen.getByText(MEMO_NOTE)).toBeOnTheScreen();
  });

  test.each(['PDF', 'Last month'])(
    'disappears after choosing %s',
    async optionName => {
      await pressByRole('radio', optionName);

      expect(screen.queryByText(MEMO_NOTE)).not.toBeOnTheScreen();
    },
  );
});

describe('row limit', () => {
  beforeEach(() => openExportSheet([{entries: buildEntries(20_001)}]));

  test('a PDF of 20,001 entries is refused with the limit', () => {
    expect(
      screen.getByText('A PDF holds up to 20,000 entries'),
    ).toBeOnTheScreen();
    expect(queryButton('E-mail')).toBeDisabled();
  });

  test('"Use CSV" allows the export', async () => {
    await pressButton('Use CSV');

    expect(queryButton('E-mail')).toBeEnabled();
  });
});
