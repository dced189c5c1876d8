import type {ReportQueries} from '../ports/reportQueries';
import type {SqlDriver} from '../ports/sqlDriver';

export function createReportQueries(driver: SqlDriver): ReportQueries {
  return {driver};
}
