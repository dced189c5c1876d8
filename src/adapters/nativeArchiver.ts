import {getUncompressedSize, unzip, zip} from 'react-native-zip-archive';
import type {Archiver} from '../ports/archiver';
import {runFileWrite} from './nativeFileSystem';

export const nativeArchiver: Archiver = {
  createZip: (sourceDirectory, zipPath) =>
    runFileWrite(() => zip(sourceDirectory, zipPath)),

  getUnpackedSize: zipPath => getUncompressedSize(zipPath),

  extractZip: (zipPath, outputDirectory) =>
    runFileWrite(() => unzip(zipPath, outputDirectory)),
};
