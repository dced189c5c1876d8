import {screen} from '@testing-library/react-native';
import {pressExportButton} from '../export/exportScreen';
import {getHeaderBalance, listRows} from '../support/ledgerScreen';
import {pressButton, pressByRole, renderLedger} from '../support/renderApp';
import {buildEntry} from '../support/testDevice';
import {chooseCsv, confirmImport, openImportFromFile} from './importScreen';

test('acceptance check 8: CSV round trip', async () => {
  const entries = [
    buildEntry({type: 'deposit', amountMinor: 5000, description: 'Invoice'}),
    buildEntry({amountMinor: 3025, description: 'Paint, brushes'}),
  ];
  const {context} = await renderLedger([
    {openingBalanceMinor: 10_000, entries},
  ]);
  const expectedRows = listRows();
  await pressButton('Export');
  await pressByRole('radio', 'CSV');
  await pressExportButton(/^Share/);
  const [{name, bytes}] = context.fileSharer.deliveries[0].files;

  await openImportFromFile();
  await chooseCsv(context, bytes, name);
  await confirmImport('Import 2 rows');

  expect(screen.getByRole('tab', {name: 'Ledger 2'})).toBeSelected();
  expect(listRows()).toEqual(expectedRows);
  expect(getHeaderBalance()).toBe('$119.75');
});
