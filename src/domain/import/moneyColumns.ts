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

/** Returns the number of balances that follow from the amounts, less the number that do not. */
function scoreLayout(
  rows: Cells[],
  layout: AmountLayout,
  currency: Currency,
): number {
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
  if (steps.every(step => step.signedAmountMinor === 0)) {
    return 0;
  }
  const {comparedCount, mismatches} = compareBalances(steps, 1);
  return comparedCount - 2 * mismatches.length;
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
  for (const {index} of filterByHeading(profiles, 'fee')) {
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
    .map(layout => ({
      layout,
      score: Math.max(
        ...rowOrders.map(rows => scoreLayout(rows, layout, currency)),
      ),
    }));
  const bestTrial = findMaximum(trials, ({score}) => score);
  if (bestTrial && bestTrial.score > 0) {
    // With very few rows, opposite signs in the opposite row order may agree too.
    const hasOppositeTie = trials.some(
      ({layout, score}) =>
        score === bestTrial.score &&
        layout.columns.debit !== undefined &&
        layout.columns.debit === bestTrial.layout.columns.credit,
    );
    return {...bestTrial.layout, isCertain: !hasOppositeTie};
  }

  const layout = findMaximum(layouts, ({isCertain}) => Number(isCertain));
  return {
    columns: {...layout?.columns, balance: namedBalances[0]?.index},
    isCertain: layout?.isCertain ?? false,
  };
}
