import type {DeviceLocale} from '../domain/locale';
import type {Archiver} from './archiver';
import type {FileSaver, FileSharer, MailComposer} from './delivery';
import type {DocumentPicker} from './documentPicker';
import type {FileSystem} from './fileSystem';
import type {PdfRenderer} from './pdfRenderer';
import type {Database} from './storage';

/** Everything that an entry point passes to `App`. */
export interface Dependencies {
  database: Database;
  fileSystem: FileSystem;
  mailComposer: MailComposer;
  fileSharer: FileSharer;
  /** Absent where the share sheet itself offers Save to Files, as on iOS. */
  fileSaver?: FileSaver;
  pdfRenderer: PdfRenderer;
  documentPicker: DocumentPicker;
  archiver: Archiver;
  locale: DeviceLocale;
  appVersion: string;
  getCurrentTime(): Date;
  generateId(): string;
}
