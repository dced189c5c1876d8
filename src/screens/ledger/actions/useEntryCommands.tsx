import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '../../../components/overlay/toasts';
import {useStableCallback} from '../../../components/useStableCallback';
import {useWrite} from '../../../components/useWrite';
import type {EntryFilter} from '../../../domain/entryFilter';
import type {Entry} from '../../../domain/model';
import {toggleEntryCleared} from '../../../services/entries';
import {EntryEditorSheet} from '../../entry/EntryEditorSheet';
import type {EditorRequest} from '../../entry/entryFormValues';
import type {EntryCommands} from './entryCommands';
import {RowMenu} from './RowMenu';
import {useSavedRow} from './useSavedRow';
import {useUndoableWrites} from './useUndoableWrites';

/**
 * Implements the commands of a list that shows the rows matching `filter`. The
 * screen must render `overlays`. `hiddenRowMessage` replaces the toast for a
 * saved entry that the list does not show.
 */
export function useEntryCommands(
  ledgerId: string,
  filter: EntryFilter | undefined,
  hiddenRowMessage?: string,
) {
  const {t} = useTranslation();
  const runWrite = useWrite();
  const [editorRequest, setEditorRequest] = useState<EditorRequest>();
  const [menuEntry, setMenuEntry] = useState<Entry>();
  const {savedRow, revealEntry} = useSavedRow(filter);
  const undoableWrites = useUndoableWrites({revealEntry, setEditorRequest});

  const toggleCleared = useStableCallback((entry: Entry) =>
    runWrite(context => toggleEntryCleared(context, entry.id)),
  );
  const deleteEntry = useStableCallback(undoableWrites.confirmAndDelete);
  const saveChanges = useStableCallback(undoableWrites.saveChanges);
  const commands = useMemo<EntryCommands>(
    () => ({
      openEditor: setEditorRequest,
      openMenu: setMenuEntry,
      toggleCleared,
      deleteEntry,
      saveChanges,
    }),
    [toggleCleared, deleteEntry, saveChanges],
  );

  async function handleSaved(entryId: string) {
    const {isHiddenByFilter} = await revealEntry(entryId);
    if (isHiddenByFilter) {
      showToast(hiddenRowMessage ?? t('ledger.row.hiddenByFilter'));
    }
  }

  const overlays = (
    <>
      {editorRequest && (
        <EntryEditorSheet
          ledgerId={ledgerId}
          request={editorRequest}
          onSaved={handleSaved}
          onDelete={deleteEntry}
          onClose={() => setEditorRequest(undefined)}
        />
      )}
      {menuEntry && (
        <RowMenu
          entry={menuEntry}
          commands={commands}
          onMoved={revealEntry}
          onClose={() => setMenuEntry(undefined)}
        />
      )}
    </>
  );

  return {commands, savedRow, overlays};
}
