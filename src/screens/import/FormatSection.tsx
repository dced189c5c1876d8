import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {SwitchRow} from '../../components/form/SwitchRow';
import {ListRow} from '../../components/ListRow';
import {Section} from '../../components/Section';
import {
  CSV_ENCODINGS,
  DATE_ORDERS,
  DECIMAL_MARKS,
} from '../../domain/import/importModel';
import {describeDecimalMark} from '../../i18n/importMessages';
import {ChoiceListRow} from './ChoiceListRow';
import {ColumnsCard} from './ColumnsCard';
import type {DraftProps} from './useImportDraft';

function FormatCard({draft, onChange}: DraftProps) {
  const {t} = useTranslation();
  const {format, question} = draft.preview;
  return (
    <Card isPadded={false}>
      {!format.isOwnFormat && (
        <View style={styles.switchRow}>
          <SwitchRow
            label={t('importing.format.flipSigns')}
            hint={t('importing.format.flipSignsHint')}
            value={format.isSignFlipped}
            onChange={isSignFlipped => onChange({isSignFlipped})}
          />
        </View>
      )}
      <ChoiceListRow
        title={t('importing.format.dateOrder')}
        hasTopDivider={!format.isOwnFormat}
        values={DATE_ORDERS}
        value={question?.kind === 'dateOrder' ? undefined : format.dateOrder}
        getLabel={order => t(`importing.dateOrder.${order}`)}
        onChange={dateOrder => onChange({dateOrder})}
      />
      <ChoiceListRow
        title={t('importing.format.decimalMark')}
        hasTopDivider
        values={DECIMAL_MARKS}
        value={
          question?.kind === 'decimalMark' ? undefined : format.decimalMark
        }
        getLabel={mark => describeDecimalMark(t, mark)}
        onChange={decimalMark => onChange({decimalMark})}
      />
      <ChoiceListRow
        title={t('importing.format.encoding')}
        hasTopDivider
        values={CSV_ENCODINGS}
        value={draft.settings.encoding ?? 'utf-8'}
        getLabel={encoding => t(`importing.encoding.${encoding}`)}
        onChange={encoding => onChange({encoding})}
      />
    </Card>
  );
}

/** Shows how the file was read, for correction. The app's own format needs none, so it starts collapsed. */
export function FormatSection(props: DraftProps) {
  const {t} = useTranslation();
  const {format, question} = props.draft.preview;
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Section title={t('importing.format.title')}>
      {format.isOwnFormat && !question && !isExpanded ? (
        <Card isPadded={false}>
          <ListRow
            title={t('importing.format.ownFormat')}
            subtitle={t('importing.format.ownFormatHint')}
            trailingIcon="chevron-down"
            onPress={() => setIsExpanded(true)}
          />
        </Card>
      ) : (
        <>
          {question?.kind !== 'encoding' && <ColumnsCard {...props} />}
          <FormatCard {...props} />
        </>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  switchRow: {paddingHorizontal: 16, paddingVertical: 8},
});
