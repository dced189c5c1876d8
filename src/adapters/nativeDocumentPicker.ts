import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import type {DocumentPicker, PickResult} from '../ports/documentPicker';
import {convertUrlToPath} from './fileUrls';
import {getFileSize, nativeFileSystem} from './nativeFileSystem';
import {isPickerCancellation} from './pickerErrors';

const IOS_TYPES = {
  csv: ['public.delimited-values-text', 'public.plain-text'],
  zip: ['public.zip-archive'],
};

/** Android's document providers report inconsistent MIME types for the same file. */
const ANDROID_TYPES = {
  csv: [
    'text/*',
    'application/csv',
    'application/vnd.ms-excel',
    'application/octet-stream',
  ],
  zip: [
    'application/zip',
    'application/x-zip-compressed',
    'application/octet-stream',
  ],
};

const ANDROID_EMPTY_FILE_ERROR = 'No data was copied';

async function copyDocument(
  source: {uri: string; name: string | null},
  copyName: string,
  maxSizeBytes: number,
): Promise<PickResult> {
  const [copy] = await keepLocalCopy({
    files: [{uri: source.uri, fileName: copyName}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    if (copy.copyError.includes(ANDROID_EMPTY_FILE_ERROR)) {
      return {status: 'empty'};
    }
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }

  const path = convertUrlToPath(copy.localUri);
  // keepLocalCopy creates a directory for each call.
  const copyDirectory = path.slice(0, path.lastIndexOf('/'));
  const deleteCopy = () => nativeFileSystem.deletePath(copyDirectory);

  const sizeBytes = await getFileSize(path);
  if (sizeBytes === 0 || sizeBytes > maxSizeBytes) {
    await deleteCopy();
    return {status: sizeBytes === 0 ? 'empty' : 'tooLarge'};
  }
  return {
    status: 'picked',
    document: {name: source.name ?? copyName, sizeBytes, path, deleteCopy},
  };
}

export const nativeDocumentPicker: DocumentPicker = {
  async pickDocument(kind, maxSizeBytes) {
    const types = Platform.OS === 'ios' ? IOS_TYPES : ANDROID_TYPES;
    try {
      // In 'open' mode, keepLocalCopy on iOS would move the user's original file.
      const [source] = await pick({mode: 'import', type: types[kind]});
      // A provider may omit `size`, so the copy is measured as well.
      if ((source.size ?? 0) > maxSizeBytes) {
        return {status: 'tooLarge'};
      }
      return await copyDocument(source, `document.${kind}`, maxSizeBytes);
    } catch (error) {
      if (isPickerCancellation(error)) {
        return {status: 'cancelled'};
      }
      throw error;
    }
  },
};
