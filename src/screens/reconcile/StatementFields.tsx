import type {UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {AmountField} from '../../components/form/AmountField';
import {DateField} from '../../components/form/DateField';
import {SwitchField} from '../../components/form/SwitchRow';
import {Columns} from '../../components/layout/Columns';
import {Sheet} from '../../components/overlay/Sheet';
import type {StatementValues} from '../../store/statementDraftsSlice';

interface StatementFieldsProps {
  form: UseFormReturn<StatementValues>;
  currency: string;
}

export function StatementFields({form, currency}: StatementFieldsProps) {
  const {t} = useTranslation();
  const {control} = form;
  // After a submission, the form validates every change, so a corrected balance loses its error.
  const validateFields = form.handleSubmit(() => undefined);

  return (
    <View style={styles.fields}>
      <Columns>
        <DateField
          control={control}
          name="date"
          label={t('reconcile.statementDate')}
        />
        <AmountField
          allowsZero
          control={control}
          name="balance"
          label={t('reconcile.statementBalance')}
          currencyCode={currency}
          returnKeyType="done"
          onBlur={() => form.getValues('balance') !== '' && validateFields()}
        />
      </Columns>
      <SwitchField
        control={control}
        name="isOverdrawn"
        label={t('common.balanceField.overdrawn')}
      />
    </View>
  );
}

/** Holds the fields in a window that has no room for them above the rows. */
export function StatementSheet({
  onClose,
  ...fieldProps
}: StatementFieldsProps & {onClose(): void}) {
  const {t} = useTranslation();
  return (
    <Sheet
      title={t('reconcile.statement')}
      onClose={onClose}
      footer={
        <Button
          label={t('reconcile.showEntries')}
          onPress={fieldProps.form.handleSubmit(onClose)}
        />
      }>
      <StatementFields {...fieldProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fields: {gap: 4},
});
