import type {ImportQueries} from '../ports/importQueries';
import type {SqlDriver} from '../ports/sqlDriver';

export function createImportQueries(driver: SqlDriver): ImportQueries {
  return {driver};
}
