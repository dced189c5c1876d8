/** A notice replaces the sheet's form and buttons, so that it is in view at any window size. */
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Columns} from '../../components/layout/Columns';
import type {ExportDestination} from '../../services/export/exportLedgers';
import type {ExportNotice} from './useExport';

const NOTICE_STYLES = {
  mailOpened: {tone: 'info', icon: 'email-outline', action: 'close'},
  mailUnavailable: {
    tone: 'warning',
    icon: 'email-off-outline',
    action: 'share',
  },
  mailFailed: {tone: 'error', icon: 'email-alert-outline', action: 'share'},
  storageFull: {tone: 'error', icon: 'alert-circle-outline', action: 'retry'},
  exportFailed: {tone: 'error', icon: 'alert-circle-outline', action: 'retry'},
} as const;

export function NoticeBanner({kind}: Pick<ExportNotice, 'kind'>) {
  const {t} = useTranslation();
  const {tone, icon} = NOTICE_STYLES[kind];
  const title = t(`exporting.notice.${kind}.title`);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <Banner
      tone={tone}
      icon={icon}
      title={title}
      message={t(`exporting.notice.${kind}.message`)}
    />
  );
}

interface NoticeActionsProps {
  notice: ExportNotice;
  disabled: boolean;
  onExport(destination: ExportDestination): void;
  onDismiss(): void;
  onClose(): void;
}

export function NoticeActions({
  notice,
  disabled,
  onExport,
  onDismiss,
  onClose,
}: NoticeActionsProps) {
  const {t} = useTranslation();
  const {action} = NOTICE_STYLES[notice.kind];

  function handleRetry() {
    onDismiss();
    onExport(notice.destination);
  }

  const mainButtons = {
    close: {label: t('exporting.done'), onPress: onClose},
    share: {
      label: t('exporting.action.share'),
      icon: 'export-variant',
      onPress: () => onExport('share'),
    },
    retry: {label: t('common.retry'), onPress: handleRetry},
  } as const;

  return (
    <Columns>
      <Button variant="tonal" label={t('common.back')} onPress={onDismiss} />
      <Button {...mainButtons[action]} disabled={disabled} />
    </Columns>
  );
}
