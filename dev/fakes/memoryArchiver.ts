import {unzipSync, zipSync, type Zippable} from 'fflate';
import type {Archiver} from '../../src/ports/archiver';
import type {MemoryFileSystem} from './memoryFileSystem';

/** Writes and reads real zip files in a `MemoryFileSystem`. */
export function createMemoryArchiver(fileSystem: MemoryFileSystem): Archiver {
  async function readDirectoryTree(directory: string): Promise<Zippable> {
    const tree: Zippable = {};
    for (const {name, path, isDirectory} of await fileSystem.listDirectory(
      directory,
    )) {
      tree[name] = isDirectory
        ? await readDirectoryTree(path)
        : await fileSystem.readBytes(path);
    }
    return tree;
  }

  return {
    async createZip(sourceDirectory, zipPath) {
      await fileSystem.writeBytes(
        zipPath,
        zipSync(await readDirectoryTree(sourceDirectory)),
      );
    },

    async getUnpackedSize(zipPath) {
      let sizeBytes = 0;
      unzipSync(await fileSystem.readBytes(zipPath), {
        filter({originalSize}) {
          sizeBytes += originalSize;
          return false;
        },
      });
      return sizeBytes;
    },

    async extractZip(zipPath, outputDirectory) {
      await fileSystem.createDirectory(outputDirectory);
      for (const [name, bytes] of Object.entries(
        unzipSync(await fileSystem.readBytes(zipPath)),
      )) {
        const path = `${outputDirectory}/${name}`;
        await fileSystem.createDirectory(path.slice(0, path.lastIndexOf('/')));
        if (!name.endsWith('/')) {
          await fileSystem.writeBytes(path, bytes);
        }
      }
    },
  };
}
