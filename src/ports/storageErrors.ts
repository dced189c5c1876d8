/** The device has no space for a write. A database transaction has been rolled back. */
export class StorageFullError extends Error {
  name = 'StorageFullError';
}

/** A write broke a schema constraint. */
export class ConstraintError extends Error {
  name = 'ConstraintError';
}

export type DatabaseProblem = 'corrupt' | 'newerVersion';

/** The database file cannot be used, and must be left as it is. */
export class UnusableDatabaseError extends Error {
  name = 'UnusableDatabaseError';
  readonly problem: DatabaseProblem;

  constructor(problem: DatabaseProblem, message: string) {
    super(message);
    this.problem = problem;
  }
}
