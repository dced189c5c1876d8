import {MAX_LENGTH} from './model';
import {countCodePoints, foldCase, truncateText} from './text';

export function isNameTaken(
  name: string,
  existingNames: readonly string[],
): boolean {
  const nameKey = foldCase(name);
  return existingNames.some(existingName => foldCase(existingName) === nameKey);
}

/** Returns the first unused of "Name copy", "Name copy 2" and so on, with `name` shortened to fit. */
export function findCopyName(
  name: string,
  existingNames: readonly string[],
  formatCopyName: (name: string, copyNumber: number) => string,
): string {
  for (let copyNumber = 1; ; copyNumber += 1) {
    const availableLength =
      MAX_LENGTH.fileName - countCodePoints(formatCopyName('', copyNumber));
    const copyName = formatCopyName(
      truncateText(name, availableLength).trimEnd(),
      copyNumber,
    );
    if (!isNameTaken(copyName, existingNames)) {
      return copyName;
    }
  }
}
