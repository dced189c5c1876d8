import {getUncompressedSize, unzip, zip} from 'react-native-zip-archive';
import {nativeArchiver} from '../../src/adapters/nativeArchiver';
import {StorageFullError} from '../../src/ports/storageErrors';
import {failWithFullDisk} from './support/fakeNativeFs';
import {PLATFORMS, setPlatform} from './support/platforms';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('./support/fakeNativeFs'),
);
jest.mock('react-native-zip-archive', () => ({
  getUncompressedSize: jest.fn(),
  unzip: jest.fn(),
  zip: jest.fn(),
}));

describe.each(PLATFORMS)('on %s', platform => {
  beforeEach(() => setPlatform(platform));

  test('createZip passes plain paths', async () => {
    await nativeArchiver.createZip('/cache/a b', '/cache/100%.zip');

    expect(zip).toHaveBeenLastCalledWith('/cache/a b', '/cache/100%.zip');
  });

  test('extractZip passes plain paths', async () => {
    await nativeArchiver.extractZip('/cache/100%.zip', '/cache/a b');

    expect(unzip).toHaveBeenLastCalledWith('/cache/100%.zip', '/cache/a b');
  });

  test('extractZip rejects an entry outside the output directory', async () => {
    unzip.mockRejectedValueOnce({code: 'ERR_UNSAFE_PATH'});

    await expect(
      nativeArchiver.extractZip('/a.zip', '/output'),
    ).rejects.toEqual({code: 'ERR_UNSAFE_PATH'});
  });

  test('getUnpackedSize returns the size in the headers', async () => {
    getUncompressedSize.mockResolvedValueOnce(3_000_000_000);

    expect(await nativeArchiver.getUnpackedSize('/a.zip')).toBe(3_000_000_000);
  });

  test('getUnpackedSize rejects a corrupt archive', async () => {
    getUncompressedSize.mockRejectedValueOnce({code: 'ERR_CORRUPT_ARCHIVE'});

    await expect(nativeArchiver.getUnpackedSize('/a.zip')).rejects.toEqual({
      code: 'ERR_CORRUPT_ARCHIVE',
    });
  });

  test.each([
    ['createZip', zip],
    ['extractZip', unzip],
  ])('%s reports a full disk', async (methodName, nativeFunction) => {
    failWithFullDisk(nativeFunction);

    await expect(
      nativeArchiver[methodName]('/source', '/destination'),
    ).rejects.toThrow(StorageFullError);
  });
});
