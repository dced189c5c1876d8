import {saveDocuments} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import type {Attachment, FileSaver, SaveOutcome} from '../ports/delivery';
import {convertPathToUrl} from './fileUrls';
import {isPickerCancellation} from './pickerErrors';

async function saveFile(file: Attachment): Promise<SaveOutcome> {
  try {
    const [result] = await saveDocuments({
      sourceUris: [convertPathToUrl(file.path)],
      fileName: file.name,
      mimeType: file.mimeType,
    });
    if (result.error) {
      throw new Error(`saveDocuments failed: ${result.error}`);
    }
    return 'saved';
  } catch (error) {
    if (isPickerCancellation(error)) {
      return 'cancelled';
    }
    throw error;
  }
}

/** Returns undefined on iOS, whose share sheet offers Save to Files. */
export function createNativeFileSaver(): FileSaver | undefined {
  return Platform.OS === 'android' ? {saveFile} : undefined;
}
