import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/layout/Screen';
import {MenuSheet} from '../../components/overlay/MenuSheet';
import {ReadFallback} from '../../components/ReadFallback';
import {useRead} from '../../context/useRead';
import {readFileOutline} from '../../services/files';
import {useAppSelector} from '../../store/store';
import {RenameFileSheet, SaveCopySheet} from '../files/FileNameSheets';
import type {ScreenProps} from '../routes';
import {LedgerPane} from './LedgerPane';
import {LedgerTabs} from './LedgerTabs';

export function FileViewScreen({navigation, route}: ScreenProps<'FileView'>) {
  const {fileId, initialOutline} = route.params;
  const {t} = useTranslation();
  const outline = useRead(readFileOutline, fileId, initialOutline);
  const selectedLedgerId = useAppSelector(
    state => state.fileView.activeLedgerIdsByFileId[fileId],
  );
  const [openSheet, setOpenSheet] = useState<'menu' | 'rename' | 'copy'>();

  const closeSheet = () => setOpenSheet(undefined);
  const file = outline.data;
  const activeLedger =
    file?.ledgers.find(({id}) => id === selectedLedgerId) ?? file?.ledgers[0];

  if (!file || !activeLedger) {
    return (
      <Screen title="" onBack={navigation.goBack}>
        <ReadFallback state={outline} />
      </Screen>
    );
  }

  const ledgerId = activeLedger.id;
  return (
    <Screen
      title={file.name}
      onBack={navigation.goBack}
      tabs={<LedgerTabs file={file} activeLedgerId={ledgerId} />}
      actions={
        <IconButton
          icon="dots-vertical"
          color="onAppBar"
          label={t('ledger.fileMenu')}
          onPress={() => setOpenSheet('menu')}
        />
      }>
      <LedgerPane
        key={ledgerId}
        ledgerId={ledgerId}
        isOnlyLedger={file.ledgers.length === 1}
        onNavigate={screenName => navigation.navigate(screenName, {ledgerId})}
      />
      {openSheet === 'menu' && (
        <MenuSheet
          title={file.name}
          onClose={closeSheet}
          items={[
            {
              icon: 'file-import-outline',
              title: t('files.importCsv'),
              onPress: () => navigation.navigate('Import', {fileId, ledgerId}),
            },
            {
              icon: 'content-copy',
              title: t('files.saveAsCopy'),
              onPress: () => setOpenSheet('copy'),
            },
            {
              icon: 'pencil-outline',
              title: t('files.renameTitle'),
              onPress: () => setOpenSheet('rename'),
            },
          ]}
        />
      )}
      {openSheet === 'rename' && (
        <RenameFileSheet file={file} onClose={closeSheet} />
      )}
      {openSheet === 'copy' && (
        <SaveCopySheet file={file} onClose={closeSheet} />
      )}
    </Screen>
  );
}
