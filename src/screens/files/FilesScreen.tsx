import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/layout/Screen';
import {MenuSheet} from '../../components/overlay/MenuSheet';
import {ReadFallback} from '../../components/ReadFallback';
import {useRead} from '../../context/useRead';
import {listFileSummaries, toFileOutline} from '../../services/files';
import type {ScreenProps} from '../routes';
import {FileList} from './FileList';
import {NewFileSheet} from './NewFileSheet';

export function FilesScreen({navigation}: ScreenProps<'Files'>) {
  const {t} = useTranslation();
  const summaries = useRead(listFileSummaries);
  const [openSheet, setOpenSheet] = useState<'menu' | 'newFile'>();

  const closeSheet = () => setOpenSheet(undefined);
  const handleNewFile = () => setOpenSheet('newFile');
  const handleRestore = () => navigation.navigate('Restore');

  function handleOpenFile(fileId: string) {
    closeSheet();
    const summary = summaries.data?.find(({file}) => file.id === fileId);
    navigation.navigate('FileView', {
      fileId,
      initialOutline: summary && toFileOutline(summary.file, summary.ledgers),
    });
  }

  function renderContent() {
    if (!summaries.data) {
      return <ReadFallback state={summaries} />;
    }
    if (summaries.data.length === 0) {
      return (
        <EmptyState
          icon="notebook-outline"
          title={t('files.empty.title')}
          message={t('files.empty.message')}>
          <Button
            icon="plus"
            label={t('files.newFile')}
            onPress={handleNewFile}
          />
          <Button
            variant="text"
            label={t('files.restore')}
            onPress={handleRestore}
          />
        </EmptyState>
      );
    }
    return (
      <FileList
        summaries={summaries.data}
        onOpenFile={handleOpenFile}
        onNewFile={handleNewFile}
      />
    );
  }

  return (
    <Screen
      title={t('common.appName')}
      actions={
        <>
          <IconButton
            icon="cog-outline"
            color="onAppBar"
            label={t('files.settings')}
            onPress={() => navigation.navigate('Settings')}
          />
          <IconButton
            icon="dots-vertical"
            color="onAppBar"
            label={t('files.menu')}
            onPress={() => setOpenSheet('menu')}
          />
        </>
      }>
      {renderContent()}
      {openSheet === 'newFile' && (
        <NewFileSheet onCreated={handleOpenFile} onClose={closeSheet} />
      )}
      {openSheet === 'menu' && (
        <MenuSheet
          title={t('files.title')}
          onClose={closeSheet}
          items={[
            {
              icon: 'file-import-outline',
              title: t('files.importCsv'),
              onPress: () => navigation.navigate('Import'),
            },
            {
              icon: 'backup-restore',
              title: t('files.restore'),
              onPress: handleRestore,
            },
          ]}
        />
      )}
    </Screen>
  );
}
