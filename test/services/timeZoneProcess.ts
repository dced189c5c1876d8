/**
 * Runs in a child process, because Jest cannot change its own time zone. Prints
 * what the device shows at 23:30 on 31 March 2027, Los Angeles time.
 *
 *   timeZoneProcess.ts save|read DATABASE_PATH
 */
import {readFileSync, writeFileSync} from 'node:fs';
import {formatDate} from '../../src/domain/dateFormatting';
import {createEntry} from '../../src/services/entries';
import {createFile} from '../../src/services/files';
import {getToday} from '../../src/services/serviceContext';
import {readStoredState} from '../storage/storedState';
import {buildEntry, createTestContext} from '../support/testDevice';

async function runCommand(command, databasePath) {
  const context = await createTestContext({
    databaseBytes: command === 'read' ? readFileSync(databasePath) : undefined,
    getCurrentTime: () => new Date('2027-03-31T23:30-07:00'),
  });
  const today = getToday(context);
  if (command === 'save') {
    const {ledger} = await createFile(context, {
      name: 'Home',
      defaultCurrency: 'USD',
    });
    await createEntry(context, ledger.id, buildEntry({date: today}));
    writeFileSync(databasePath, context.sqlite.export());
  }
  const {entries} = await readStoredState(context);
  console.log(
    JSON.stringify({
      today,
      entryDate: formatDate(entries[0].date, 'D MMM YYYY'),
    }),
  );
}

runCommand(...process.argv.slice(2));
