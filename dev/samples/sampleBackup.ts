import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';
import initSqlJs from 'sql.js';
import {MANIFEST_NAME, type Manifest} from '../../src/domain/backup/format';
import {exportBackup} from '../../src/services/backup/exportBackup';
import type {ServiceContext} from '../../src/services/serviceContext';
import {createFakeDevice, openServiceContext} from '../fakes/fakeDevice';
import {createSqlJsDriver} from '../fakes/sqlJsDriver';
import {getSample} from './samples';

export const SAMPLE_BACKUP_DATE = '2027-03-12';

export function createBackupBytes(
  context: ServiceContext,
): Promise<Uint8Array> {
  return exportBackup(context, ({path}) => context.fileSystem.readBytes(path));
}

/** Returns the zip that the app makes of a sample. */
export async function createSampleBackup(
  sampleName: string,
): Promise<Uint8Array> {
  const sqlJs = await initSqlJs();
  const context = await openServiceContext({
    ...createFakeDevice(createSqlJsDriver(new sqlJs.Database())),
    getCurrentTime: () => new Date(`${SAMPLE_BACKUP_DATE}T12:00`),
  });
  await getSample(sampleName).seedFiles?.(context);
  return createBackupBytes(context);
}

/** Returns a copy of `zipBytes` whose manifest `editManifest` has mutated. */
export function rewriteManifest(
  zipBytes: Uint8Array,
  editManifest: (manifest: Manifest) => void,
): Uint8Array {
  const {[MANIFEST_NAME]: manifestBytes, ...chunks} = unzipSync(zipBytes);
  if (!manifestBytes) {
    throw new RangeError(`zipBytes must contain ${MANIFEST_NAME}`);
  }
  const manifest = JSON.parse(strFromU8(manifestBytes));
  editManifest(manifest);
  return zipSync({
    [MANIFEST_NAME]: strToU8(JSON.stringify(manifest)),
    ...chunks,
  });
}
