import type {IsoDateTime} from '../domain/model';
import {toLocalDate, type IsoDate} from '../domain/dates';
import type {Dependencies} from '../ports/dependencies';
import type {LedgerStorage} from '../ports/storage';

/** Translated names that services give to new records. */
interface DefaultNames {
  formatLedgerName(slot: number): string;
  /** `copyNumber` starts at 1. */
  formatCopyName(name: string, copyNumber: number): string;
}

/** The first argument of every service function. */
export interface ServiceContext extends Omit<Dependencies, 'database'> {
  storage: LedgerStorage;
  defaultNames: DefaultNames;
}

export function getTimestamp(context: ServiceContext): IsoDateTime {
  return context.getCurrentTime().toISOString();
}

export function getToday(context: ServiceContext): IsoDate {
  return toLocalDate(context.getCurrentTime());
}
