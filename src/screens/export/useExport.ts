import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '../../components/overlay/toasts';
import {useTask} from '../../components/useTask';
import {useServiceContext} from '../../context/ServiceProvider';
import {useErrorEscalation} from '../../context/useErrorEscalation';
import type {ExportSelection} from '../../domain/export/statement';
import type {ExportFormat} from '../../domain/model';
import {
  StorageFullError,
  UnusableDatabaseError,
} from '../../ports/storageErrors';
import {PdfRowLimitError} from '../../services/export/writePdfFile';
import {
  exportLedgers,
  type ExportDestination,
  type ExportResult,
} from '../../services/export/exportLedgers';
import type {TaskOptions} from '../../services/tasks';
import {createExportPresentation} from './exportPresentation';

type ExportStage = 'idle' | 'writing' | 'rendering' | 'delivering';

export interface ExportNotice {
  kind:
    | 'mailOpened'
    | 'mailUnavailable'
    | 'mailFailed'
    | 'storageFull'
    | 'exportFailed';
  /** Where the export that led to the notice was to go. */
  destination: ExportDestination;
}

/** Runs one export at a time. Calls `onComplete` when the platform confirms that the files were delivered. */
export function useExport(
  selection: ExportSelection,
  format: ExportFormat,
  onComplete: () => void,
) {
  const {t} = useTranslation();
  const context = useServiceContext();
  const escalateError = useErrorEscalation();
  const {progress = 0, runTask, cancelTask} = useTask();
  const [stage, setStage] = useState<ExportStage>('idle');
  const [notice, setNotice] = useState<ExportNotice>();

  function handleResult(
    {destination, outcome}: ExportResult,
    requestedDestination: ExportDestination,
  ) {
    if (outcome === 'failed') {
      setNotice({kind: 'mailFailed', destination});
    } else if (outcome === 'opened' && destination === 'mail') {
      setNotice({kind: 'mailOpened', destination});
    } else if (outcome !== 'opened' && outcome !== 'cancelled') {
      const isDraft = outcome === 'saved' && destination === 'mail';
      showToast(t(`exporting.result.${isDraft ? 'draftSaved' : outcome}`));
      // After a fallback, the sheet stays open: the share sheet covered the notice that explains it.
      if (destination === requestedDestination) {
        onComplete();
      }
    }
  }

  function handleError(error: unknown, destination: ExportDestination) {
    if (error instanceof UnusableDatabaseError) {
      escalateError(error);
    } else if (error instanceof StorageFullError) {
      setNotice({kind: 'storageFull', destination});
    } else if (!(error instanceof PdfRowLimitError)) {
      // The form itself explains the row limit, once its summary is current.
      setNotice({kind: 'exportFailed', destination});
    }
  }

  async function runExport(
    destination: ExportDestination,
    options: TaskOptions,
  ) {
    const request = {
      ...selection,
      format,
      presentation: createExportPresentation(t),
    };
    try {
      const result = await exportLedgers(context, request, destination, {
        ...options,
        onRenderStart: () => setStage('rendering'),
        onDeliveryStart: () => setStage('delivering'),
        onMailUnavailable: () =>
          setNotice({kind: 'mailUnavailable', destination}),
      });
      handleResult(result, destination);
    } catch (error) {
      // A cancelled PDF keeps rendering, and must not reset the stage of a later export.
      if (options.signal?.aborted) {
        return;
      }
      handleError(error, destination);
    }
    setStage('idle');
  }

  return {
    stage,
    progress,
    notice,
    dismissNotice: () => setNotice(undefined),
    startExport(destination: ExportDestination) {
      setStage('writing');
      runTask(options => runExport(destination, options));
    },
    cancelExport() {
      cancelTask();
      setStage('idle');
    },
  };
}
