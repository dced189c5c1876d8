/** Why an archive is refused before its records are read. */
export type ArchiveProblem =
  'empty' | 'unreadable' | 'foreign' | 'newerVersion' | 'tooLarge';

export class ArchiveError extends Error {
  name = 'ArchiveError';
  readonly problem: ArchiveProblem;

  constructor(problem: ArchiveProblem, message: string) {
    super(message);
    this.problem = problem;
  }
}

/** Identifies a record as far as it is known. */
export interface RecordLocation {
  fileName?: string;
  ledgerName?: string;
  /** 1-based, as in the ledger grid. */
  rowNumber?: number;
}

/** A rule of the format or of the ledger that a backup breaks. */
export type BackupDefect =
  | {code: 'invalidField'; field: string}
  | {
      code:
        | 'malformedJson'
        | 'oversizedMember'
        | 'countMismatch'
        | 'duplicateId'
        | 'idInUse'
        | 'duplicateFileName'
        | 'duplicateSlot'
        | 'noLedger'
        | 'wrongParent'
        | 'wrongOrder'
        | 'beforeOpeningDate'
        | 'ledgerTotalLimit'
        | 'transferMismatch';
      field?: undefined;
    };

export class InvalidBackupError extends Error {
  name = 'InvalidBackupError';
  readonly defect: BackupDefect;
  readonly location: RecordLocation;

  constructor(defect: BackupDefect, location: RecordLocation = {}) {
    super(
      `Invalid backup: code ${defect.code}, field ${defect.field ?? 'none'}, rowNumber ${location.rowNumber ?? 'none'}`,
    );
    this.defect = defect;
    this.location = location;
  }
}

export type BackupError = ArchiveError | InvalidBackupError;

export function isBackupError(error: unknown): error is BackupError {
  return error instanceof ArchiveError || error instanceof InvalidBackupError;
}
