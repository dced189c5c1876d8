import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {createFakeFileSaver} from '../../dev/fakes/fakeDelivery';
import {StorageFullError} from '../../src/ports/storageErrors';
import {
  openFile,
  pressButton,
  pressByRole,
  renderApp,
  runAndSettle,
} from '../support/renderApp';
import {createSeededContext} from '../support/testDevice';
import {
  openExportSheet,
  pressExportButton,
  queryButton,
  WAIT_OPTIONS,
  waitForExport,
} from './exportScreen';
import {QUARTER_LEDGER} from './exportSupport';

describe('save dialog on Android', () => {
  let fileSaver;

  beforeEach(async () => {
    const {context} = await createSeededContext([QUARTER_LEDGER, {}]);
    fileSaver = createFakeFileSaver(context.fileSystem);
    await renderApp({...context, fileSaver});
    await openFile('Studio');
    await pressButton('Export');
  });

  test('receives a single file', async () => {
    await pressExportButton('Save to Files');

    expect(fileSaver.deliveries).toMatchObject([
      {files: [{name: 'Studio - Checking.pdf'}]},
    ]);
    expect(screen.getByText('Export saved')).toBeOnTheScreen();
  });

  test('is not offered for several files', async () => {
    await pressByRole('radio', 'CSV');
    await pressByRole('radio', 'All ledgers');

    expect(queryButton('Save to Files')).not.toBeOnTheScreen();
  });
});

describe('running export', () => {
  /** Resolves to a function that ends the render and waits for its file to be deleted. */
  async function cancelDuringRender({pdfRenderer, fileSystem}) {
    let resolveRender;
    jest
      .spyOn(pdfRenderer, 'renderPdf')
      .mockReturnValueOnce(new Promise(resolve => (resolveRender = resolve)));
    const deletePath = jest.spyOn(fileSystem, 'deletePath');
    await pressButton('E-mail');
    await screen.findByText(/^Creating the PDF/, {}, WAIT_OPTIONS);
    await pressButton('Cancel');
    return async () => {
      resolveRender();
      await waitFor(() => expect(deletePath).toHaveBeenCalled(), WAIT_OPTIONS);
    };
  }

  test('a double tap opens one composer', async () => {
    const {context} = await openExportSheet();
    const button = queryButton('E-mail');

    await runAndSettle(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await waitForExport();

    expect(context.mailComposer.deliveries).toHaveLength(1);
  });

  test('Cancel returns to the sheet while the PDF still renders', async () => {
    const {context} = await openExportSheet();

    await cancelDuringRender(context);

    expect(queryButton('E-mail')).toBeEnabled();
  });

  test('a cancelled PDF opens no composer when its render ends', async () => {
    const {context} = await openExportSheet();
    const finishRender = await cancelDuringRender(context);

    await finishRender();

    expect(context.mailComposer.deliveries).toEqual([]);
  });

  test('a sent e-mail closes the sheet', async () => {
    await openExportSheet();

    await pressExportButton('E-mail');

    expect(queryButton('E-mail')).not.toBeOnTheScreen();
  });
});

describe('failure', () => {
  async function failExport(error) {
    const {context} = await openExportSheet();
    jest.spyOn(context.pdfRenderer, 'renderPdf').mockRejectedValueOnce(error);
    await pressExportButton('E-mail');
    return context;
  }

  test.each([
    ["Couldn't export — free some space", new StorageFullError()],
    ["Couldn't export", new Error('PDF_CONVERSION_TIMEOUT')],
  ])('shows "%s"', async (expectedTitle, error) => {
    await failExport(error);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  test('"Try again" repeats the export to the same destination', async () => {
    const context = await failExport(new StorageFullError());

    await pressExportButton('Try again');

    expect(context.mailComposer.deliveries).toHaveLength(1);
  });

  test('after a failed e-mail, Share delivers the export', async () => {
    const {context} = await openExportSheet();
    context.mailComposer.outcome = 'failed';
    await pressExportButton('E-mail');

    await pressExportButton('Share');

    expect(context.fileSharer.deliveries[0].files[0].name).toBe(
      'Studio - Checking.pdf',
    );
  });
});
