import {createWriteScenario, IN_FILE_WRITES, WRITES} from '../faults/writes';
import {readStoredState} from '../storage/storedState';

const WRITE_TIME = '2027-03-20T09:30:00.000Z';

async function runLaterWrite(name) {
  const scenario = await createWriteScenario();
  scenario.context.clock.time = new Date(WRITE_TIME);
  await WRITES[name](scenario);
  const {files} = await readStoredState(scenario.context);
  return {fileBefore: scenario.file, fileAfter: files[0]};
}

test.each(Object.keys(IN_FILE_WRITES))(
  '%s updates the last modified time of the file',
  async name => {
    const {fileAfter} = await runLaterWrite(name);

    expect(fileAfter.updatedAt).toBe(WRITE_TIME);
  },
);

test.each(['createFile', 'duplicateFile', 'restoreBackup', 'updateSettings'])(
  '%s leaves the last modified time of the existing file',
  async name => {
    const {fileBefore, fileAfter} = await runLaterWrite(name);

    expect(fileAfter.updatedAt).toBe(fileBefore.updatedAt);
  },
);
