import {spawnSync} from 'node:child_process';

const AMBIGUOUS_FILE = 'test/fixtures/csv/ambiguous-day-month-debit-credit.csv';

function runInspectCsv(...options) {
  return spawnSync(
    process.execPath,
    [
      '--import',
      'tsx',
      'dev/inspectCsv.ts',
      AMBIGUOUS_FILE,
      '--currency',
      'GBP',
      ...options,
    ],
    {encoding: 'utf8'},
  );
}

test('inspect:csv prints the result as JSON', () => {
  const {stdout} = runInspectCsv('--date-order', 'DMY');

  expect(JSON.parse(stdout)).toMatchObject({
    entryCount: 6,
    netMinor: 58_596,
    firstDate: '2025-01-02',
  });
});

test('inspect:csv prints a question on standard error and exits with 1', () => {
  expect(runInspectCsv()).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('Which date is 11/04/2025?'),
  });
});
