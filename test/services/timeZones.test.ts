import {execFileSync} from 'node:child_process';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

let directory;

function runInTimeZone(timeZone, command) {
  const output = execFileSync(
    process.execPath,
    [
      '--import',
      'tsx',
      join(__dirname, 'timeZoneProcess.ts'),
      command,
      join(directory, 'ledger.sqlite'),
    ],
    {env: {...process.env, TZ: timeZone}, encoding: 'utf8'},
  );
  return JSON.parse(output);
}

beforeAll(() => {
  directory = mkdtempSync(join(tmpdir(), 'counterfoil-'));
  runInTimeZone('America/Los_Angeles', 'save');
});

afterAll(() => rmSync(directory, {recursive: true}));

test.each([
  ['Asia/Tokyo', '2027-04-01'],
  ['Pacific/Honolulu', '2027-03-31'],
])(
  'an entry saved at 23:30 on 31 March in Los Angeles reads 31 March in %s, where today is %s',
  (timeZone, today) => {
    expect(runInTimeZone(timeZone, 'read')).toEqual({
      today,
      entryDate: '31 Mar 2027',
    });
  },
);
