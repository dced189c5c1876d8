import * as nativeFs from '@dr.pogodin/react-native-fs';
import {nativeFileSystem as fileSystem} from '../../src/adapters/nativeFileSystem';
import {StorageFullError} from '../../src/ports/storageErrors';
import {failWithFullDisk} from './support/fakeNativeFs';
import {PLATFORMS, setPlatform} from './support/platforms';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('./support/fakeNativeFs'),
);

const {cacheDirectory} = fileSystem;
const filePath = `${cacheDirectory}/100% paid.csv`;

test('writeText writes UTF-8 and keeps a byte order mark', async () => {
  await fileSystem.writeText(filePath, '\uFEFF₹');

  expect(await nativeFs.readFile(filePath, 'hex')).toBe('efbbbfe282b9');
});

test('appendText adds to the end of the file', async () => {
  await fileSystem.writeText(filePath, 'a');
  await fileSystem.appendText(filePath, 'é');

  expect(await nativeFs.readFile(filePath, 'utf8')).toBe('aé');
});

test('readBytes preserves bytes that are not valid UTF-8', async () => {
  await nativeFs.writeFile(filePath, 'fffea300', 'hex');

  expect([...(await fileSystem.readBytes(filePath))]).toEqual([
    0xff, 0xfe, 0xa3, 0x00,
  ]);
});

test('copyFile writes the source to the destination', async () => {
  await fileSystem.writeText(`${cacheDirectory}/source`, 'abc');
  await fileSystem.copyFile(`${cacheDirectory}/source`, filePath);

  expect(await nativeFs.readFile(filePath, 'utf8')).toBe('abc');
});

test('listDirectory describes files and directories', async () => {
  await fileSystem.writeText(filePath, 'abc');
  await fileSystem.createDirectory(`${cacheDirectory}/exports`);

  expect(await fileSystem.listDirectory(cacheDirectory)).toMatchObject([
    {name: '100% paid.csv', path: filePath, isDirectory: false, sizeBytes: 3},
    {name: 'exports', isDirectory: true},
  ]);
});

test('deletePath succeeds for a missing path', async () => {
  await expect(fileSystem.deletePath(filePath)).resolves.toBeUndefined();
});

test('deletePath rejects when the file remains', async () => {
  await fileSystem.writeText(filePath, 'abc');
  nativeFs.unlink.mockRejectedValueOnce(new Error('Permission denied'));

  await expect(fileSystem.deletePath(filePath)).rejects.toThrow(
    'Permission denied',
  );
});

test('a failed write keeps its error when the disk has space', async () => {
  await expect(
    fileSystem.writeText(`${cacheDirectory}/missing/a.csv`, 'abc'),
  ).rejects.toMatchObject({code: 'ENOENT'});
});

describe.each(PLATFORMS)('on %s', platform => {
  test.each([
    ['writeText', 'writeFile'],
    ['appendText', 'appendFile'],
    ['copyFile', 'copyFile'],
    ['createDirectory', 'mkdir'],
  ])('%s reports a full disk', async (methodName, nativeFunctionName) => {
    setPlatform(platform);
    failWithFullDisk(nativeFs[nativeFunctionName]);

    await expect(fileSystem[methodName](filePath, 'abc')).rejects.toThrow(
      StorageFullError,
    );
  });
});
