import type {ReconcileQueries} from '../ports/reconcileQueries';
import type {SqlDriver} from '../ports/sqlDriver';

export function createReconcileQueries(driver: SqlDriver): ReconcileQueries {
  return {driver};
}
