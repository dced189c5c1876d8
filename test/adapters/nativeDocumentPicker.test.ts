import {mkdirSync, readdirSync, writeFileSync} from 'node:fs';
import {pathToFileURL} from 'node:url';
import {CachesDirectoryPath} from '@dr.pogodin/react-native-fs';
import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {nativeDocumentPicker} from '../../src/adapters/nativeDocumentPicker';
import {PLATFORMS, setPlatform} from './support/platforms';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('./support/fakeNativeFs'),
);
jest.mock('@react-native-documents/picker', () =>
  require('./support/fakeNativePicker'),
);

const MAX_SIZE_BYTES = 5;
const copyDirectory = `${CachesDirectoryPath}/copy 1`;

function selectDocument(content, metadata = {}) {
  pick.mockResolvedValue([
    {
      uri: 'content://documents/1',
      name: '../March.csv',
      size: content.length,
      ...metadata,
    },
  ]);
  keepLocalCopy.mockImplementation(async ({files: [{fileName}]}) => {
    const path = `${copyDirectory}/${fileName}`;
    mkdirSync(copyDirectory);
    writeFileSync(path, content);
    return [{status: 'success', localUri: pathToFileURL(path).href}];
  });
}

function failCopy(copyError) {
  keepLocalCopy.mockResolvedValue([{status: 'error', copyError}]);
}

function pickDocument(kind = 'csv') {
  return nativeDocumentPicker.pickDocument(kind, MAX_SIZE_BYTES);
}

describe.each(PLATFORMS)('on %s', platform => {
  beforeEach(() => setPlatform(platform));

  test('a document at the size limit is copied to a plain path with a fixed name', async () => {
    selectDocument('12345');

    expect(await pickDocument()).toMatchObject({
      status: 'picked',
      document: {
        name: '../March.csv',
        sizeBytes: 5,
        path: `${copyDirectory}/document.csv`,
      },
    });
  });

  test('a document without a name takes the name of its copy', async () => {
    selectDocument('123', {name: null});

    expect((await pickDocument('zip')).document.name).toBe('document.zip');
  });

  test("deleteCopy deletes the copy's directory", async () => {
    selectDocument('123');
    const {document} = await pickDocument();

    await document.deleteCopy();

    expect(readdirSync(CachesDirectoryPath)).toEqual([]);
  });

  test.each([
    ['123456', 6, 'tooLarge'],
    ['123456', null, 'tooLarge'],
    ['123', 0, 'picked'],
  ])(
    'content %j with reported size %j is %s',
    async (content, size, expectedStatus) => {
      selectDocument(content, {size});

      expect((await pickDocument()).status).toBe(expectedStatus);
    },
  );

  test('a document whose reported size exceeds the limit is not copied', async () => {
    selectDocument('123456');

    await pickDocument();

    expect(keepLocalCopy).not.toHaveBeenCalled();
  });

  test('a copy that exceeds the limit is deleted', async () => {
    selectDocument('123456', {size: null});

    await pickDocument();

    expect(readdirSync(CachesDirectoryPath)).toEqual([]);
  });

  test('a dismissed picker is cancelled', async () => {
    pick.mockRejectedValue({code: 'OPERATION_CANCELED'});

    expect(await pickDocument()).toEqual({status: 'cancelled'});
  });

  test('a failed copy rejects', async () => {
    selectDocument('123');
    failCopy('No input stream was found for the source file');

    await expect(pickDocument()).rejects.toThrow('No input stream was found');
  });
});

test('on ios a copy of zero bytes is empty', async () => {
  setPlatform('ios');
  selectDocument('');

  expect(await pickDocument()).toEqual({status: 'empty'});
});

test('on android the copy error for zero bytes is empty', async () => {
  setPlatform('android');
  selectDocument('');
  failCopy('No data was copied to the destination file');

  expect(await pickDocument()).toEqual({status: 'empty'});
});

test.each([
  ['ios', 'csv', 'public.delimited-values-text'],
  ['ios', 'zip', 'public.zip-archive'],
  ['android', 'csv', 'application/vnd.ms-excel'],
  ['android', 'zip', 'application/octet-stream'],
])('on %s the %s picker imports %s', async (platform, kind, expectedType) => {
  setPlatform(platform);
  selectDocument('123');

  await pickDocument(kind);

  expect(pick).toHaveBeenCalledWith({
    mode: 'import',
    type: expect.arrayContaining([expectedType]),
  });
});
