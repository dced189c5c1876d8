import type {Entry, EntryFields} from '../../../domain/model';
import type {EditorRequest} from '../../entry/entryFormValues';

/** What a row can ask of its screen. The object keeps its identity, so that rows stay memoized. */
export interface EntryCommands {
  openEditor(request: EditorRequest): void;
  openMenu(entry: Entry): void;
  toggleCleared(entry: Entry): void;
  /** Asks first, and offers Undo. */
  deleteEntry(entry: Entry): void;
  /** Saves an inline edit and offers Undo. Resolves to false when the write failed. */
  saveChanges(entry: Entry, changes: Partial<EntryFields>): Promise<boolean>;
}
