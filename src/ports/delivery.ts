/** The ways in which a file leaves the app. */

export interface Attachment {
  /** Plain path below `FileSystem.cacheDirectory`; its last segment is `name`. */
  path: string;
  /** With extension. */
  name: string;
  mimeType: string;
}

export interface MailMessage {
  subject: string;
  /** Plain text. */
  body: string;
  attachments: readonly Attachment[];
}

/** 'opened' is all that Android reports: the mail app may read the attachments at any later time. */
export type MailOutcome =
  'sent' | 'saved' | 'cancelled' | 'opened' | 'unavailable' | 'failed';

export interface MailComposer {
  /** Never rejects, and has no timeout while the composer is open. */
  composeMail(message: MailMessage): Promise<MailOutcome>;
}

/** 'opened' is all that Android reports: the receiver may read the files at any later time. */
export type ShareOutcome = 'shared' | 'cancelled' | 'opened';

export interface FileSharer {
  /** Opens the share sheet. Precondition: `files` is not empty and has one MIME type. */
  shareFiles(
    files: readonly Attachment[],
    subject: string,
  ): Promise<ShareOutcome>;
}

export type SaveOutcome = 'saved' | 'cancelled';

export interface FileSaver {
  /** Opens the system's save dialog, and resolves after the copy is written. */
  saveFile(file: Attachment): Promise<SaveOutcome>;
}
