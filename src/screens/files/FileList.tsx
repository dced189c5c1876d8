import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {Button} from '../../components/Button';
import {useLayout} from '../../components/layout/useLayout';
import {useSafePadding} from '../../components/layout/useSafePadding';
import {Text} from '../../components/Text';
import {compareFiles} from '../../domain/fileSorting';
import type {FileSummary} from '../../services/files';
import {useSetting} from '../../store/store';
import {RADIUS, SCREEN_PADDING} from '../../theme/metrics';
import {createStyles} from '../../theme/theme';
import {FileActions} from './FileActions';
import {FileCard} from './FileCard';
import {SortChip} from './SortChip';

const MAX_LIST_WIDTH = 1000;
const MIN_TWO_COLUMN_WIDTH = 720;

interface FileListProps {
  summaries: FileSummary[];
  onOpenFile(fileId: string): void;
  onNewFile(): void;
}

export function FileList({summaries, onOpenFile, onNewFile}: FileListProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {width, fontScale} = useLayout();
  const listPadding = useSafePadding(SCREEN_PADDING / 2, 8);
  const buttonPadding = useSafePadding(16, 16);
  const sortOrder = useSetting('sortFilesBy');
  const [menuSummary, setMenuSummary] = useState<FileSummary>();

  const sortedSummaries = [...summaries].sort((first, second) =>
    compareFiles(first.file, second.file, sortOrder),
  );
  const hasTwoColumns = width / fontScale >= MIN_TWO_COLUMN_WIDTH;

  return (
    <>
      <ScrollView contentContainerStyle={listPadding}>
        <View style={styles.list}>
          <View style={styles.heading}>
            <Text role="heading" size="title" weight="semibold">
              {t('files.title')}
            </Text>
            <SortChip />
          </View>
          {sortedSummaries.map(summary => (
            <View
              key={summary.file.id}
              style={[styles.item, hasTwoColumns && styles.halfWidthItem]}>
              <FileCard
                summary={summary}
                onOpen={() => onOpenFile(summary.file.id)}
                onOpenMenu={() => setMenuSummary(summary)}
              />
            </View>
          ))}
        </View>
      </ScrollView>
      <View style={[styles.buttonCorner, buttonPadding]}>
        <Button
          isPill
          isLarge
          icon="plus"
          label={t('files.newFile')}
          onPress={onNewFile}
          style={styles.button}
        />
      </View>
      {menuSummary && (
        <FileActions
          summary={menuSummary}
          onClose={() => setMenuSummary(undefined)}
        />
      )}
    </>
  );
}

const useStyles = createStyles(colors => ({
  list: {
    width: '100%',
    maxWidth: MAX_LIST_WIDTH,
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    // Lets the last card scroll clear of the floating button.
    paddingBottom: 80,
  },
  heading: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: 12,
    paddingRight: SCREEN_PADDING / 2,
  },
  item: {width: '100%', padding: SCREEN_PADDING / 2},
  halfWidthItem: {width: '50%'},
  buttonCorner: {
    position: 'absolute',
    right: 0,
    bottom: 4,
    pointerEvents: 'box-none',
  },
  button: {borderRadius: RADIUS.pill, boxShadow: `0 4px 12px ${colors.shadow}`},
}));
