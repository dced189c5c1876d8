import {readEntrySuggestions} from '../../src/services/editorReads';
import {createWriteScenario, WRITES} from '../faults/writes';
import {buildEntry, createSeededContext, readView} from '../support/testDevice';

/** Returns the steps on the entries table in the plans of the statements that `operation` runs. */
async function listEntryPlanSteps({driver}, operation) {
  const spy = jest.spyOn(driver, 'execute');
  await operation();
  const statements = [...spy.mock.calls];
  spy.mockRestore();

  const steps = [];
  for (const [sql, parameters] of statements) {
    steps.push(
      ...(await driver.execute(`EXPLAIN QUERY PLAN ${sql}`, parameters)),
    );
  }
  return steps
    .map(({detail}) => detail)
    .filter(detail => /^(SCAN|SEARCH) entries\b/.test(detail));
}

const OPERATIONS = {
  ...WRITES,
  readLedgerView: ({context, ledger}) =>
    readView(context, ledger.id, {filter: {text: 'supplies'}}),
  readEntrySuggestions: ({context, ledger}) =>
    readEntrySuggestions(context, ledger.id),
};

test.each(Object.keys(OPERATIONS))(
  '%s does not scan the whole entries table',
  async name => {
    const scenario = await createWriteScenario();

    const steps = await listEntryPlanSteps(scenario.context, () =>
      OPERATIONS[name](scenario),
    );

    expect(steps.filter(step => /^SCAN|AUTOMATIC/.test(step))).toEqual([]);
  },
);

test.each([
  ['the month summaries', {}],
  ['the totals of a text search', {text: 'supplies'}],
])('%s are read from the index alone', async (_, filter) => {
  const {context, ledger} = await createSeededContext([
    {entries: [buildEntry()]},
  ]);

  const steps = await listEntryPlanSteps(context, () =>
    context.storage.runRead(({searchQueries}) =>
      searchQueries.listMatchSummaries({ledgerId: ledger.id, ...filter}),
    ),
  );

  expect(new Set(steps.map(step => step.replace(/ \(.*/, '')))).toEqual(
    new Set(['SEARCH entries USING COVERING INDEX entries_in_ledger_order']),
  );
});
