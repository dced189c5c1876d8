import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {showErrorToast} from '../../components/overlay/toasts';
import {useTask} from '../../components/useTask';
import {useServiceContext} from '../../context/ServiceProvider';
import {useErrorEscalation} from '../../context/useErrorEscalation';
import {CsvRefusalError} from '../../domain/import/importModel';
import {describeRefusal} from '../../i18n/importMessages';
import {UnusableDatabaseError} from '../../ports/storageErrors';
import {pickCsvFile} from '../../services/import/csvFile';
import {
  createImportDraft,
  updateImportDraft,
  type ImportDraft,
  type ImportSettings,
} from '../../services/import/importDraft';
import {TaskCancelledError} from '../../services/tasks';
import type {RouteParameters} from '../routes';

/** The props of each part of the preview that can change the settings. */
export interface DraftProps {
  draft: ImportDraft;
  onChange(changes: Partial<ImportSettings>): void;
}

/** Holds the draft of an import. A step that fails or is cancelled leaves the previous draft. */
export function useImportDraft(origin: RouteParameters['Import']) {
  const {t} = useTranslation();
  const context = useServiceContext();
  const escalateError = useErrorEscalation();
  const task = useTask();
  const [draft, setDraft] = useState<ImportDraft>();
  const [pickCount, setPickCount] = useState(0);
  const [refusalMessage, setRefusalMessage] = useState<string>();

  function handleError(error: unknown) {
    if (error instanceof UnusableDatabaseError) {
      escalateError(error);
    } else if (!(error instanceof TaskCancelledError)) {
      const showMessage = draft ? showErrorToast : setRefusalMessage;
      showMessage(
        describeRefusal(
          t,
          error instanceof CsvRefusalError ? error.code : 'unreadable',
        ),
      );
    }
  }

  function chooseFile() {
    task
      .runTask(async options => {
        const csvFile = await pickCsvFile(context, options);
        if (csvFile) {
          const settings = {
            ...origin,
            fallbackDescription: t('importing.noDescription'),
          };
          setDraft(
            await createImportDraft(context, csvFile, settings, options),
          );
          setPickCount(count => count + 1);
        }
      })
      .catch(handleError);
  }

  function changeSettings(changes: Partial<ImportSettings>) {
    if (draft) {
      task
        .runTask(options => updateImportDraft(context, draft, changes, options))
        .then(setDraft, handleError);
    }
  }

  return {draft, pickCount, refusalMessage, task, chooseFile, changeSettings};
}
