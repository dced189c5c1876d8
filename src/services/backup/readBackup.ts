import {
  ArchiveError,
  InvalidBackupError,
} from '../../domain/backup/backupError';
import {
  CHUNK_NAME_PREFIX,
  countEntries,
  getChunkName,
  MANIFEST_NAME,
  type Manifest,
  type ManifestFile,
} from '../../domain/backup/format';
import {createLedgerParser} from '../../domain/backup/ledgerParser';
import {parseManifest} from '../../domain/backup/parseManifest';
import {createTransferMatcher} from '../../domain/backup/transferMatcher';
import type {Entry} from '../../domain/model';
import type {DirectoryItem} from '../../ports/fileSystem';
import type {ServiceContext} from '../serviceContext';
import {
  createProgressCounter,
  reportProgress,
  type TaskOptions,
} from '../tasks';
import {runInTemporaryDirectory} from '../temporaryFiles';
import {
  extractMembers,
  readMemberJson,
  type MembersByName,
} from './archiveMembers';

export interface UnpackedBackup {
  manifest: Manifest;
  members: MembersByName;
}

/** Unpacks a backup and validates its manifest. The members exist until `operation` settles. */
export function runWithUnpackedBackup<Result>(
  context: ServiceContext,
  zipPath: string,
  operation: (backup: UnpackedBackup) => Promise<Result>,
): Promise<Result> {
  return runInTemporaryDirectory(context, async directory => {
    const members = await extractMembers(
      context,
      zipPath,
      `${directory}/members`,
    );
    const manifestMember = members.get(MANIFEST_NAME);
    if (!manifestMember) {
      throw new ArchiveError('foreign', `archive has no ${MANIFEST_NAME}`);
    }
    const manifest = parseManifest(
      await readMemberJson(context, manifestMember),
    );
    return operation({manifest, members});
  });
}

/** Lists the chunks of one ledger, up to the first gap in their numbers. */
function listChunks(
  members: MembersByName,
  fileIndex: number,
  slot: number,
): DirectoryItem[] {
  const chunks = [];
  let chunk = members.get(getChunkName(fileIndex, slot, 0));
  while (chunk) {
    chunks.push(chunk);
    chunk = members.get(getChunkName(fileIndex, slot, chunks.length));
  }
  return chunks;
}

/**
 * Validates every entry, one chunk at a time. A later chunk can still fail, so
 * the effects of `handleChunk` must be reversible until the result resolves.
 */
export async function scanEntries(
  context: ServiceContext,
  {manifest: {version, files}, members}: UnpackedBackup,
  taskOptions: TaskOptions,
  handleChunk?: (entries: Entry[], file: ManifestFile) => Promise<void>,
): Promise<void> {
  const addProgress = createProgressCounter(taskOptions, countEntries(files));
  const transferMatcher = createTransferMatcher();
  const backupState = {version, entryIds: new Set<string>(), transferMatcher};
  const unreadChunkNames = new Set(
    [...members.keys()].filter(name => name.startsWith(CHUNK_NAME_PREFIX)),
  );

  for (const [fileIndex, file] of files.entries()) {
    for (const ledger of file.ledgers) {
      const parser = createLedgerParser(backupState, file.name, ledger);
      for (const chunk of listChunks(members, fileIndex, ledger.slot)) {
        const entries = parser.parseChunk(await readMemberJson(context, chunk));
        unreadChunkNames.delete(chunk.name);
        await handleChunk?.(entries, file);
        await addProgress(entries.length);
      }
      parser.assertComplete();
    }
  }

  if (unreadChunkNames.size > 0) {
    throw new InvalidBackupError({code: 'countMismatch'});
  }
  transferMatcher.assertAllMatched();
  // Also makes a backup without entries cancellable.
  await reportProgress(taskOptions, 1);
}
