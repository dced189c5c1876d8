import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Banner} from '../../components/Banner';
import {Chip} from '../../components/Chip';
import {WrapRow} from '../../components/layout/WrapRow';
import {formatDate} from '../../domain/dateFormatting';
import type {ImportQuestion} from '../../domain/import/cellFormat';
import {parseDateCell} from '../../domain/import/dateCells';
import {
  DECIMAL_MARKS,
  type ColumnMapping,
} from '../../domain/import/importModel';
import {describeQuestion} from '../../i18n/importMessages';
import type {PreviewChoices} from '../../services/import/csvPreview';
import type {DraftProps} from './useImportDraft';

interface Answer {
  label: string;
  choices: PreviewChoices;
}

function listAnswers(
  t: TFunction,
  question: ImportQuestion,
  columns: ColumnMapping,
): Answer[] {
  switch (question.kind) {
    case 'encoding':
      return [
        {
          label: t('importing.encoding.windows-1252'),
          choices: {encoding: 'windows-1252'},
        },
      ];
    case 'missingColumn':
      return [];
    case 'columns':
      return [
        {label: t('importing.question.columns.confirm'), choices: {columns}},
      ];
    case 'dateOrder':
      return question.orders.map(dateOrder => {
        const date = parseDateCell(question.example, dateOrder);
        // The month is spelled out, because the user's date format may be numeric too.
        const label = date
          ? formatDate(date, 'MMM D, YYYY')
          : t(`importing.dateOrder.${dateOrder}`);
        return {label, choices: {dateOrder}};
      });
    case 'decimalMark':
      return DECIMAL_MARKS.map(decimalMark => {
        const [integerText = '', fractionText] =
          question.example.split(decimalMark);
        const label = t(
          `importing.question.decimalMark.${fractionText ? 'decimals' : 'thousands'}`,
          {
            value: integerText.replace(/\D/g, ''),
          },
        );
        return {label, choices: {decimalMark}};
      });
    case 'debitMarker':
      return [
        ...question.markers.map(debitMarker => ({
          label: debitMarker,
          choices: {debitMarker},
        })),
        {
          label: t('importing.question.debitMarker.neither'),
          choices: {columns: {...columns, marker: undefined}},
        },
      ];
  }
}

export function QuestionBanner({
  question,
  draft,
  onChange,
}: DraftProps & {question: ImportQuestion}) {
  const {t} = useTranslation();
  return (
    <Banner
      tone="warning"
      icon="help-circle-outline"
      {...describeQuestion(t, question)}>
      <WrapRow style={styles.answers}>
        {listAnswers(t, question, draft.preview.format.columns).map(
          ({label, choices}, index) => (
            <Chip key={index} label={label} onPress={() => onChange(choices)} />
          ),
        )}
      </WrapRow>
    </Banner>
  );
}

const styles = StyleSheet.create({
  answers: {alignSelf: 'stretch'},
});
