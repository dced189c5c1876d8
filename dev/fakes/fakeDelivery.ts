/** Each fake reads the files as the receiving app would, records them, and resolves to its `outcome`. */
import type {
  Attachment,
  FileSaver,
  FileSharer,
  MailComposer,
  MailOutcome,
  SaveOutcome,
  ShareOutcome,
} from '../../src/ports/delivery';
import type {FileSystem} from '../../src/ports/fileSystem';

export type DeliveredFile = Attachment & {bytes: Uint8Array};

interface Delivery {
  subject?: string;
  body?: string;
  files: DeliveredFile[];
}

interface Recorder<Outcome> {
  outcome: Outcome;
  deliveries: Delivery[];
}

export function readAttachments(
  fileSystem: FileSystem,
  attachments: readonly Attachment[],
): Promise<DeliveredFile[]> {
  return Promise.all(
    attachments.map(async attachment => ({
      ...attachment,
      bytes: await fileSystem.readBytes(attachment.path),
    })),
  );
}

export function createFakeMailComposer(
  fileSystem: FileSystem,
): MailComposer & Recorder<MailOutcome> {
  return {
    outcome: 'sent',
    deliveries: [],
    async composeMail({subject, body, attachments}) {
      this.deliveries.push({
        subject,
        body,
        files: await readAttachments(fileSystem, attachments),
      });
      return this.outcome;
    },
  };
}

export function createFakeFileSharer(
  fileSystem: FileSystem,
): FileSharer & Recorder<ShareOutcome> {
  return {
    outcome: 'shared',
    deliveries: [],
    async shareFiles(files, subject) {
      this.deliveries.push({
        subject,
        files: await readAttachments(fileSystem, files),
      });
      return this.outcome;
    },
  };
}

export function createFakeFileSaver(
  fileSystem: FileSystem,
): FileSaver & Recorder<SaveOutcome> {
  return {
    outcome: 'saved',
    deliveries: [],
    async saveFile(file) {
      this.deliveries.push({files: await readAttachments(fileSystem, [file])});
      return this.outcome;
    },
  };
}
