/** Gives each column its role. The columns that hold money are detected in moneyColumns.ts. */
import {isCurrencyCode, type Currency} from '../currencies';
import type {AmountLayout} from './amountLayouts';
import {isMarkerWord} from './cellWords';
import {countWhere, findMaximum} from './collections';
import {
  excludeByHeading,
  filterByHeading,
  profileColumns,
  type ColumnProfile,
} from './columnProfiles';
import type {CsvTable} from './csvTable';
import {splitDate} from './dateCells';
import {isHeadingOf} from './headerWords';
import {COLUMN_ROLES, type ColumnMapping, type ColumnRole} from './importModel';
import {detectMoneyColumns} from './moneyColumns';
import {countLetters, normalizeWords} from './words';

const OWN_FORMAT_HEADINGS: Partial<Record<ColumnRole, string>> = {
  date: 'date',
  reference: 'reference',
  description: 'description',
  category: 'category',
  marker: 'type',
  debit: 'payment',
  credit: 'deposit',
  status: 'cleared',
  balance: 'balance',
  memo: 'memo',
};

function mapOwnFormatColumns({header = []}: CsvTable): ColumnMapping {
  const columns: ColumnMapping = {};
  header.map(normalizeWords).forEach((words, index) => {
    const role = COLUMN_ROLES.find(key => OWN_FORMAT_HEADINGS[key] === words);
    if (role) {
      columns[role] ??= index;
    }
  });
  return columns;
}

function findDateColumn(profiles: ColumnProfile[]) {
  const countDates = ({cells}: ColumnProfile) =>
    countWhere(cells, cell => splitDate(cell) !== undefined);
  return findMaximum(
    profiles.filter(
      ({content, heading}) =>
        content === 'date' || isHeadingOf('date', heading),
    ),
    profile => Number(countDates(profile) * 2 > profile.cells.length),
    ({heading}) => Number(!isHeadingOf('valueDate', heading)),
    ({heading}) => Number(isHeadingOf('date', heading)),
    ({heading}) => Number(isHeadingOf('transactionDate', heading)),
    // A statement date or an account number is the same on every row.
    ({distinctCells}) => Number(distinctCells.length > 1),
    countDates,
  );
}

/**
 * Named columns rank by heading alone, so that every download from one bank
 * gives the same description, and with it the same fingerprint.
 */
function findTextColumns(profiles: ColumnProfile[]): ColumnMapping {
  const candidates = excludeByHeading(
    profiles,
    'ownAccount',
    'identifier',
    'date',
  );
  const [description, memo] = new Set([
    ...filterByHeading(candidates, 'payee'),
    ...filterByHeading(candidates, 'description'),
    // A "Details" column may hold nothing but DEBIT and CREDIT.
    ...filterByHeading(candidates, 'memo').filter(
      ({cells}) => !cells.every(isMarkerWord),
    ),
  ]);
  const isDescriptionNamed =
    description !== undefined &&
    (!isHeadingOf('memo', description.heading) ||
      description.filledCells.length === description.cells.length);
  if (isDescriptionNamed) {
    return {description: description.index, memo: memo?.index};
  }
  const richestColumn = findMaximum(
    profiles.filter(({content}) => content === 'text'),
    ({cells, filledCells}) => Number(filledCells.length * 2 > cells.length),
    ({distinctCells}) => countLetters(distinctCells.join(' ')),
  );
  return {
    description: richestColumn?.index,
    memo: description === richestColumn ? undefined : description?.index,
  };
}

function findReferenceColumn(profiles: ColumnProfile[]) {
  // Without a heading, check numbers are short integers that only some rows have.
  const holdsCheckNumbers = ({heading, cells, filledCells}: ColumnProfile) =>
    heading === '' &&
    filledCells.every(cell => /^\d{1,8}$/.test(cell)) &&
    cells.some(cell => Number(cell) > 0) &&
    cells.some(cell => Number(cell) === 0);
  return (
    filterByHeading(profiles, 'checkNumber')[0] ??
    filterByHeading(excludeByHeading(profiles, 'date'), 'reference')[0] ??
    profiles.find(holdsCheckNumbers)
  );
}

/** A currency column next to an unused amount column describes that one, and so is unused too. */
function findCurrencyColumn(profiles: ColumnProfile[]) {
  const otherAmounts = filterByHeading(
    excludeByHeading(profiles, 'grossAmount', 'fee'),
    'amount',
  );
  return filterByHeading(
    excludeByHeading(profiles, 'foreignAmount'),
    'currency',
  ).find(
    ({index, cells}) =>
      cells.every(isCurrencyCode) &&
      otherAmounts.every(other => Math.abs(other.index - index) > 1),
  );
}

export function detectColumns(
  table: CsvTable,
  currency: Currency,
): AmountLayout {
  if (table.isOwnFormat) {
    return {columns: mapOwnFormatColumns(table), isCertain: true};
  }
  const profiles = profileColumns(table);
  const columns: ColumnMapping = {date: findDateColumn(profiles)?.index};
  const listUnused = () =>
    profiles.filter(({index}) => !Object.values(columns).includes(index));

  const money = detectMoneyColumns(table, listUnused(), currency);
  Object.assign(columns, money.columns);
  Object.assign(columns, findTextColumns(listUnused()));
  columns.payer = filterByHeading(
    excludeByHeading(listUnused(), 'identifier'),
    'payer',
  ).find(({content}) => content === 'text')?.index;
  columns.reference = findReferenceColumn(listUnused())?.index;
  columns.category = filterByHeading(listUnused(), 'category')[0]?.index;
  columns.status = filterByHeading(listUnused(), 'status')[0]?.index;
  columns.currency = findCurrencyColumn(listUnused())?.index;
  return {...money, columns};
}
