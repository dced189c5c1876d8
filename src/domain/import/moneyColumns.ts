/**
 * Chooses among the possible amount layouts. A column that runs as the balance
 * of a layout's amounts proves both, in any language.
 */
import type {Currency} from '../currencies';
import {parseBalanceCell} from './amountCells';
import {listAmountLayouts, type AmountLayout} from './amountLayouts';
import {compareBalances} from './balanceCheck';
import {collectEvidence, createEvidence, resolveCellFormat} from './cellFormat';
import {findStatus, isUnknownMarkerPair} from './cellWords';
import {findMaximum} from './collections';
import {filterByHeading, type ColumnProfile} from './columnProfiles';
import type {CsvTable} from './csvTable';
import {getCell, type Cells} from './importModel';
import {readSignedAmount} from './rowAmount';

const TRIAL_ROW_COUNT = 40;

interface Trial {
  layout: AmountLayout;
  /** The number of balances that follow from the amounts, less the number that do not. */
  score: number;
  mismatchCount: number;
}

function runTrial(
  rows: Cells[],
  layout: AmountLayout,
  currency: Currency,
): Trial {
  const evidence = createEvidence();
  rows.forEach(cells => collectEvidence(evidence, cells, layout.columns));
  const {format} = resolveCellFormat(evidence, {
    ...layout,
    currency,
    isOwnFormat: false,
  });
  const steps = rows.map(cells => {
    const amount = readSignedAmount(cells, format);
    return {
      signedAmountMinor: typeof amount === 'number' ? amount : 0,
      balanceMinor: parseBalanceCell(
        getCell(cells, layout.columns.balance),
        format,
      ),
    };
  });
  const {comparedCount, mismatches} = compareBalances(steps, 1);
  const hasAmounts = steps.some(step => step.signedAmountMinor !== 0);
  return {
    layout,
    score: hasAmounts ? comparedCount - 2 * mismatches.length : 0,
    mismatchCount: mismatches.length,
  };
}

/** False when the signs of `trial` are unproven, although most of its balances agree. */
function provesSigns(trial: Trial, trials: Trial[]): boolean {
  const {debit, credit} = trial.layout.columns;
  if (debit === undefined) {
    return true;
  }
  if (credit === undefined) {
    return trial.mismatchCount === 0;
  }
  // With very few rows, opposite signs in the opposite row order may agree too.
  return !trials.some(
    ({layout, score}) =>
      score === trial.score && layout.columns.debit === credit,
  );
}

/**
 * Adds the readings of `layout` that only a balance can prove: a fee on top of
 * the amount, each meaning of two unknown markers, and amounts that are all debits.
 */
function listVariations(
  layout: AmountLayout,
  profiles: ColumnProfile[],
): AmountLayout[] {
  const {columns} = layout;
  const findProfile = (columnIndex: number | undefined) =>
    profiles.find(({index}) => index === columnIndex);
  const markers = findProfile(columns.marker)?.distinctCells ?? [];
  const variations = [layout];
  const numberColumns = profiles.filter(({content}) => content === 'number');
  for (const {index} of filterByHeading(numberColumns, 'fee')) {
    variations.push({...layout, columns: {...columns, fee: index}});
  }
  if (isUnknownMarkerPair(markers)) {
    variations.push(...markers.map(debitMarker => ({...layout, debitMarker})));
  }
  if (
    markers.length === 0 &&
    findProfile(columns.amount)?.negativeCount === 0
  ) {
    variations.push({...layout, columns: {debit: columns.amount}});
  }
  return variations;
}

export function detectMoneyColumns(
  table: CsvTable,
  profiles: ColumnProfile[],
  currency: Currency,
): AmountLayout {
  const layouts = listAmountLayouts(profiles, currency);
  const numberColumns = profiles.filter(({content}) => content === 'number');
  const namedBalances = filterByHeading(numberColumns, 'balance');
  const balanceColumns =
    namedBalances.length > 0
      ? namedBalances
      : numberColumns.filter(({distinctCells}) => distinctCells.length > 1);
  const trialRows = table.sampleRows
    .slice(0, TRIAL_ROW_COUNT)
    .filter(cells => !cells.some(cell => findStatus(cell) === 'failed'));
  const rowOrders = [trialRows, [...trialRows].reverse()];

  const trials = layouts
    .flatMap(layout => listVariations(layout, profiles))
    .flatMap(layout =>
      balanceColumns
        .filter(({index}) => !Object.values(layout.columns).includes(index))
        .map(({index}) => ({
          ...layout,
          columns: {...layout.columns, balance: index},
        })),
    )
    .flatMap(layout => rowOrders.map(rows => runTrial(rows, layout, currency)));
  const bestTrial = findMaximum(trials, ({score}) => score);
  if (bestTrial && bestTrial.score > 0) {
    return {...bestTrial.layout, isCertain: provesSigns(bestTrial, trials)};
  }

  const layout = findMaximum(layouts, ({isCertain}) => Number(isCertain));
  return {
    columns: {...layout?.columns, balance: namedBalances[0]?.index},
    isCertain: layout?.isCertain ?? false,
  };
}
