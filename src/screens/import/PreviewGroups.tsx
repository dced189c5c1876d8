import {useTranslation} from 'react-i18next';
import type {ImportRow} from '../../domain/import/importModel';
import {abbreviateCell, describeCellError} from '../../i18n/importMessages';
import type {CsvPreview} from '../../services/import/csvPreview';
import {EntryRow, LineRow} from './PreviewRows';
import {RowGroup} from './RowGroup';

interface EntryGroupProps {
  title: string;
  hint?: string;
  rows: readonly ImportRow[];
  currency: string;
}

export function EntryGroup({currency, ...groupProps}: EntryGroupProps) {
  return (
    <RowGroup
      {...groupProps}
      renderRow={row => <EntryRow row={row} currency={currency} />}
    />
  );
}

export function ErrorGroup({preview}: {preview: CsvPreview}) {
  const {t} = useTranslation();
  return (
    <RowGroup
      title={t('importing.group.errors')}
      rows={preview.errors}
      renderRow={error => (
        <LineRow
          isError
          lineNumber={error.lineNumber}
          text={describeCellError(t, error, preview.format.currency)}
        />
      )}
    />
  );
}

export function IgnoredLineGroup({preview}: {preview: CsvPreview}) {
  const {t} = useTranslation();
  return (
    <RowGroup
      title={t('importing.group.ignored')}
      rows={preview.ignoredRecords}
      renderRow={({lineNumber, cells}) => (
        <LineRow
          lineNumber={lineNumber}
          text={abbreviateCell(cells.filter(Boolean).join(' · '))}
        />
      )}
    />
  );
}
