import {fireEvent, screen} from '@testing-library/react-native';
import {seedFile} from '../../dev/samples/seedFile';
import {addEntry, getHeaderBalance} from '../support/ledgerScreen';
import {
  fillField,
  pressButton,
  pressByRole,
  renderApp,
  renderLedger,
  runAndSettle,
} from '../support/renderApp';
import {
  buildEntry,
  createSeededContext,
  createTestContext,
} from '../support/testDevice';

function listFileNames() {
  return screen
    .getAllByRole('button', {name: /Modified/})
    .map(card => card.props.accessibilityLabel.split(',')[0]);
}

async function renderFiles(ledgerSeeds = [{}]) {
  const seeded = await createSeededContext(ledgerSeeds);
  await renderApp(seeded.context);
  return seeded;
}

describe('file card', () => {
  test('shows the ledger count, the modification date and one total for each currency', async () => {
    await renderFiles([
      {openingBalanceMinor: 10_000, entries: [buildEntry({amountMinor: 2500})]},
      {currency: 'EUR', openingBalanceMinor: -500},
      {openingBalanceMinor: 100},
    ]);

    expect(
      screen.getByRole('button', {
        name: 'Studio, 3 ledgers, Modified today, USD $76.00, EUR −€5.00',
      }),
    ).toBeOnTheScreen();
  });

  test('shows a change after going back from the file', async () => {
    await renderLedger();
    await addEntry({type: 'Deposit', amount: '12', description: 'Invoice'});

    await pressButton('Back');

    expect(
      screen.getByRole('button', {name: /^Studio, .*USD \$12\.00$/}),
    ).toBeOnTheScreen();
  });

  test('opens its menu on a long press', async () => {
    await renderFiles();

    await runAndSettle(() =>
      fireEvent(screen.getByRole('button', {name: /^Studio, /}), 'longPress'),
    );

    expect(screen.getByRole('button', {name: 'Rename'})).toBeOnTheScreen();
  });
});

describe('sorting', () => {
  async function renderTwoFiles() {
    const context = await createTestContext();
    await seedFile(context, 'Archive', [{}]);
    context.clock.time = new Date('2027-03-19T12:00');
    await seedFile(context, 'Studio', [{}]);
    await renderApp(context);
    return context;
  }

  test('the latest change is first by default', async () => {
    await renderTwoFiles();

    expect(listFileNames()).toEqual(['Studio', 'Archive']);
  });

  test('sorting by name is remembered after a restart', async () => {
    const context = await renderTwoFiles();
    await pressButton('Sort by, Last modified');
    await pressByRole('radio', 'Name');

    screen.unmount();
    await renderApp(context);

    expect(listFileNames()).toEqual(['Archive', 'Studio']);
  });
});

describe('New file', () => {
  test.each([
    ['a blank name', '  ', 'Enter a name'],
    [
      'an existing name in another case',
      ' STUDIO ',
      'A file with this name already exists',
    ],
    ['a name of 61 characters', 'x'.repeat(61), 'Use 60 characters or fewer'],
  ])('rejects %s', async (_title, name, expectedMessage) => {
    await renderFiles();
    await pressButton('New file');

    await fillField('Name', name);
    await pressButton('Create');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('gives the first ledger the currency found by searching', async () => {
    await renderFiles();
    await pressButton('New file');
    await fillField('Name', 'Tokyo');
    await pressButton(/^Default currency/);
    await fillField('Search currencies', 'yen');
    await pressByRole('radio', 'JPY, Japanese Yen');

    await pressButton('Create');

    expect(getHeaderBalance()).toBe('¥0');
  });
});

describe('file menu', () => {
  test('Rename changes the name', async () => {
    await renderFiles();
    await pressButton('Options for Studio');
    await pressButton('Rename');

    await fillField('Name', 'Atelier');
    await pressButton('Save');

    expect(listFileNames()).toEqual(['Atelier']);
  });

  test('Duplicate adds a copy with the same total', async () => {
    await renderFiles([{entries: [buildEntry({amountMinor: 2500})]}]);
    await pressButton('Options for Studio');

    await pressButton('Duplicate');

    expect(
      await screen.findByRole('button', {name: /^Studio copy, .*−\$25\.00$/}),
    ).toBeOnTheScreen();
  });

  test('Delete states what would be lost', async () => {
    await renderFiles([{entries: [buildEntry(), buildEntry()]}]);
    await pressButton('Options for Studio');

    await pressButton('Delete');

    expect(screen.getByText(/1 ledger and 2 entries/)).toBeOnTheScreen();
  });

  test('cancelling Delete keeps the file', async () => {
    await renderFiles();
    await pressButton('Options for Studio');
    await pressButton('Delete');

    await pressButton('Cancel');

    expect(listFileNames()).toEqual(['Studio']);
  });
});

test('Save as copy stores the open file under the typed name', async () => {
  await renderLedger();
  await pressButton('File options');
  await pressButton('Save as copy');

  await fillField('Name', 'Year end');
  await pressButton('Save');
  await pressButton('Back');

  expect(listFileNames()).toEqual(['Studio', 'Year end']);
});
