import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {IconTile} from '../../components/IconTile';
import {useLayout} from '../../components/layout/useLayout';
import {Text} from '../../components/Text';
import type {ImportDraft} from '../../services/import/importDraft';

interface CsvFileCardProps {
  draft: ImportDraft;
  isReading: boolean;
  onChooseFile(): void;
}

export function CsvFileCard({
  draft,
  isReading,
  onChooseFile,
}: CsvFileCardProps) {
  const {t} = useTranslation();
  const {isLargeText} = useLayout();
  const {rows, errors, question} = draft.preview;
  return (
    <Card style={styles.card}>
      {!isLargeText && <IconTile icon="table" />}
      <View style={styles.labels}>
        <Text weight="semibold" numberOfLines={2}>
          {draft.csvFile.name}
        </Text>
        <Text size="small" color="secondaryText">
          {question
            ? t('importing.needsAnswer')
            : t('importing.readyCount', {count: rows.length})}
          {!question && errors.length > 0 && (
            <>
              {' · '}
              <Text size="small" color="error">
                {t('importing.errorCount', {count: errors.length})}
              </Text>
            </>
          )}
        </Text>
      </View>
      <IconButton
        icon="folder-open-outline"
        color="accent"
        label={t('importing.start.chooseAnother')}
        disabled={isReading}
        onPress={onChooseFile}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 12,
    paddingRight: 8,
  },
  labels: {flex: 1},
});
