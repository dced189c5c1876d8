import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {CurrencyField} from '../../components/form/CurrencyField';
import {TextField} from '../../components/form/TextField';
import {useFormSubmit} from '../../components/form/useFormSubmit';
import {Sheet} from '../../components/overlay/Sheet';
import {useToday} from '../../context/TodayProvider';
import {formatDate} from '../../domain/dateFormatting';
import {validateFileName} from '../../domain/validation';
import {createFile} from '../../services/files';
import {useSetting} from '../../store/store';

interface NewFileSheetProps {
  onCreated(fileId: string): void;
  onClose(): void;
}

export function NewFileSheet({onCreated, onClose}: NewFileSheetProps) {
  const {t} = useTranslation();
  const today = useToday();
  const defaultCurrency = useSetting('defaultCurrency');
  const form = useForm({defaultValues: {name: '', defaultCurrency}});
  const submitForm = useFormSubmit(form, {
    name: 'name',
    currency: 'defaultCurrency',
  });

  const handleCreate = () =>
    submitForm(async (context, values) => {
      const {file} = await createFile(context, values);
      onCreated(file.id);
    });

  return (
    <Sheet
      title={t('files.newFile')}
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('files.create')} onPress={handleCreate} />}>
      <TextField
        control={form.control}
        name="name"
        label={t('files.name')}
        placeholder={t('files.namePlaceholder', {
          year: formatDate(today, 'YYYY'),
        })}
        validateText={validateFileName}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={handleCreate}
      />
      <CurrencyField
        control={form.control}
        name="defaultCurrency"
        label={t('files.defaultCurrency')}
        hint={t('files.defaultCurrencyHint')}
      />
    </Sheet>
  );
}
