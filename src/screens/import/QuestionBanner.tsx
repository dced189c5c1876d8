import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Banner} from '../../components/Banner';
import {Chip} from '../../components/Chip';
import {WrapRow} from '../../components/layout/WrapRow';
import {useFormatters} from '../../context/FormatProvider';
import {formatDate} from '../../domain/dateFormatting';
import {parseAmountCell} from '../../domain/import/amountCells';
import type {CellFormat, ImportQuestion} from '../../domain/import/cellFormat';
import {parseDateCell} from '../../domain/import/dateCells';
import {DECIMAL_MARKS} from '../../domain/import/importModel';
import {describeDecimalMark, describeQuestion} from '../../i18n/importMessages';
import type {PreviewChoices} from '../../services/import/csvPreview';
import type {DraftProps} from './useImportDraft';

interface Answer {
  label: string;
  choices: PreviewChoices;
}

function useAnswers(
  question: ImportQuestion,
  {columns, currency, isSignFlipped}: CellFormat,
): Answer[] {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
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
        {
          label: t('importing.question.columns.swap'),
          choices:
            columns.amount === undefined
              ? {
                  columns: {
                    ...columns,
                    debit: columns.credit,
                    credit: columns.debit,
                  },
                }
              : {columns, isSignFlipped: !isSignFlipped},
        },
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
        const amount = parseAmountCell(question.example, {
          decimalMark,
          currency,
        });
        const label =
          'code' in amount
            ? describeDecimalMark(t, decimalMark)
            : formatMoney(amount.magnitudeMinor, currency.code);
        return {label, choices: {decimalMark}};
      });
    case 'debitMarker':
      return [
        ...question.markers.map(debitMarker => ({
          label: t('importing.question.debitMarker.answer', {debitMarker}),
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
  const answers = useAnswers(question, draft.preview.format);
  return (
    <Banner
      tone="warning"
      icon="help-circle-outline"
      {...describeQuestion(t, question)}>
      <WrapRow style={styles.answers}>
        {answers.map(({label, choices}, index) => (
          <Chip key={index} label={label} onPress={() => onChange(choices)} />
        ))}
      </WrapRow>
    </Banner>
  );
}

const styles = StyleSheet.create({
  answers: {alignSelf: 'stretch'},
});
