import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components/ListRow';
import {useConfirm} from '../../components/overlay/ConfirmProvider';
import {ProgressDialog} from '../../components/overlay/ProgressDialog';
import {Sheet} from '../../components/overlay/Sheet';
import {useTask} from '../../components/useTask';
import {useWrite} from '../../components/useWrite';
import {duplicateFile} from '../../services/duplicateFile';
import {deleteFile, type FileSummary} from '../../services/files';
import {RenameFileSheet} from './FileNameSheets';

/** The menu of one file, and the step that follows it. Calls `onClose` when that step ends. */
export function FileActions({
  summary: {file, ledgers, entryCount},
  onClose,
}: {
  summary: FileSummary;
  onClose(): void;
}) {
  const {t} = useTranslation();
  const runWrite = useWrite();
  const requestConfirmation = useConfirm();
  const task = useTask();
  const [step, setStep] = useState<'menu' | 'rename' | 'duplicate' | 'delete'>(
    'menu',
  );

  async function handleDuplicate() {
    setStep('duplicate');
    await runWrite(context =>
      task.runTask(options =>
        duplicateFile(context, {fileId: file.id}, options),
      ),
    );
    onClose();
  }

  async function handleDelete() {
    setStep('delete');
    const isConfirmed = await requestConfirmation({
      title: t('files.deleteTitle', {name: file.name}),
      message: t('files.deleteMessage', {
        ledgers: t('common.ledgerCount', {count: ledgers.length}),
        entries: t('common.entryCount', {count: entryCount}),
      }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    onClose();
    if (isConfirmed) {
      await runWrite(context => deleteFile(context, file.id));
    }
  }

  return (
    <>
      {step === 'menu' && (
        <Sheet title={file.name} isPadded={false} onClose={onClose}>
          <ListRow
            icon="pencil-outline"
            title={t('files.rename')}
            onPress={() => setStep('rename')}
          />
          <ListRow
            icon="content-copy"
            title={t('common.duplicate')}
            onPress={handleDuplicate}
          />
          <ListRow
            isDestructive
            icon="trash-can-outline"
            title={t('common.delete')}
            onPress={handleDelete}
          />
        </Sheet>
      )}
      {step === 'rename' && <RenameFileSheet file={file} onClose={onClose} />}
      <ProgressDialog title={t('files.copying')} task={task} />
    </>
  );
}
