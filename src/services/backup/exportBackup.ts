import {
  countEntries,
  CURRENT_VERSION,
  FORMAT_NAME,
  getChunkName,
  MANIFEST_NAME,
  type Manifest,
} from '../../domain/backup/format';
import type {Attachment} from '../../ports/delivery';
import type {LedgerRepository} from '../../ports/ledgerRepository';
import {forEachEntryPage, getLedgerTotals} from '../recordReads';
import {getTimestamp, getToday, type ServiceContext} from '../serviceContext';
import {getSettings} from '../settings';
import {
  createProgressCounter,
  reportProgress,
  scaleProgress,
  type TaskOptions,
} from '../tasks';
import {runInTemporaryDirectory} from '../temporaryFiles';
import {assertWithinSizeLimit, listMembers, sumSizes} from './archiveMembers';

/** The part of the progress that writing the members takes; compression takes the rest. */
const WRITE_PROGRESS_FRACTION = 0.9;

async function buildManifest(
  context: ServiceContext,
  repository: LedgerRepository,
): Promise<Manifest> {
  const files = [];
  for (const file of await repository.listFiles()) {
    const ledgers = [];
    for (const ledger of await repository.listLedgers(file.id)) {
      const {entryCount} = await getLedgerTotals(repository, ledger.id);
      ledgers.push({...ledger, entryCount});
    }
    files.push({...file, ledgers});
  }
  return {
    format: FORMAT_NAME,
    version: CURRENT_VERSION,
    appVersion: context.appVersion,
    createdAt: getTimestamp(context),
    settings: await getSettings(context, repository),
    files,
  };
}

/** Holds the storage lock throughout, so that all members come from one state. */
function writeMembers(
  context: ServiceContext,
  outputDirectory: string,
  taskOptions: TaskOptions,
): Promise<void> {
  const writeMember = (name: string, text: string) =>
    context.fileSystem.writeText(`${outputDirectory}/${name}`, text);

  return context.storage.runRead(async ({repository}) => {
    const manifest = await buildManifest(context, repository);
    await writeMember(MANIFEST_NAME, JSON.stringify(manifest, null, 2));

    const {files} = manifest;
    const addProgress = createProgressCounter(taskOptions, countEntries(files));
    for (const [fileIndex, {ledgers}] of files.entries()) {
      for (const {id: ledgerId, slot} of ledgers) {
        let chunkIndex = 0;
        await forEachEntryPage(repository, {ledgerId}, async entries => {
          const chunkName = getChunkName(fileIndex, slot, chunkIndex);
          await writeMember(chunkName, JSON.stringify(entries));
          chunkIndex += 1;
          await addProgress(entries.length);
        });
      }
    }
  });
}

/**
 * Zips all files and the settings, and passes the zip to `deliverFile`. By
 * then the progress is 1 and the storage lock is released.
 */
export function exportBackup<Outcome>(
  context: ServiceContext,
  deliverFile: (zipFile: Attachment) => Promise<Outcome>,
  taskOptions: TaskOptions = {},
): Promise<Outcome> {
  const {fileSystem, archiver} = context;
  return runInTemporaryDirectory(context, async directory => {
    const memberDirectory = `${directory}/members`;
    await fileSystem.createDirectory(memberDirectory);
    await writeMembers(
      context,
      memberDirectory,
      scaleProgress(taskOptions, 0, WRITE_PROGRESS_FRACTION),
    );
    // A backup that cannot be restored must not be delivered.
    assertWithinSizeLimit(
      sumSizes(await listMembers(context, memberDirectory)),
    );

    const name = `${FORMAT_NAME}-${getToday(context)}.zip`;
    const path = `${directory}/${name}`;
    await archiver.createZip(memberDirectory, path);
    await fileSystem.deletePath(memberDirectory);
    await reportProgress(taskOptions, 1);
    return deliverFile({path, name, mimeType: 'application/zip'});
  });
}
