import type {IsoDate} from '../domain/dates';
import type {CausePattern, DifferenceCause} from '../domain/reconcile';

export interface ReconcileQueries {
  /** Of the entries up to `endDate`, returns the newest match of the first pattern that has one. Precondition: `patterns` is not empty. */
  findCause(
    ledgerId: string,
    endDate: IsoDate,
    patterns: readonly CausePattern[],
  ): Promise<DifferenceCause | undefined>;
}
