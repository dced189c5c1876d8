import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {TextField} from '../../components/form/TextField';
import {useFormSubmit} from '../../components/form/useFormSubmit';
import {ProgressDialog} from '../../components/overlay/ProgressDialog';
import {Sheet} from '../../components/overlay/Sheet';
import {showToast} from '../../components/overlay/toasts';
import {useTask} from '../../components/useTask';
import {useRead} from '../../context/useRead';
import type {LedgerFile} from '../../domain/model';
import {validateFileName} from '../../domain/validation';
import {duplicateFile, readCopyName} from '../../services/duplicateFile';
import {renameFile} from '../../services/files';
import type {ServiceContext} from '../../services/serviceContext';

interface FileNameSheetProps {
  title: string;
  initialName: string;
  saveName(context: ServiceContext, name: string): Promise<void>;
  onClose(): void;
}

function FileNameSheet({
  title,
  initialName,
  saveName,
  onClose,
}: FileNameSheetProps) {
  const {t} = useTranslation();
  const form = useForm({defaultValues: {name: initialName}});
  const submitForm = useFormSubmit(form, {name: 'name'});

  const handleSave = () =>
    submitForm(async (context, {name}) => {
      await saveName(context, name);
      onClose();
    });

  return (
    <Sheet
      title={title}
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={handleSave} />}>
      <TextField
        control={form.control}
        name="name"
        label={t('files.name')}
        validateText={validateFileName}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={handleSave}
      />
    </Sheet>
  );
}

interface FileSheetProps {
  file: Pick<LedgerFile, 'id' | 'name'>;
  onClose(): void;
}

export function RenameFileSheet({file, onClose}: FileSheetProps) {
  const {t} = useTranslation();
  return (
    <FileNameSheet
      title={t('files.renameTitle')}
      initialName={file.name}
      saveName={(context, name) => renameFile(context, file.id, name)}
      onClose={onClose}
    />
  );
}

export function SaveCopySheet({file, onClose}: FileSheetProps) {
  const {t} = useTranslation();
  const task = useTask();
  const copyName = useRead(readCopyName, file.name);

  async function saveCopy(context: ServiceContext, name: string) {
    const copy = await task.runTask(options =>
      duplicateFile(context, {fileId: file.id, name}, options),
    );
    showToast(t('files.copied', {name: copy.name}));
  }

  if (copyName.data === undefined && !copyName.hasFailed) {
    return null;
  }
  return (
    <>
      <FileNameSheet
        title={t('files.saveAsCopy')}
        initialName={copyName.data ?? ''}
        saveName={saveCopy}
        onClose={onClose}
      />
      <ProgressDialog title={t('files.copying')} task={task} />
    </>
  );
}
