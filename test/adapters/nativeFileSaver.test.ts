import {saveDocuments} from '@react-native-documents/picker';
import {createNativeFileSaver} from '../../src/adapters/nativeFileSaver';
import {buildAttachment} from './support/attachments';
import {setPlatform} from './support/platforms';

jest.mock('@react-native-documents/picker', () =>
  require('./support/fakeNativePicker'),
);

function saveFile() {
  return createNativeFileSaver().saveFile(buildAttachment('100% paid.csv'));
}

test('ios has no save dialog', () => {
  setPlatform('ios');

  expect(createNativeFileSaver()).toBeUndefined();
});

describe('on android', () => {
  beforeEach(() => {
    setPlatform('android');
    saveDocuments.mockResolvedValue([
      {uri: 'content://documents/1', error: null},
    ]);
  });

  test("saveFile passes the file's URL, name and MIME type", async () => {
    await saveFile();

    expect(saveDocuments).toHaveBeenCalledWith({
      sourceUris: ['file:///cache/exports/100%25%20paid.csv'],
      fileName: '100% paid.csv',
      mimeType: 'text/csv',
    });
  });

  test('a written copy is saved', async () => {
    expect(await saveFile()).toBe('saved');
  });

  test('a dismissed dialog is cancelled', async () => {
    saveDocuments.mockRejectedValue({code: 'OPERATION_CANCELED'});

    expect(await saveFile()).toBe('cancelled');
  });

  test('an error inside a resolved result rejects', async () => {
    saveDocuments.mockResolvedValue([
      {error: 'No output stream found for destination file'},
    ]);

    await expect(saveFile()).rejects.toThrow('No output stream found');
  });

  test('another error code rejects', async () => {
    saveDocuments.mockRejectedValue({code: 'UNABLE_TO_OPEN_FILE_TYPE'});

    await expect(saveFile()).rejects.toEqual({
      code: 'UNABLE_TO_OPEN_FILE_TYPE',
    });
  });
});
