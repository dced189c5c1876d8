import type {FileSortOrder, LedgerFile} from './model';

const nameCollator = new Intl.Collator(undefined, {numeric: true});

/** Orders by name with numbers in numeric order, or with the latest change first. */
export function compareFiles(
  first: LedgerFile,
  second: LedgerFile,
  order: FileSortOrder,
): number {
  if (order === 'modified' && first.updatedAt !== second.updatedAt) {
    return first.updatedAt > second.updatedAt ? -1 : 1;
  }
  return nameCollator.compare(first.name, second.name);
}
