import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {BottomBar} from '../../components/layout/BottomBar';
import {Screen} from '../../components/layout/Screen';
import {ProgressDialog} from '../../components/overlay/ProgressDialog';
import {showToast} from '../../components/overlay/toasts';
import type {PickedDocument} from '../../ports/documentPicker';
import type {ScreenProps} from '../routes';
import {BackupContents} from './BackupContents';
import {BackupRefusal} from './BackupRefusal';
import {useRestore} from './useRestore';

export function RestoreScreen({navigation}: ScreenProps<'Restore'>) {
  const {t} = useTranslation();
  const {state, task, isChoosing, chooseBackup, restorePickedZip} =
    useRestore();

  async function handleRestore(pickedZip: PickedDocument, fileCount: number) {
    if (await restorePickedZip(pickedZip)) {
      showToast(t('backup.restore.restored', {count: fileCount}));
      navigation.popTo('Files');
    }
  }

  function renderChooseButton(label: string) {
    return (
      <Button
        icon="folder-open-outline"
        label={label}
        disabled={isChoosing}
        onPress={chooseBackup}
      />
    );
  }

  function renderContent() {
    if (state.step === 'start') {
      return (
        <EmptyState
          icon="backup-restore"
          title={t('backup.restore.introTitle')}
          message={t('backup.restore.introMessage')}>
          {renderChooseButton(t('backup.restore.choose'))}
        </EmptyState>
      );
    }
    if (state.step === 'refused') {
      return (
        <BackupRefusal error={state.error}>
          {renderChooseButton(t('backup.restore.chooseAnother'))}
        </BackupRefusal>
      );
    }
    const {pickedZip, preview} = state;
    const fileCount = preview.plannedFiles.length;
    return (
      <>
        <BackupContents zipName={pickedZip.name} preview={preview} />
        <BottomBar>
          <Button
            label={t('backup.restore.confirm', {count: fileCount})}
            onPress={() => handleRestore(pickedZip, fileCount)}
          />
        </BottomBar>
      </>
    );
  }

  return (
    <Screen title={t('backup.restore.title')} onBack={navigation.goBack}>
      {renderContent()}
      <ProgressDialog
        title={t(
          state.step === 'preview'
            ? 'backup.restore.restoring'
            : 'backup.restore.checking',
        )}
        task={task}
      />
    </Screen>
  );
}
