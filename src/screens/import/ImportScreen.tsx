import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/layout/Screen';
import {ProgressDialog} from '../../components/overlay/ProgressDialog';
import {showToast} from '../../components/overlay/toasts';
import type {ImportResult} from '../../services/import/importRows';
import {activateLedger, setFilter} from '../../store/fileViewSlice';
import {useAppDispatch} from '../../store/store';
import type {ScreenProps} from '../routes';
import {ImportPreview} from './ImportPreview';
import {useImportDraft} from './useImportDraft';

export function ImportScreen({navigation, route}: ScreenProps<'Import'>) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {draft, pickCount, refusalMessage, task, chooseFile, changeSettings} =
    useImportDraft(route.params);
  const isReading = task.progress !== undefined;

  function handleImported({ledger, addedCount, matchedCount}: ImportResult) {
    const {id: ledgerId, fileId} = ledger;
    dispatch(activateLedger({fileId, ledgerId}));
    dispatch(setFilter({ledgerId, filter: undefined}));
    navigation.popTo('FileView', {fileId});
    showToast(
      matchedCount > 0
        ? t('importing.done.matched', {addedCount, matchedCount})
        : t('importing.done.added', {count: addedCount}),
    );
  }

  return (
    <Screen title={t('importing.title')} onBack={navigation.goBack}>
      {draft ? (
        <ImportPreview
          key={pickCount}
          draft={draft}
          isReading={isReading}
          onChange={changeSettings}
          onChooseFile={chooseFile}
          onCancel={navigation.goBack}
          onImported={handleImported}
        />
      ) : (
        <EmptyState
          icon={refusalMessage ? 'file-alert-outline' : 'file-import-outline'}
          title={t(
            refusalMessage ? 'importing.refusalTitle' : 'importing.start.title',
          )}
          message={refusalMessage ?? t('importing.start.message')}>
          <Button
            icon="folder-open-outline"
            label={t(
              refusalMessage
                ? 'importing.start.chooseAnother'
                : 'importing.start.choose',
            )}
            disabled={isReading}
            onPress={chooseFile}
          />
        </EmptyState>
      )}
      {/* Progress stays at 0 while the picker is open, and for a change that needs only one chunk. */}
      {task.progress !== 0 && (
        <ProgressDialog title={t('importing.reading')} task={task} />
      )}
    </Screen>
  );
}
