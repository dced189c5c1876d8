import {COLUMN_ROLES, type ColumnMapping, type ColumnRole} from './importModel';

/** A file has either one amount column, or a debit and a credit column. */
const REPLACED_ROLES: Partial<Record<ColumnRole, ColumnRole[]>> = {
  amount: ['debit', 'credit'],
  debit: ['amount'],
  credit: ['amount'],
};

export function findColumnRole(
  columns: ColumnMapping,
  columnIndex: number,
): ColumnRole | undefined {
  return COLUMN_ROLES.find(role => columns[role] === columnIndex);
}

/** Moves `role` to `columnIndex`. An undefined `role` leaves that column unused. */
export function assignColumnRole(
  columns: ColumnMapping,
  columnIndex: number,
  role: ColumnRole | undefined,
): ColumnMapping {
  const replacedRoles = (role && REPLACED_ROLES[role]) ?? [];
  const keptColumns: ColumnMapping = Object.fromEntries(
    COLUMN_ROLES.filter(
      key => columns[key] !== columnIndex && !replacedRoles.includes(key),
    ).map(key => [key, columns[key]]),
  );
  return role ? {...keptColumns, [role]: columnIndex} : keptColumns;
}

export function findMissingRole(
  columns: ColumnMapping,
): 'date' | 'amount' | undefined {
  if (columns.date === undefined) {
    return 'date';
  }
  const amountIndex = columns.amount ?? columns.debit ?? columns.credit;
  return amountIndex === undefined ? 'amount' : undefined;
}
