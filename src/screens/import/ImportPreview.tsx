import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {useConfirm} from '../../components/overlay/ConfirmProvider';
import {ProgressDialog} from '../../components/overlay/ProgressDialog';
import {useDiscardGuard} from '../../components/useDiscardGuard';
import type {ImportResult} from '../../services/import/importRows';
import {CsvFileCard} from './CsvFileCard';
import {DestinationCard} from './DestinationCard';
import {FormatSection} from './FormatSection';
import {ImportActions} from './ImportActions';
import {getImportOutcome} from './importOutcome';
import {MatchGroups} from './MatchGroups';
import {PreviewNotices} from './PreviewNotices';
import {QuestionBanner} from './QuestionBanner';
import {EntryGroup, ErrorGroup, IgnoredLineGroup} from './PreviewGroups';
import {findSignWarning} from './signWarning';
import type {DraftProps} from './useImportDraft';
import {useImportForm} from './useImportForm';
import {useOverruledMatches} from './useOverruledMatches';

interface ImportPreviewProps extends DraftProps {
  /** True while `draft` is being replaced. */
  isReading: boolean;
  onChooseFile(): void;
  onCancel(): void;
  onImported(result: ImportResult): void;
}

export function ImportPreview({
  draft,
  isReading,
  onChange,
  onChooseFile,
  onCancel,
  onImported,
}: ImportPreviewProps) {
  const {t} = useTranslation();
  const requestConfirmation = useConfirm();
  const {preview, plan} = draft;
  const {question} = preview;
  const {overruledLineNumbers, toggleMatch} = useOverruledMatches(
    plan?.ledger.id,
  );
  const outcome = useMemo(
    () => getImportOutcome(draft, overruledLineNumbers),
    [draft, overruledLineNumbers],
  );
  const {control, isDirty, saveTask, submitImport} = useImportForm(
    draft,
    overruledLineNumbers,
    onImported,
  );
  const [initialDraft] = useState(draft);
  useDiscardGuard(
    isDirty || draft !== initialDraft || overruledLineNumbers.size > 0,
  );

  async function handleSubmit() {
    const signWarning = findSignWarning(preview);
    const areSignsConfirmed =
      !signWarning ||
      (await requestConfirmation({
        title: t('importing.confirmSigns.title'),
        message: t(`importing.notice.${signWarning}`),
        confirmLabel: t('importing.confirmSigns.confirm'),
        cancelLabel: t('importing.confirmSigns.cancel'),
      }));
    if (areSignsConfirmed) {
      await submitImport();
    }
  }

  // Other questions leave the rows provisional, and showing them would suggest an answer.
  const showsEntries = !plan && (!question || question.kind === 'columns');

  return (
    <>
      <ScrollContent>
        <CsvFileCard
          draft={draft}
          isReading={isReading}
          onChooseFile={onChooseFile}
        />
        {question ? (
          <QuestionBanner
            question={question}
            draft={draft}
            onChange={onChange}
          />
        ) : (
          <>
            <PreviewNotices draft={draft} onChange={onChange} />
            <DestinationCard
              draft={draft}
              control={control}
              totals={outcome.totals}
              onChange={onChange}
            />

            <ErrorGroup preview={preview} />
          </>
        )}
        {plan && (
          <MatchGroups
            plan={plan}
            outcome={outcome}
            overruledLineNumbers={overruledLineNumbers}
            onToggleMatch={toggleMatch}
          />
        )}
        {showsEntries && (
          <EntryGroup
            title={t('importing.group.firstRows')}
            rows={preview.rows}
            currency={preview.format.currency.code}
          />
        )}
        <FormatSection draft={draft} onChange={onChange} />
        {!question && <IgnoredLineGroup preview={preview} />}
      </ScrollContent>
      <ImportActions
        draft={draft}
        outcome={outcome}
        isReading={isReading}
        onCancel={onCancel}
        onSubmit={handleSubmit}
      />
      <ProgressDialog title={t('importing.saving')} task={saveTask} />
    </>
  );
}
