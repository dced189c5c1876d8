import type {ImportQueries} from './importQueries';
import type {LedgerRepository} from './ledgerRepository';
import type {ReconcileQueries} from './reconcileQueries';
import type {ReportQueries} from './reportQueries';
import type {SearchQueries} from './searchQueries';
import type {SuggestionQueries} from './suggestionQueries';

/** Valid only until the operation that received it settles. */
export interface StorageSession {
  repository: LedgerRepository;
  searchQueries: SearchQueries;
  suggestionQueries: SuggestionQueries;
  importQueries: ImportQueries;
  reconcileQueries: ReconcileQueries;
  reportQueries: ReportQueries;
}

/**
 * Runs one operation at a time, in call order. The lock is not reentrant: an
 * operation that awaits another call to the storage never finishes.
 */
export interface LedgerStorage<Session = StorageSession> {
  /** Everything that `operation` reads comes from one state. */
  runRead<Result>(
    operation: (session: Session) => Promise<Result>,
  ): Promise<Result>;
  /** Commits when `operation` resolves, and rolls back when it or the commit fails. */
  runInTransaction<Result>(
    operation: (session: Session) => Promise<Result>,
  ): Promise<Result>;
  /** Calls `listener` after each commit. Returns a function that unsubscribes. */
  subscribeToCommits(listener: () => void): () => void;
}

export interface Database {
  /** Location of the SQLite file, so that the user can share one that cannot be opened. */
  filePath: string;
  /** Opens and migrates the database. May be called again after it rejects. */
  openStorage(): Promise<LedgerStorage>;
}
