import {findCopyName, isNameTaken} from '../fileNames';
import type {LedgerFile} from '../model';
import type {Manifest, ManifestFile} from './format';

export interface PlannedFile {
  file: ManifestFile;
  /** Present when the file's name or id exists, so that it is added as a copy with new ids. */
  copyName?: string;
}

export interface RestorePlan {
  plannedFiles: PlannedFile[];
  includesSettings: boolean;
}

/** Decides how the contents of a backup are added to `existingFiles` without replacing anything. */
export function planRestore(
  {files}: Manifest,
  existingFiles: readonly LedgerFile[],
  formatCopyName: (name: string, copyNumber: number) => string,
): RestorePlan {
  const existingIds = new Set(existingFiles.map(file => file.id));
  const existingNames = existingFiles.map(file => file.name);
  // A copy must not take the name of a later file in the backup.
  const reservedNames = [...existingNames, ...files.map(file => file.name)];

  const plannedFiles = files.map(file => {
    if (!existingIds.has(file.id) && !isNameTaken(file.name, existingNames)) {
      return {file};
    }
    const copyName = findCopyName(file.name, reservedNames, formatCopyName);
    reservedNames.push(copyName);
    return {file, copyName};
  });
  return {plannedFiles, includesSettings: existingFiles.length === 0};
}
