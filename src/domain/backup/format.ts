/** The layout of a backup archive, which docs/backup.md describes. A member is one file in the zip. */
import type {IsoDateTime, Ledger, LedgerFile, Settings} from '../model';

export const FORMAT_NAME = 'counterfoil-backup';
export const CURRENT_VERSION = 2;
export type FormatVersion = 1 | typeof CURRENT_VERSION;

export const MANIFEST_NAME = 'manifest.json';
export const CHUNK_NAME_PREFIX = 'entries-';

const BYTES_PER_MEGABYTE = 1_000_000;
export const MAX_BACKUP_MEGABYTES = 500;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * BYTES_PER_MEGABYTE;

/** Bounds the memory that parsing one member takes. A typical chunk has 0.2 MB. */
export const MAX_MEMBER_BYTES = 16 * BYTES_PER_MEGABYTE;

export interface ManifestLedger extends Ledger {
  entryCount: number;
}

export interface ManifestFile extends LedgerFile {
  ledgers: ManifestLedger[];
}

export interface Manifest {
  format: typeof FORMAT_NAME;
  version: FormatVersion;
  appVersion: string;
  createdAt: IsoDateTime;
  /** An earlier version lacks the settings that were added after it. */
  settings: Partial<Settings>;
  files: ManifestFile[];
}

/** Both indexes start at 0; the numbers in the name start at 1. */
export function getChunkName(
  fileIndex: number,
  slot: number,
  chunkIndex: number,
): string {
  return `${CHUNK_NAME_PREFIX}${fileIndex + 1}-${slot}-${chunkIndex + 1}.json`;
}

export function countEntries(files: readonly ManifestFile[]): number {
  return files
    .flatMap(file => file.ledgers)
    .reduce((entryCount, ledger) => entryCount + ledger.entryCount, 0);
}
