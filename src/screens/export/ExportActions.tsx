import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {useLayout} from '../../components/layout/useLayout';
import {WrapRow} from '../../components/layout/WrapRow';
import {useServiceContext} from '../../context/ServiceProvider';
import type {ExportDestination} from '../../services/export/exportLedgers';

interface ExportActionsProps {
  /** The system's save dialog takes only one file. */
  isSingleFile: boolean;
  disabled: boolean;
  onExport(destination: ExportDestination): void;
}

export function ExportActions({
  isSingleFile,
  disabled,
  onExport,
}: ExportActionsProps) {
  const {t} = useTranslation();
  const {isShort} = useLayout();
  const hasSaveDialog = useServiceContext().fileSaver !== undefined;

  return (
    <WrapRow style={styles.row}>
      <Button
        icon="email-outline"
        label={t('exporting.action.mail')}
        disabled={disabled}
        style={isShort ? styles.button : styles.fullWidthButton}
        onPress={() => onExport('mail')}
      />
      <Button
        variant="tonal"
        icon={hasSaveDialog ? 'share-variant-outline' : 'export-variant'}
        label={t(`exporting.action.${hasSaveDialog ? 'share' : 'shareOrSave'}`)}
        disabled={disabled}
        style={styles.button}
        onPress={() => onExport('share')}
      />
      {hasSaveDialog && isSingleFile && (
        <Button
          variant="tonal"
          icon="tray-arrow-down"
          label={t('exporting.action.save')}
          disabled={disabled}
          style={styles.button}
          onPress={() => onExport('save')}
        />
      )}
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  row: {rowGap: 8},
  button: {flexGrow: 1, maxWidth: '100%'},
  fullWidthButton: {width: '100%'},
});
