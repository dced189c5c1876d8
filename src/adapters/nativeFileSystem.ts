import * as fs from '@dr.pogodin/react-native-fs';
import {fromBase64} from '@exodus/bytes/base64.js';
import {Platform} from 'react-native';
import type {FileSystem} from '../ports/fileSystem';
import {StorageFullError} from '../ports/storageErrors';

/** A write that fails with less free space than this is attributed to a full disk. */
const MIN_FREE_BYTES = 10 * 1024 * 1024;

/** Checks the free space instead of the error code, because iOS reports a full disk as ENOENT. */
export async function runFileWrite(
  write: () => Promise<unknown>,
): Promise<void> {
  try {
    await write();
  } catch (error) {
    const {freeSpace} = await fs.getFSInfo();
    if (freeSpace < MIN_FREE_BYTES) {
      throw new StorageFullError(
        `File write failed with ${freeSpace} bytes free: ${String(error)}`,
      );
    }
    throw error;
  }
}

export const nativeFileSystem: FileSystem = {
  cacheDirectory: fs.CachesDirectoryPath,

  createDirectory: path => runFileWrite(() => fs.mkdir(path)),

  async listDirectory(path) {
    const items = await fs.readDir(path);
    return items.map(item => ({
      name: item.name,
      path: item.path,
      isDirectory: item.isDirectory(),
      sizeBytes: item.size,
    }));
  },

  writeText: (path, text) =>
    runFileWrite(() => fs.writeFile(path, text, 'utf8')),

  appendText: (path, text) =>
    runFileWrite(() => fs.appendFile(path, text, 'utf8')),

  readBytes: async path => fromBase64(await fs.readFile(path, 'base64')),

  copyFile: (sourcePath, destinationPath) =>
    runFileWrite(() => fs.copyFile(sourcePath, destinationPath)),

  async deletePath(path) {
    try {
      await fs.unlink(path);
    } catch (error) {
      // unlink rejects for a missing path, with a different code on each platform.
      if (await fs.exists(path)) {
        throw error;
      }
    }
  },
};

export async function getFileSize(path: string): Promise<number> {
  const {size} = await fs.stat(path);
  return size;
}

export function moveFile(
  sourcePath: string,
  destinationPath: string,
): Promise<void> {
  return fs.moveFile(sourcePath, destinationPath);
}

export function getTemporaryDirectory(): string {
  // The iOS path has a trailing slash.
  return fs.TemporaryDirectoryPath.replace(/\/$/, '');
}

/** Returns the app's private, persistent directory: Application Support on iOS, `filesDir` on Android. */
export function getDataDirectory(): string {
  return Platform.OS === 'ios'
    ? `${fs.LibraryDirectoryPath}/Application Support`
    : fs.DocumentDirectoryPath;
}
