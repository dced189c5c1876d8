/**
 * Chooses among the possible amount layouts. A column that runs as the balance
 * of a layout's amounts proves both, in any language.
 */
import type {Currency} from '../currencies';
import {parseBalanceCell} from './amountCells';
import {listAmountLayouts, type AmountLayout} from './amountLayouts';
import {compareBalances} from './balanceCheck';
import {collectEvidence, createEvidence, resolveCellFormat} from './cellFormat';
import {filterByHeading, type ColumnProfile} from './columnProfiles';
import type {CsvTable} from './csvTable';
import {getCell, type Cells} from './importModel';
import {findMaximum} from './collections';
import {readSignedAmount} from './rowAmount';

const TRIAL_ROW_COUNT = 40;

/** Returns the number of balances that follow from the amounts, less the number that do not, in the better row order. */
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
  return Math.max(
    ...[steps, [...steps].reverse()].map(sequence => {
      const {comparedCount, mismatches} = compareBalances(sequence, 1);
      return comparedCount - 2 * mismatches.length;
    }),
  );
}

/** Lists the readings of `layout` that only a balance can prove: a fee on top of the amount, and each meaning of two markers. */
function listVariations(
  layout: AmountLayout,
  profiles: ColumnProfile[],
): AmountLayout[] {
  const {columns} = layout;
  const markers = profiles.find(
    ({index}) => index === columns.marker,
  )?.distinctCells;
  return [
    layout,
    ...filterByHeading(profiles, 'fee').map(({index}) => ({
      ...layout,
      columns: {...columns, fee: index},
    })),
    ...(markers?.length === 2
      ? markers.map(debitMarker => ({...layout, debitMarker}))
      : []),
  ];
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
  const trialRows = table.sampleRows.slice(0, TRIAL_ROW_COUNT);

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
    .map(layout => ({layout, score: scoreLayout(trialRows, layout, currency)}));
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
