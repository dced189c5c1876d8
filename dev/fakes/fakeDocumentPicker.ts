import type {DocumentPicker} from '../../src/ports/documentPicker';
import type {MemoryFileSystem} from './memoryFileSystem';

export interface ChosenFile {
  name: string;
  bytes: Uint8Array;
}

/** `chooseFile` acts as the user, and resolves to undefined to cancel. */
export function createFakeDocumentPicker(
  fileSystem: MemoryFileSystem,
  chooseFile: () => Promise<ChosenFile | undefined>,
): DocumentPicker {
  let pickCount = 0;
  return {
    async pickDocument(_kind, maxSizeBytes) {
      const file = await chooseFile();
      if (!file) {
        return {status: 'cancelled'};
      }
      const sizeBytes = file.bytes.length;
      if (sizeBytes === 0 || sizeBytes > maxSizeBytes) {
        return {status: sizeBytes === 0 ? 'empty' : 'tooLarge'};
      }
      pickCount += 1;
      const directory = `${fileSystem.cacheDirectory}/picked-${pickCount}`;
      const path = `${directory}/document`;
      await fileSystem.createDirectory(directory);
      await fileSystem.writeBytes(path, file.bytes);
      return {
        status: 'picked',
        document: {
          name: file.name,
          sizeBytes,
          path,
          deleteCopy: () => fileSystem.deletePath(directory),
        },
      };
    },
  };
}
