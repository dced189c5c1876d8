import type {FileSystem} from '../../src/ports/fileSystem';

export interface MemoryFileSystem extends FileSystem {
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** The paths of all files below `cacheDirectory`. */
  listCachedFiles(): string[];
}

const CACHE_DIRECTORY = '/cache';

function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

function countBytes(chunks: readonly Uint8Array[]): number {
  return chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0);
}

/** Like the phone's, it rejects reads of missing files and writes into missing directories. */
export function createMemoryFileSystem(): MemoryFileSystem {
  const chunksByPath = new Map<string, Uint8Array[]>();
  const directories = new Set([CACHE_DIRECTORY]);
  const encoder = new TextEncoder();

  function assertDirectoryExists(path: string) {
    if (!directories.has(path)) {
      throw new Error(`ENOENT: no directory at "${path}"`);
    }
  }

  function getChunks(path: string): Uint8Array[] {
    const chunks = chunksByPath.get(path);
    if (!chunks) {
      throw new Error(`ENOENT: no file at "${path}"`);
    }
    return chunks;
  }

  function setChunks(path: string, chunks: Uint8Array[]) {
    assertDirectoryExists(getParentPath(path));
    chunksByPath.set(path, chunks);
  }

  const listAllPaths = () => [...directories, ...chunksByPath.keys()];

  return {
    cacheDirectory: CACHE_DIRECTORY,

    async createDirectory(path) {
      for (
        let directory = path;
        directory !== '';
        directory = getParentPath(directory)
      ) {
        directories.add(directory);
      }
    },

    async listDirectory(directory) {
      assertDirectoryExists(directory);
      return listAllPaths()
        .filter(path => getParentPath(path) === directory)
        .map(path => ({
          path,
          name: path.slice(directory.length + 1),
          isDirectory: directories.has(path),
          sizeBytes: countBytes(chunksByPath.get(path) ?? []),
        }));
    },

    writeBytes: async (path, bytes) => setChunks(path, [bytes]),

    writeText: async (path, text) => setChunks(path, [encoder.encode(text)]),

    appendText: async (path, text) =>
      setChunks(path, [
        ...(chunksByPath.get(path) ?? []),
        encoder.encode(text),
      ]),

    async readBytes(path) {
      const chunks = getChunks(path);
      const bytes = new Uint8Array(countBytes(chunks));
      let offset = 0;
      for (const chunk of chunks) {
        bytes.set(chunk, offset);
        offset += chunk.length;
      }
      return bytes;
    },

    copyFile: async (sourcePath, destinationPath) =>
      setChunks(destinationPath, getChunks(sourcePath)),

    async deletePath(deletedPath) {
      for (const path of listAllPaths()) {
        if (path === deletedPath || path.startsWith(`${deletedPath}/`)) {
          directories.delete(path);
          chunksByPath.delete(path);
        }
      }
    },

    listCachedFiles: () =>
      [...chunksByPath.keys()].filter(path =>
        path.startsWith(`${CACHE_DIRECTORY}/`),
      ),
  };
}
