import {useMemo, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {FramedInputProps} from '../../components/form/FramedInput';
import {TextField} from '../../components/form/TextField';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {createSuggestionMatcher} from '../../domain/suggestions';
import {
  validateEntryText,
  type EntryTextFieldName,
} from '../../domain/validation';
import {MIN_TOUCH_SIZE} from '../../theme/metrics';
import type {EntryFieldProps} from './entryFormValues';
import {SuggestionChips} from './SuggestionChips';

type FormProps = Pick<EntryFieldProps, 'form'>;

/** Makes a value that the user picked count as typed. */
export const AS_USER_INPUT = {shouldDirty: true, shouldValidate: true};

interface EntryTextFieldProps extends FormProps, FramedInputProps {
  name: EntryTextFieldName;
  label?: string;
  /** Saved when the field is left empty, and shown as its placeholder. */
  defaultText?: string;
  /** The field that the keyboard's Next key moves to. */
  nextName?: EntryTextFieldName;
}

export function EntryTextField({
  form,
  name,
  label,
  defaultText = '',
  nextName,
  ...inputProps
}: EntryTextFieldProps) {
  const {t} = useTranslation();
  return (
    <TextField
      control={form.control}
      name={name}
      label={label ?? t(`entry.${name}`)}
      placeholder={name === 'description' ? defaultText : t('common.optional')}
      validateText={text => validateEntryText(name, text.trim() || defaultText)}
      {...(nextName && {
        enterKeyHint: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => form.setFocus(nextName),
      })}
      {...inputProps}
    />
  );
}

export function ReferenceField({
  form,
  nextCheckNumber,
}: FormProps & {nextCheckNumber: string | undefined}) {
  const {t} = useTranslation();
  const [reference, type] = useWatch({
    control: form.control,
    name: ['reference', 'type'],
  });
  const isNumberOffered =
    nextCheckNumber !== undefined && reference === '' && type !== 'deposit';

  return (
    <EntryTextField
      form={form}
      name="reference"
      nextName="category"
      autoCapitalize="characters"
      autoCorrect={false}
      placeholder={isNumberOffered ? '' : t('common.optional')}
      trailing={
        isNumberOffered && (
          <Touchable
            onPress={() =>
              form.setValue('reference', nextCheckNumber, AS_USER_INPUT)
            }
            style={styles.checkNumberButton}>
            <Text isTabular size="small" weight="semibold" color="accent">
              {t('entry.useCheckNumber', {number: nextCheckNumber})}
            </Text>
          </Touchable>
        )
      }
    />
  );
}

export function CategoryField({
  form,
  categories,
}: FormProps & {categories: string[]}) {
  const typedCategory = useWatch({control: form.control, name: 'category'});
  const matchCategories = useMemo(
    () => createSuggestionMatcher(categories, category => category),
    [categories],
  );
  const [wasFocused, setWasFocused] = useState(false);
  const matches = wasFocused
    ? matchCategories(typedCategory).filter(
        category => category !== typedCategory,
      )
    : [];

  return (
    <>
      <EntryTextField
        form={form}
        name="category"
        nextName="memo"
        onFocus={() => setWasFocused(true)}
      />
      <SuggestionChips
        suggestions={matches.map(category => ({
          label: category,
          onPress: () => form.setValue('category', category, AS_USER_INPUT),
        }))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  checkNumberButton: {minHeight: MIN_TOUCH_SIZE, justifyContent: 'center'},
});
