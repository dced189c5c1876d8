import type {DateRange, IsoDate} from '../domain/dates';
import type {DayCashFlow} from '../domain/reports/cashFlow';
import type {CategoryTotal} from '../domain/reports/categories';

export interface ReportQueries {
  /** Returns the signed sum of the entries dated before `date`. */
  sumEntriesBefore(ledgerId: string, date: IsoDate): Promise<number>;
  /** One item for each day that has entries, oldest first. */
  listDayCashFlows(ledgerId: string, range: DateRange): Promise<DayCashFlow[]>;
  /** Largest first. Excludes transfers. */
  listCategoryTotals(
    ledgerId: string,
    range: DateRange,
  ): Promise<CategoryTotal[]>;
}
