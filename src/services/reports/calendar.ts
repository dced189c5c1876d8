import {getMonthRange, type IsoMonth} from '../../domain/dates';
import type {DayCashFlow} from '../../domain/reports/cashFlow';
import type {ServiceContext} from '../serviceContext';

/** Lists the days of `month` that have entries. */
export function readCalendarDays(
  context: ServiceContext,
  {ledgerId, month}: {ledgerId: string; month: IsoMonth},
): Promise<DayCashFlow[]> {
  return context.storage.runRead(({reportQueries}) =>
    reportQueries.listDayCashFlows(ledgerId, getMonthRange(month)),
  );
}
