import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {CurrencyPicker} from '../../components/form/CurrencyPicker';
import {ListRow} from '../../components/ListRow';
import {ChoiceSheet} from '../../components/overlay/MenuSheet';
import {Section} from '../../components/Section';
import {useToday} from '../../context/TodayProvider';
import {formatDate} from '../../domain/dateFormatting';
import {DATE_FORMATS} from '../../domain/dates';
import type {Settings} from '../../domain/model';
import {useSetting} from '../../store/store';

export function PreferencesSection({
  onChange,
}: {
  onChange(changes: Partial<Settings>): void;
}) {
  const {t} = useTranslation();
  const today = useToday();
  const defaultCurrency = useSetting('defaultCurrency');
  const dateFormat = useSetting('dateFormat');
  const [openPicker, setOpenPicker] = useState<'currency' | 'dateFormat'>();

  const closePicker = () => setOpenPicker(undefined);

  return (
    <Section title={t('settings.preferences')}>
      <Card isPadded={false}>
        <ListRow
          icon="cash-multiple"
          title={t('settings.defaultCurrency')}
          value={defaultCurrency}
          trailingIcon="chevron-right"
          onPress={() => setOpenPicker('currency')}
        />
        <ListRow
          hasTopDivider
          icon="calendar-blank-outline"
          title={t('settings.dateFormat')}
          value={formatDate(today, dateFormat)}
          trailingIcon="chevron-right"
          onPress={() => setOpenPicker('dateFormat')}
        />
      </Card>
      {openPicker === 'currency' && (
        <CurrencyPicker
          value={defaultCurrency}
          onChange={value => onChange({defaultCurrency: value})}
          onClose={closePicker}
        />
      )}
      {openPicker === 'dateFormat' && (
        <ChoiceSheet
          title={t('settings.dateFormat')}
          options={DATE_FORMATS.map(value => ({
            value,
            title: formatDate(today, value),
            // On a date such as 03/03, two formats have the same example.
            subtitle: t(`settings.dateOrder.${value}`),
          }))}
          value={dateFormat}
          onChange={value => onChange({dateFormat: value})}
          onClose={closePicker}
        />
      )}
    </Section>
  );
}
