import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip} from '../../components/Chip';
import {ChoiceSheet} from '../../components/overlay/MenuSheet';
import {useWrite} from '../../components/useWrite';
import {FILE_SORT_ORDERS} from '../../domain/model';
import {updateSettings} from '../../services/settings';
import {useSetting} from '../../store/store';

export function SortChip() {
  const {t} = useTranslation();
  const runWrite = useWrite();
  const sortOrder = useSetting('sortFilesBy');
  const [isOpen, setIsOpen] = useState(false);
  const title = t('files.sort.title');
  const label = t(`files.sort.${sortOrder}`);

  return (
    <>
      <Chip
        icon="sort"
        label={label}
        aria-label={t('common.labeledValue', {label: title, value: label})}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChoiceSheet
          title={title}
          options={FILE_SORT_ORDERS.map(value => ({
            value,
            title: t(`files.sort.${value}`),
          }))}
          value={sortOrder}
          onChange={sortFilesBy =>
            runWrite(context => updateSettings(context, {sortFilesBy}))
          }
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
