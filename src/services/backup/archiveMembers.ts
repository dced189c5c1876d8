/** Access to the unpacked members of a backup, within the format's size limits. */
import {utf8toString} from '@exodus/bytes/utf8.js';
import {
  ArchiveError,
  InvalidBackupError,
} from '../../domain/backup/backupError';
import {MAX_BACKUP_BYTES, MAX_MEMBER_BYTES} from '../../domain/backup/format';
import type {DirectoryItem} from '../../ports/fileSystem';
import {StorageFullError} from '../../ports/storageErrors';
import type {ServiceContext} from '../serviceContext';

export type MembersByName = ReadonlyMap<string, DirectoryItem>;

export function assertWithinSizeLimit(sizeBytes: number): void {
  if (sizeBytes > MAX_BACKUP_BYTES) {
    throw new ArchiveError(
      'tooLarge',
      `sizeBytes must be at most ${MAX_BACKUP_BYTES}, received ${sizeBytes}`,
    );
  }
}

export async function listMembers(
  {fileSystem}: ServiceContext,
  directory: string,
): Promise<DirectoryItem[]> {
  const items = await fileSystem.listDirectory(directory);
  return items.filter(item => !item.isDirectory);
}

export function sumSizes(members: readonly DirectoryItem[]): number {
  return members.reduce((sizeBytes, member) => sizeBytes + member.sizeBytes, 0);
}

function throwUnreadable(error: unknown): never {
  throw error instanceof StorageFullError
    ? error
    : new ArchiveError('unreadable', String(error));
}

export async function extractMembers(
  context: ServiceContext,
  zipPath: string,
  outputDirectory: string,
): Promise<MembersByName> {
  const {archiver} = context;
  assertWithinSizeLimit(
    await archiver.getUnpackedSize(zipPath).catch(throwUnreadable),
  );
  await archiver.extractZip(zipPath, outputDirectory).catch(throwUnreadable);
  const members = await listMembers(context, outputDirectory);
  // The sizes in the zip's headers may be wrong.
  assertWithinSizeLimit(sumSizes(members));
  return new Map(members.map(member => [member.name, member]));
}

export async function readMemberJson(
  {fileSystem}: ServiceContext,
  member: DirectoryItem,
): Promise<unknown> {
  if (member.sizeBytes > MAX_MEMBER_BYTES) {
    throw new InvalidBackupError({code: 'oversizedMember'});
  }
  const bytes = await fileSystem.readBytes(member.path);
  try {
    return JSON.parse(utf8toString(bytes));
  } catch {
    throw new InvalidBackupError({code: 'malformedJson'});
  }
}
