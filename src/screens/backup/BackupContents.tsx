import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Banner} from '../../components/Banner';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {IconTile} from '../../components/IconTile';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {useLayout} from '../../components/layout/useLayout';
import {Section} from '../../components/Section';
import {Text} from '../../components/Text';
import {useFormatters} from '../../context/FormatProvider';
import {countEntries} from '../../domain/backup/format';
import type {PlannedFile} from '../../domain/backup/restorePlan';
import {toLocalDate} from '../../domain/dates';
import type {RestorePreview} from '../../services/backup/previewRestore';
import {createStyles} from '../../theme/theme';

function PlannedFileRow({
  file,
  copyName,
  hasTopDivider,
}: PlannedFile & {hasTopDivider: boolean}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {isLargeText} = useLayout();
  const counts = [
    t('common.ledgerCount', {count: file.ledgers.length}),
    t('common.entryCount', {count: countEntries([file])}),
  ];

  return (
    <View
      accessible
      style={[styles.row, styles.fileRow, hasTopDivider && styles.divided]}>
      {!isLargeText && (
        <Icon name="notebook-outline" size={22} color="accent" />
      )}
      <View style={styles.texts}>
        <Text weight="semibold">{file.name}</Text>
        <Text size="small" color="secondaryText">
          {counts.join(' · ')}
        </Text>
        {copyName !== undefined && (
          <Text size="small" weight="medium" color="warning">
            {t('backup.restore.addedAsCopy', {name: copyName})}
          </Text>
        )}
      </View>
    </View>
  );
}

interface BackupContentsProps {
  zipName: string;
  preview: RestorePreview;
}

/** What a validated backup holds, and how each file will be added. */
export function BackupContents({
  zipName,
  preview: {createdAt, plannedFiles, includesSettings},
}: BackupContentsProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {isLargeText} = useLayout();
  const {formatDate} = useFormatters();

  const date = formatDate(toLocalDate(new Date(createdAt)));
  const files = plannedFiles.map(({file}) => file);
  const copyCount = plannedFiles.filter(({copyName}) => copyName).length;
  const counts = [
    t('backup.fileCount', {count: files.length}),
    t('common.entryCount', {count: countEntries(files)}),
  ];

  return (
    <ScrollContent>
      <Card accessible style={styles.row}>
        {!isLargeText && <IconTile icon="archive-check-outline" />}
        <View style={styles.texts}>
          <Text weight="semibold">{t('backup.restore.madeOn', {date})}</Text>
          <Text size="small">{counts.join(' · ')}</Text>
          <Text size="small" color="secondaryText">
            {zipName}
          </Text>
        </View>
      </Card>
      {copyCount > 0 && (
        <Banner
          tone="info"
          icon="content-copy"
          title={t('backup.restore.copiesTitle', {count: copyCount})}
          message={t('backup.restore.copiesMessage')}
        />
      )}
      {files.length > 0 && (
        <Section title={t('backup.restore.filesToAdd')}>
          <Card isPadded={false}>
            {plannedFiles.map((plannedFile, index) => (
              <PlannedFileRow
                key={plannedFile.file.id}
                {...plannedFile}
                hasTopDivider={index > 0}
              />
            ))}
          </Card>
        </Section>
      )}
      <Text size="small" color="secondaryText" style={styles.settingsNote}>
        {t(
          includesSettings
            ? 'backup.restore.settingsRestored'
            : 'backup.restore.settingsKept',
        )}
      </Text>
    </ScrollContent>
  );
}

const useStyles = createStyles(colors => ({
  row: {flexDirection: 'row', alignItems: 'center'},
  fileRow: {gap: 16, paddingHorizontal: 16, paddingVertical: 12},
  divided: {borderTopWidth: 1, borderColor: colors.divider},
  texts: {flex: 1, gap: 2},
  settingsNote: {paddingHorizontal: 4},
}));
