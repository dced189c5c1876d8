import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Columns} from '../../components/layout/Columns';
import {useLayout} from '../../components/layout/useLayout';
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

  const mailButton = (
    <Button
      icon="email-outline"
      label={t('exporting.action.mail')}
      disabled={disabled}
      onPress={() => onExport('mail')}
    />
  );
  const shareButton = (
    <Button
      variant="tonal"
      icon={hasSaveDialog ? 'share-variant-outline' : 'export-variant'}
      label={t(
        hasSaveDialog
          ? 'exporting.action.share'
          : 'exporting.action.shareOrSave',
      )}
      disabled={disabled}
      onPress={() => onExport('share')}
    />
  );
  const saveButton = hasSaveDialog && isSingleFile && (
    <Button
      variant="tonal"
      icon="tray-arrow-down"
      label={t('exporting.action.save')}
      disabled={disabled}
      onPress={() => onExport('save')}
    />
  );

  return (
    <>
      {!isShort && mailButton}
      <Columns>
        {isShort && mailButton}
        {shareButton}
        {saveButton}
      </Columns>
    </>
  );
}
