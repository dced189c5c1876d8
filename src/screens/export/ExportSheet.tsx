import {Fragment, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {DateRangeChips} from '../../components/calendar/DateRangeChips';
import {Chip} from '../../components/Chip';
import {Field} from '../../components/form/Field';
import {Columns} from '../../components/layout/Columns';
import {useLayout} from '../../components/layout/useLayout';
import {Sheet} from '../../components/overlay/Sheet';
import {ReadFallback} from '../../components/ReadFallback';
import {SegmentedControl} from '../../components/SegmentedControl';
import {useRead} from '../../context/useRead';
import type {DateRange} from '../../domain/dates';
import {
  exceedsRowLimit,
  EXPORT_SCOPES,
  MAX_PDF_ROW_COUNT,
  type ExportScope,
} from '../../domain/export/statement';
import {EXPORT_FORMATS, type ExportFormat} from '../../domain/model';
import {
  readExportSummary,
  readHasMemos,
} from '../../services/export/exportSummary';
import {useSetting} from '../../store/store';
import {ExportActions} from './ExportActions';
import {NoticeActions, NoticeBanner} from './ExportNoticeView';
import {ExportProgressDialog} from './ExportProgressDialog';
import {FORMAT_ICONS} from './formatIcons';
import {SummaryCard} from './SummaryCard';
import {useExport} from './useExport';

export function ExportSheet({
  ledgerId,
  onClose,
}: {
  ledgerId: string;
  onClose(): void;
}) {
  const {t} = useTranslation();
  const {isShort} = useLayout();
  const [format, setFormat] = useState(useSetting('exportFormat'));
  const [scope, setScope] = useState<ExportScope>('ledger');
  const [range, setRange] = useState<DateRange>();
  const selection = useMemo(
    () => ({ledgerId, scope, range}),
    [ledgerId, scope, range],
  );
  const summaryState = useRead(readExportSummary, selection);
  const summary = summaryState.data;
  const omitsMemos = useRead(
    readHasMemos,
    format === 'csv' ? summary?.statements : undefined,
  ).data;
  const {stage, progress, notice, dismissNotice, startExport, cancelExport} =
    useExport(selection, format, onClose);

  const isBusy = stage !== 'idle';
  const isOverLimit = exceedsRowLimit(format, summary?.statements ?? []);

  function renderOptions() {
    const FieldGroup = isShort ? Columns : Fragment;
    return (
      <>
        {isOverLimit && (
          <Banner
            tone="warning"
            title={t('exporting.rowLimit.title', {limit: MAX_PDF_ROW_COUNT})}
            message={t('exporting.rowLimit.message')}>
            <Chip
              icon={FORMAT_ICONS.csv}
              label={t('exporting.rowLimit.useCsv')}
              onPress={() => setFormat('csv')}
            />
          </Banner>
        )}
        <FieldGroup>
          <Field
            label={t('exporting.format.label')}
            hint={omitsMemos ? t('exporting.memoNote') : undefined}>
            <SegmentedControl<ExportFormat>
              label={t('exporting.format.label')}
              options={EXPORT_FORMATS.map(value => ({
                value,
                label: t(`exporting.format.${value}`),
                icon: FORMAT_ICONS[value],
              }))}
              value={format}
              onChange={setFormat}
            />
          </Field>
          {summary && summary.fileLedgers.length > 1 && (
            <Field label={t('exporting.scope.label')}>
              <SegmentedControl<ExportScope>
                label={t('exporting.scope.label')}
                options={EXPORT_SCOPES.map(value => ({
                  value,
                  label: t(`exporting.scope.${value}`),
                }))}
                value={scope}
                onChange={setScope}
              />
            </Field>
          )}
        </FieldGroup>
        <Field label={t('exporting.dates')}>
          <DateRangeChips
            label={t('exporting.dates')}
            value={range}
            onChange={setRange}
          />
        </Field>
      </>
    );
  }

  const footer = notice ? (
    <NoticeActions
      notice={notice}
      disabled={isBusy}
      onExport={startExport}
      onDismiss={dismissNotice}
      onClose={onClose}
    />
  ) : (
    <ExportActions
      isSingleFile={format === 'pdf' || scope === 'ledger'}
      disabled={!summary || isOverLimit || isBusy}
      onExport={startExport}
    />
  );

  return (
    <>
      <Sheet
        // A new key discards the form's scroll offset, which could hide the notice.
        key={notice?.kind}
        title={t('exporting.title')}
        footer={footer}
        onClose={onClose}>
        {notice ? <NoticeBanner kind={notice.kind} /> : renderOptions()}
        {summary ? (
          <SummaryCard summary={summary} format={format} />
        ) : (
          <ReadFallback state={summaryState} />
        )}
      </Sheet>
      {(stage === 'writing' || stage === 'rendering') && (
        <ExportProgressDialog
          fraction={stage === 'writing' ? progress : undefined}
          onCancel={cancelExport}
        />
      )}
    </>
  );
}
