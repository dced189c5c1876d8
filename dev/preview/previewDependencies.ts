import initSqlJs from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm.wasm?url';
import type {Dependencies} from '../../src/ports/dependencies';
import {createFakeDevice, openServiceContext} from '../fakes/fakeDevice';
import {createFakeDocumentPicker} from '../fakes/fakeDocumentPicker';
import {createSqlJsDriver} from '../fakes/sqlJsDriver';
import {getSample, type Sample} from '../samples/samples';
import {chooseFileInBrowser} from './browserFileChooser';
import {openPersistentDriver} from './persistentDriver';
import {createPreviewDelivery} from './previewDelivery';
import {createTimedDriver} from './timedDriver';

async function openDriver(sample: Sample | undefined) {
  const sqlJs = await initSqlJs({locateFile: () => sqlWasmUrl});
  if (!sample) {
    return openPersistentDriver(sqlJs);
  }
  const initialBytes = sample.createDatabaseFile?.(sqlJs) ?? new Uint8Array();
  const database = new sqlJs.Database(initialBytes);
  sample.configureConnection?.(database);
  return {driver: createTimedDriver(createSqlJsDriver(database)), initialBytes};
}

/** Returns a running clock that starts at noon on `today`, or the real one. */
function createClock(today: string | null): () => Date {
  const offsetMs = today
    ? new Date(`${today}T12:00`).getTime() - Date.now()
    : 0;
  return () => new Date(Date.now() + offsetMs);
}

/** A `sample` lives in memory only, and leaves the preview's own data as it is. */
export async function createPreviewDependencies(
  parameters: URLSearchParams,
): Promise<Dependencies> {
  const sampleName = parameters.get('sample');
  const sample = sampleName ? getSample(sampleName) : undefined;
  const {driver, initialBytes} = await openDriver(sample);
  const device = createFakeDevice(driver);
  const {fileSystem, database} = device;

  // The recovery screen shares the database file that could not be opened.
  await fileSystem.createDirectory('/data');
  await fileSystem.writeBytes(database.filePath, initialBytes);

  const dependencies = {
    ...device,
    ...createPreviewDelivery(fileSystem),
    documentPicker: createFakeDocumentPicker(fileSystem, chooseFileInBrowser),
    getCurrentTime: createClock(parameters.get('today')),
  };
  if (sample?.seedFiles) {
    await sample.seedFiles(await openServiceContext(dependencies));
  }
  return dependencies;
}
