import {readSettings, updateSettings} from '../../src/services/settings';
import {createTestContext} from '../support/testDevice';

test('the first settings follow the device', async () => {
  const context = await createTestContext({
    locale: {
      regionCode: 'DE',
      currencyCode: 'EUR',
      decimalSeparator: ',',
      groupingSeparator: '.',
    },
  });

  expect(await readSettings(context)).toEqual({
    defaultCurrency: 'EUR',
    dateFormat: 'D MMM YYYY',
    theme: 'system',
    sortFilesBy: 'modified',
    exportFormat: 'pdf',
  });
});

test('updateSettings keeps the other settings', async () => {
  const context = await createTestContext();

  await updateSettings(context, {theme: 'dark'});
  await updateSettings(context, {sortFilesBy: 'name'});

  expect(await readSettings(context)).toMatchObject({
    theme: 'dark',
    sortFilesBy: 'name',
  });
});
