import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {
  assignColumnRole,
  findColumnRole,
} from '../../domain/import/columnMapping';
import {COLUMN_ROLES, getCell} from '../../domain/import/importModel';
import {abbreviateCell} from '../../i18n/importMessages';
import {ChoiceListRow} from './ChoiceListRow';
import type {DraftProps} from './useImportDraft';

const MAX_UNFOLDED_COLUMN_COUNT = 9;
const ROLE_OPTIONS = [...COLUMN_ROLES, 'unused'] as const;

/** Lists the file's columns with a sample cell and their role. A wide file shows its unused columns on request. */
export function ColumnsCard({draft, onChange}: DraftProps) {
  const {t} = useTranslation();
  const {table, format, question} = draft.preview;
  const [isExpanded, setIsExpanded] = useState(false);
  const showsAll =
    isExpanded ||
    table.columnCount <= MAX_UNFOLDED_COLUMN_COUNT ||
    question?.kind === 'missingColumn';
  const columns = Array.from({length: table.columnCount}, (_, index) => ({
    index,
    role: findColumnRole(format.columns, index),
    heading: getCell(table.header ?? [], index),
    sampleCell: table.sampleRows.find(cells => cells[index])?.[index] ?? '',
  })).filter(({role}) => showsAll || role);

  return (
    <Card isPadded={false}>
      {columns.map(({index, role, heading, sampleCell}, position) => (
        <ChoiceListRow
          key={index}
          title={
            abbreviateCell(heading) ||
            t('importing.format.column', {columnNumber: index + 1})
          }
          subtitle={
            abbreviateCell(sampleCell) || t('importing.format.emptyColumn')
          }
          hasTopDivider={position > 0}
          values={ROLE_OPTIONS}
          value={role ?? 'unused'}
          getLabel={option => t(`importing.role.${option}`)}
          onChange={option =>
            onChange({
              columns: assignColumnRole(
                format.columns,
                index,
                option === 'unused' ? undefined : option,
              ),
              ...(option === 'marker' && {debitMarker: undefined}),
            })
          }
        />
      ))}
      {columns.length < table.columnCount && (
        <ListRow
          hasTopDivider
          title={t('importing.format.unusedColumns', {
            count: table.columnCount - columns.length,
          })}
          trailingIcon="chevron-down"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}
