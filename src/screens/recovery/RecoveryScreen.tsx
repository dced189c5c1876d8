import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/layout/Screen';
import type {Dependencies} from '../../ports/dependencies';
import {
  StorageFullError,
  UnusableDatabaseError,
} from '../../ports/storageErrors';
import {UnusableDatabaseNotice} from './UnusableDatabaseNotice';

interface RecoveryScreenProps {
  error: unknown;
  dependencies: Dependencies;
  onRetry(): void;
}

/** Renders outside the service, format and overlay providers, and so cannot use their hooks. */
export function RecoveryScreen({
  error,
  dependencies,
  onRetry,
}: RecoveryScreenProps) {
  const {t} = useTranslation();
  const cause =
    error instanceof StorageFullError ? 'storageFull' : 'unexpected';

  return (
    <Screen title={t('common.appName')}>
      {error instanceof UnusableDatabaseError ? (
        <UnusableDatabaseNotice
          problem={error.problem}
          dependencies={dependencies}
        />
      ) : (
        <EmptyState
          icon={cause === 'storageFull' ? 'harddisk' : 'alert-circle-outline'}
          title={t(`recovery.${cause}.title`)}
          message={t(`recovery.${cause}.message`)}>
          <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
        </EmptyState>
      )}
    </Screen>
  );
}
