/** Implements the used part of @dr.pogodin/react-native-fs on a temporary directory, which is reset for each test. */
import {mkdtempSync} from 'node:fs';
import fs from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {Platform} from 'react-native';

const rootDirectory = mkdtempSync(`${tmpdir()}/counterfoil-`);

export const CachesDirectoryPath = `${rootDirectory}/Caches`;
export const TemporaryDirectoryPath = `${rootDirectory}/tmp/`;
export const DocumentDirectoryPath = '/data/app.counterfoil/files';
export const LibraryDirectoryPath = '/container/Library';

export const {readFile, stat, rename: moveFile} = fs;
export const appendFile = jest.fn();
export const copyFile = jest.fn();
export const getFSInfo = jest.fn();
export const mkdir = jest.fn();
export const unlink = jest.fn();
export const writeFile = jest.fn();

export function exists(path) {
  return fs.access(path).then(
    () => true,
    () => false,
  );
}

export async function readDir(directory) {
  const names = await fs.readdir(directory);
  return Promise.all(
    names.map(async name => {
      const path = `${directory}/${name}`;
      const stats = await fs.stat(path);
      return {
        name,
        path,
        size: stats.size,
        isDirectory: () => stats.isDirectory(),
      };
    }),
  );
}

/** Makes the next call of `nativeFunction` fail as it does on a full disk. */
export function failWithFullDisk(nativeFunction) {
  getFSInfo.mockResolvedValue({freeSpace: 4096});
  nativeFunction.mockRejectedValueOnce(
    new Error(
      Platform.OS === 'ios'
        ? 'ENOENT: no such file or directory'
        : 'write failed: ENOSPC (No space left on device)',
    ),
  );
}

beforeEach(async () => {
  appendFile.mockImplementation(fs.appendFile);
  copyFile.mockImplementation(fs.copyFile);
  getFSInfo.mockResolvedValue({freeSpace: 8_000_000_000});
  mkdir.mockImplementation(path => fs.mkdir(path, {recursive: true}));
  unlink.mockImplementation(path => fs.rm(path, {recursive: true}));
  writeFile.mockImplementation(fs.writeFile);
  await mkdir(CachesDirectoryPath);
  await mkdir(TemporaryDirectoryPath);
});

afterEach(() => fs.rm(rootDirectory, {recursive: true}));
