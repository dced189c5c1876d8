import {readFileSync} from 'node:fs';
import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';
import {previewRestore} from '../../../src/services/backup/previewRestore';
import {restoreBackup} from '../../../src/services/backup/restoreBackup';

/**
 * Each fixture holds "Studio", with Checking (slot 1, three entries in two
 * chunks) and Savings (slot 3, one entry), and "Tōkyō 🗼", with Cash (one
 * entry) and an empty ledger. From version 2 on, the last entries of Checking
 * and Savings form a transfer.
 */
export function readFixture(version = 2) {
  return new Uint8Array(
    readFileSync(`${__dirname}/../../fixtures/backup/version-${version}.zip`),
  );
}

/** Returns the parsed JSON of each member, by name. */
export function unpackMembers(zipBytes) {
  return Object.fromEntries(
    Object.entries(unzipSync(zipBytes)).map(([name, bytes]) => [
      name,
      JSON.parse(strFromU8(bytes)),
    ]),
  );
}

/** A member that is not a `Uint8Array` is written as JSON. */
export function packMembers(members) {
  return zipSync(
    Object.fromEntries(
      Object.entries(members).map(([name, content]) => [
        name,
        ArrayBuffer.isView(content)
          ? content
          : strToU8(JSON.stringify(content)),
      ]),
    ),
  );
}

/** Returns the current fixture after `editRecords` has mutated its contents. */
export function editFixture(editRecords) {
  const members = unpackMembers(readFixture());
  const manifest = members['manifest.json'];
  const [studio, tokyo] = manifest.files;
  const [checking, savings] = studio.ledgers;
  const [invoice, payment] = members['entries-1-1-1.json'];
  editRecords({
    members,
    manifest,
    studio,
    tokyo,
    checking,
    savings,
    invoice,
    payment,
    transferOut: members['entries-1-1-2.json'][0],
    transferIn: members['entries-1-3-1.json'][0],
    cashEntry: members['entries-2-1-1.json'][0],
  });
  return packMembers(members);
}

/** Returns the current fixture with `changes` assigned to one of the records that `editFixture` names. */
export function changeRecord(recordName, changes) {
  return editFixture(records => Object.assign(records[recordName], changes));
}

/** Writes outside the cache directory, which the tests expect to be left empty. */
async function writeZip({fileSystem}, zipBytes) {
  await fileSystem.createDirectory('/documents');
  await fileSystem.writeBytes('/documents/backup.zip', zipBytes);
  return '/documents/backup.zip';
}

export async function previewZip(context, zipBytes, taskOptions = {}) {
  return previewRestore(
    context,
    await writeZip(context, zipBytes),
    taskOptions,
  );
}

export async function restoreZip(context, zipBytes, taskOptions = {}) {
  return restoreBackup(context, await writeZip(context, zipBytes), taskOptions);
}
