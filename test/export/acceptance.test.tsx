import {screen} from '@testing-library/react-native';
import {addEntry, getRow, listBalances} from '../support/ledgerScreen';
import {
  fillField,
  pressButton,
  pressByRole,
  pressElement,
  renderApp,
  renderLedger,
} from '../support/renderApp';
import {buildEntry, createTestDevice} from '../support/testDevice';
import {openExportSheet, pressExportButton} from './exportScreen';
import {decodeFile, listCsvRecords} from './exportSupport';

async function shareCsv(device) {
  await pressButton('Export');
  await pressByRole('radio', 'CSV');
  await pressExportButton('Share / Save to Files');
  return decodeFile(device.fileSharer.deliveries[0].files[0]);
}

describe('acceptance check 6: Offline', () => {
  const {fetch, WebSocket, XMLHttpRequest} = globalThis;
  const failNetworkCall = jest.fn(() => {
    throw new TypeError('Network request failed');
  });

  beforeEach(() => {
    Object.assign(globalThis, {
      fetch: failNetworkCall,
      WebSocket: failNetworkCall,
      XMLHttpRequest: failNetworkCall,
    });
  });

  afterEach(() => {
    Object.assign(globalThis, {fetch, WebSocket, XMLHttpRequest});
  });

  test('creating, editing and exporting an entry succeed without a network call', async () => {
    const device = await createTestDevice();
    await renderApp(device);

    await pressButton('New file');
    await fillField('Name', 'Home');
    await pressButton('Create');
    await addEntry({type: 'Deposit', amount: '50.00', description: 'Invoice'});
    await pressElement(getRow(1));
    await fillField('Amount', '40.00');
    await pressButton('Save');
    await pressButton('Export');
    await pressExportButton('E-mail');
    const csvText = await shareCsv(device);

    expect(decodeFile(device.mailComposer.deliveries[0].files[0])).toContain(
      '$40.00',
    );
    expect(listCsvRecords(csvText)).toEqual([
      '2027-03-18,,Invoice,,deposit,,40.00,false,40.00',
    ]);
    expect(failNetworkCall).not.toHaveBeenCalled();
  });
});

describe('acceptance check 7: CSV export', () => {
  const LEDGER = {
    openingBalanceMinor: 10_000,
    entries: [
      buildEntry({type: 'deposit', amountMinor: 5000, description: 'Invoice'}),
      buildEntry({amountMinor: 3025, description: 'Paint, brushes'}),
    ],
  };

  test('the header matches the rule', async () => {
    const {context} = await renderLedger([LEDGER]);

    const [header] = (await shareCsv(context)).split('\r\n');

    expect(header).toBe(
      '\ufeffDate,Reference,Description,Category,Type,Payment,Deposit,Cleared,Balance',
    );
  });

  test('the description "Paint, brushes" is quoted', async () => {
    const {context} = await renderLedger([LEDGER]);

    const records = listCsvRecords(await shareCsv(context));

    expect(records[1]).toBe(
      '2027-03-18,,"Paint, brushes",,payment,30.25,,false,119.75',
    );
  });

  test('the Balance column matches the screen', async () => {
    const {context} = await renderLedger([LEDGER]);

    const records = listCsvRecords(await shareCsv(context));

    expect(records.map(record => record.split(',').at(-1))).toEqual([
      '150.00',
      '119.75',
    ]);
    expect(listBalances()).toEqual(['$150.00', '$119.75']);
  });
});

describe('acceptance check 9: PDF e-mail', () => {
  test('the composer opens with the PDF attached and the subject filled in', async () => {
    const {context} = await openExportSheet();

    await pressByRole('radio', 'PDF');
    await pressExportButton('E-mail');

    expect(context.mailComposer.deliveries).toMatchObject([
      {
        subject: 'Studio – Checking ledger',
        files: [{name: 'Studio - Checking.pdf', mimeType: 'application/pdf'}],
      },
    ]);
  });

  test('without a mail account, the message appears and Share is offered', async () => {
    const {context} = await openExportSheet();
    context.mailComposer.outcome = 'unavailable';

    await pressExportButton('E-mail');

    expect(
      screen.getByText("Mail isn't set up on this device"),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Share'})).toBeEnabled();
  });

  test('without a mail account, the share sheet opens with the same files', async () => {
    const {context} = await openExportSheet();
    context.mailComposer.outcome = 'unavailable';

    await pressExportButton('E-mail');

    expect(context.fileSharer.deliveries[0].files).toEqual(
      context.mailComposer.deliveries[0].files,
    );
  });

  test.each([
    ['sent', 'E-mail sent'],
    ['saved', 'E-mail saved as a draft'],
    ['opened', 'Opened in your mail app'],
    ['failed', "Couldn't send the e-mail"],
  ])('the outcome "%s" shows "%s"', async (outcome, expectedMessage) => {
    const {context} = await openExportSheet();
    context.mailComposer.outcome = outcome;

    await pressExportButton('E-mail');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('the outcome "cancelled" returns to the sheet', async () => {
    const {context} = await openExportSheet();
    context.mailComposer.outcome = 'cancelled';

    await pressExportButton('E-mail');

    expect(screen.getByRole('button', {name: 'E-mail'})).toBeEnabled();
  });

  test.each(['saved', 'cancelled', 'opened', 'unavailable', 'failed'])(
    'the outcome "%s" is never called sent',
    async outcome => {
      const {context} = await openExportSheet();
      context.mailComposer.outcome = outcome;

      await pressExportButton('E-mail');

      expect(screen.queryByText(/\bsent\b/i)).toBeNull();
    },
  );
});
