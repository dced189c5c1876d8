import type {TFunction} from 'i18next';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {Text} from '../../components/Text';
import {
  ArchiveError,
  type BackupDefect,
  type BackupError,
  type RecordLocation,
} from '../../domain/backup/backupError';
import {MAX_BACKUP_MEGABYTES} from '../../domain/backup/format';
import {MAX_LENGTH} from '../../domain/model';
import {truncateText} from '../../domain/text';
import {MAX_WIDTH} from '../../theme/metrics';

function describeDefect(t: TFunction, {code, field}: BackupDefect): string {
  const generalMessage = t(`backup.defect.${code}`);
  return field
    ? t(`backup.invalidField.${field}`, {defaultValue: generalMessage})
    : generalMessage;
}

/** The names are truncated, because the defect may be their length. */
function describeLocation(
  t: TFunction,
  {fileName = '', ledgerName = '', rowNumber}: RecordLocation,
): string {
  return [
    truncateText(fileName, MAX_LENGTH.fileName),
    truncateText(ledgerName, MAX_LENGTH.ledgerName),
    rowNumber && t('backup.row', {rowNumber}),
  ]
    .filter(Boolean)
    .join(' › ');
}

function describeError(t: TFunction, error: BackupError) {
  if (error instanceof ArchiveError) {
    return {
      title: t(`backup.problem.${error.problem}.title`),
      message: t(`backup.problem.${error.problem}.message`, {
        megabytes: MAX_BACKUP_MEGABYTES,
      }),
    };
  }
  return {
    title: t('backup.damagedTitle'),
    message: describeDefect(t, error.defect),
    location: describeLocation(t, error.location),
  };
}

/** Says why a file cannot be restored. `children` are its actions. */
export function BackupRefusal({
  error,
  children,
}: PropsWithChildren<{error: BackupError}>) {
  const {t} = useTranslation();
  const {title, message, location = ''} = describeError(t, error);
  return (
    <EmptyState icon="archive-alert-outline" title={title} message={message}>
      {location !== '' && (
        <Card style={styles.locationCard}>
          <Text size="small" weight="medium" style={styles.location}>
            {location}
          </Text>
        </Card>
      )}
      {children}
      <Text size="small" color="secondaryText" style={styles.note}>
        {t('backup.restore.unchanged')}
      </Text>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  locationCard: {
    maxWidth: MAX_WIDTH.dialog,
    marginBottom: 12,
    paddingVertical: 8,
  },
  location: {textAlign: 'center'},
  note: {marginTop: 12, textAlign: 'center'},
});
