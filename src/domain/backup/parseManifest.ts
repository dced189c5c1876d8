import {isNameTaken} from '../fileNames';
import {
  validateCurrency,
  validateFileName,
  validateLedger,
} from '../validation';
import {ArchiveError, InvalidBackupError} from './backupError';
import {
  CURRENT_VERSION,
  FORMAT_NAME,
  type Manifest,
  type ManifestFile,
} from './format';
import {assertValidRecord, registerId} from './recordAssertions';
import {headerSchema, manifestSchema, parseRecord} from './schemas';

function assertSupportedFormat(json: unknown): void {
  const header = headerSchema.safeParse(json).data;
  if (!header) {
    throw new ArchiveError(
      'foreign',
      `manifest must have format "${FORMAT_NAME}" and an integer version`,
    );
  }
  if (header.version > CURRENT_VERSION) {
    throw new ArchiveError(
      'newerVersion',
      `version must be at most ${CURRENT_VERSION}, received ${header.version}`,
    );
  }
}

function assertValidLedgers(file: ManifestFile, usedIds: Set<string>): void {
  const usedSlots = new Set<number>();
  for (const ledger of file.ledgers) {
    const location = {fileName: file.name, ledgerName: ledger.name};
    assertValidRecord(validateLedger(ledger)[0], location);
    registerId(usedIds, ledger.id, location);
    if (ledger.fileId !== file.id) {
      throw new InvalidBackupError({code: 'wrongParent'}, location);
    }
    if (usedSlots.has(ledger.slot)) {
      throw new InvalidBackupError({code: 'duplicateSlot'}, location);
    }
    usedSlots.add(ledger.slot);
  }
}

function assertValidFiles(files: readonly ManifestFile[]): void {
  const usedIds = new Set<string>();
  const usedNames: string[] = [];
  for (const file of files) {
    const location = {fileName: file.name};
    assertValidRecord(
      validateFileName(file.name) ?? validateCurrency(file.defaultCurrency),
      location,
    );
    registerId(usedIds, file.id, location);
    if (isNameTaken(file.name, usedNames)) {
      throw new InvalidBackupError({code: 'duplicateFileName'}, location);
    }
    usedNames.push(file.name);
    if (file.ledgers.length === 0) {
      throw new InvalidBackupError({code: 'noLedger'}, location);
    }
    assertValidLedgers(file, usedIds);
  }
}

/** Validates the manifest with its settings, files and ledgers. Throws a `BackupError`. */
export function parseManifest(json: unknown): Manifest {
  assertSupportedFormat(json);
  const manifest = parseRecord(manifestSchema, json);
  assertValidFiles(manifest.files);
  return manifest;
}
