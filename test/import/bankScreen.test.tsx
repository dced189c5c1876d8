import {fireEvent, screen} from '@testing-library/react-native';
import * as samples from '../../dev/samples/csvSamples';
import {
  getHeaderBalance,
  listDescriptions,
  listRows,
} from '../support/ledgerScreen';
import {pressButton, pressByRole, runAndSettle} from '../support/renderApp';
import {buildEntry} from '../support/testDevice';
import {
  chooseCsv,
  confirmImport,
  openImportFromFile,
  renderPreview,
  selectOption,
} from './importScreen';
import {buildBankCsv} from './importSupport';

const LEDGER = {
  entries: [buildEntry({date: '2027-03-14', description: 'Paper'})],
};
const STATEMENT = buildBankCsv(
  '2027-03-15,QUILLON,-10.00',
  '2027-03-16,SERVICE FEE,($30.00)',
);

describe('matching', () => {
  test('a statement adds only its new rows to the open ledger', async () => {
    await renderPreview(STATEMENT, [LEDGER]);

    await confirmImport('Add 1, match 1');

    expect(listDescriptions()).toEqual(['Paper', 'SERVICE FEE']);
    expect(getHeaderBalance()).toBe('−$40.00');
  });

  test('an overruled match is added as new', async () => {
    await renderPreview(STATEMENT, [LEDGER]);

    await pressByRole('checkbox', /QUILLON/);
    await confirmImport('Import 2 rows');

    expect(listDescriptions()).toEqual(['Paper', 'QUILLON', 'SERVICE FEE']);
  });

  test('the same statement has nothing to import a second time', async () => {
    const {context} = await renderPreview(STATEMENT, [LEDGER]);
    await confirmImport('Add 1, match 1');

    await openImportFromFile();
    await chooseCsv(context, STATEMENT);

    expect(screen.getByText('Already imported · 2')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', {name: 'Nothing to import'}),
    ).toBeDisabled();
  });

  test('rows before the opening date are named', async () => {
    await renderPreview(samples.EARLY_STATEMENT);

    expect(screen.getByText('Before the opening date · 2')).toBeOnTheScreen();
    expect(screen.getByText('ELDERMOOR RAIL')).toBeOnTheScreen();
  });

  test('a statement can go into a new ledger', async () => {
    await renderPreview(STATEMENT, [LEDGER]);

    await selectOption('Import into, Ledger 1', 'New ledger');
    await confirmImport('Import 2 rows');

    expect(listDescriptions()).toEqual(['QUILLON', 'SERVICE FEE']);
  });
});

describe('questions', () => {
  test('block the import until they are answered', async () => {
    await renderPreview(samples.AMBIGUOUS_DATES);

    expect(screen.getByRole('button', {name: 'Import'})).toBeDisabled();
  });

  test('an ambiguous date order shows a prompt as its value', async () => {
    await renderPreview(samples.AMBIGUOUS_DATES);

    expect(
      screen.getByRole('button', {name: 'Date order, Choose…'}),
    ).toBeOnTheScreen();
  });

  test('the chosen date applies its order to every row', async () => {
    await renderPreview(samples.AMBIGUOUS_DATES);

    await pressButton('Feb 3, 2027');
    await confirmImport('Import 2 rows');

    expect(listRows().map(row => row.date)).toEqual([
      'Feb 3, 2027',
      'Apr 3, 2027',
    ]);
  });

  test.each([
    ['$3,000.00', '$1,250.00', samples.AMBIGUOUS_AMOUNTS],
    ['“Välja”', '$821.40', samples.UNKNOWN_MARKERS],
    ['Neither', '$878.60', samples.UNKNOWN_MARKERS],
    ['They look right', '$886.20', samples.UNNAMED_COLUMNS],
    ['Swap them', '−$886.20', samples.UNNAMED_COLUMNS],
  ])(
    'the answer "%s" gives a new balance of %s',
    async (answer, expectedBalance, text) => {
      await renderPreview(text);

      await pressButton(answer);

      expect(
        screen.getByLabelText(`New balance, ${expectedBalance}`),
      ).toBeOnTheScreen();
    },
  );
});

describe('how the file was read', () => {
  test('a column’s role can be corrected', async () => {
    await renderPreview(
      'Date,Description,Shop,Amount\n2027-03-15,CARD 1234,Quillon,-10.00',
    );

    await selectOption(/^Shop, Not used/, 'Description');
    await confirmImport('Import 1 row');

    expect(listDescriptions()).toEqual(['Quillon']);
  });

  test('mostly positive amounts suggest a card statement', async () => {
    await renderPreview(samples.CARD_STATEMENT);

    expect(
      screen.getByText(/Most rows were read as deposits/),
    ).toBeOnTheScreen();
  });

  test('mostly positive amounts are not imported without a confirmation', async () => {
    await renderPreview(samples.CARD_STATEMENT, [LEDGER]);

    await pressButton('Import 4 rows');
    await pressButton('Go back');
    await pressButton('Cancel');

    expect(listDescriptions()).toEqual(['Paper']);
  });

  test('confirmed signs are imported as shown', async () => {
    await renderPreview(samples.CARD_STATEMENT, [LEDGER]);

    await pressButton('Import 4 rows');
    await confirmImport('Import as shown');

    expect(getHeaderBalance()).toBe('−$137.75');
  });

  test('flipped signs need no confirmation', async () => {
    await renderPreview(samples.CARD_STATEMENT, [LEDGER]);
    await pressButton('Flip signs');

    await confirmImport('Import 4 rows');

    expect(getHeaderBalance()).toBe('$117.75');
  });

  test('the switch flips every sign', async () => {
    await renderPreview(samples.CARD_STATEMENT);

    await runAndSettle(() =>
      fireEvent(
        screen.getByRole('switch', {name: 'Flip signs'}),
        'valueChange',
        true,
      ),
    );

    expect(screen.getByLabelText('Payments, −$122.25')).toBeOnTheScreen();
  });

  test('agreeing balances are confirmed', async () => {
    await renderPreview(samples.CHECKING_STATEMENT);

    expect(screen.getByText(/The amounts agree/)).toBeOnTheScreen();
  });

  test('a disagreeing balance is reported with its line', async () => {
    await renderPreview(samples.CHECKING_STATEMENT.replace('-18.50', '-18.05'));

    expect(screen.getByText(/don’t agree .* on line 3\./)).toBeOnTheScreen();
  });

  test('another currency than the ledger’s is pointed out', async () => {
    await renderPreview(
      'Date,Description,Amount,Currency\n2027-03-15,Tea,-4.00,EUR',
    );

    expect(
      screen.getByText(/are in EUR, but the ledger is in USD/),
    ).toBeOnTheScreen();
  });
});

test('a thousand errors render as five rows and a button', async () => {
  await renderPreview(
    buildBankCsv('2027-03-15,Tea,-4.00', '2027-02-30,Tea,-4.00\n'.repeat(1000)),
  );

  expect(screen.getAllByText(/^Line \d/)).toHaveLength(5);
  expect(
    screen.getByRole('button', {name: 'Show all 1,000'}),
  ).toBeOnTheScreen();
});
