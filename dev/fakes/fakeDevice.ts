import {v7} from 'uuid';
import {version} from '../../package.json';
import {openSqliteStorage} from '../../src/database/openSqliteStorage';
import type {DeviceLocale} from '../../src/domain/locale';
import {createI18n} from '../../src/i18n/createI18n';
import {createDefaultNames} from '../../src/i18n/defaultNames';
import type {Dependencies} from '../../src/ports/dependencies';
import type {SqlDriver} from '../../src/ports/sqlDriver';
import type {LedgerStorage} from '../../src/ports/storage';
import type {ServiceContext} from '../../src/services/serviceContext';
import {createFakeFileSharer, createFakeMailComposer} from './fakeDelivery';
import {createFakeDocumentPicker, type ChosenFile} from './fakeDocumentPicker';
import {createFakePdfRenderer} from './fakePdfRenderer';
import {createMemoryArchiver} from './memoryArchiver';
import {createMemoryFileSystem} from './memoryFileSystem';

export const US_LOCALE: DeviceLocale = {
  regionCode: 'US',
  currencyCode: 'USD',
  decimalSeparator: '.',
  groupingSeparator: ',',
};

/** Returns `Dependencies` with every device port faked in memory, on the real SQL storage. */
export function createFakeDevice(driver: SqlDriver) {
  const fileSystem = createMemoryFileSystem();
  const filesToPick: ChosenFile[] = [];
  let storage: LedgerStorage | undefined;

  const dependencies = {
    database: {
      filePath: '/data/counterfoil.sqlite',
      // Seeding and the app share one storage, and so one lock and cache.
      openStorage: async () => (storage ??= await openSqliteStorage(driver)),
    },
    fileSystem,
    mailComposer: createFakeMailComposer(fileSystem),
    fileSharer: createFakeFileSharer(fileSystem),
    pdfRenderer: createFakePdfRenderer(fileSystem),
    documentPicker: createFakeDocumentPicker(fileSystem, async () =>
      filesToPick.shift(),
    ),
    archiver: createMemoryArchiver(fileSystem),
    locale: US_LOCALE,
    appVersion: version,
    getCurrentTime: () => new Date(),
    generateId: (): string => v7(),
  } satisfies Dependencies;

  /** The document picker takes its next choice from `filesToPick`, and cancels when that is empty. */
  return {...dependencies, filesToPick};
}

/** Returns the context that `App` would give to the services. */
export async function openServiceContext({
  database,
  ...devicePorts
}: Dependencies): Promise<ServiceContext> {
  return {
    ...devicePorts,
    storage: await database.openStorage(),
    defaultNames: createDefaultNames(createI18n(devicePorts.locale).t),
  };
}
