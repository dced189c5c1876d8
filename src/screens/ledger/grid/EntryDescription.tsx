import {useTranslation} from 'react-i18next';
import {Icon} from '../../../components/Icon';
import {Text, type TextProps} from '../../../components/Text';
import {useToday} from '../../../context/TodayProvider';
import type {Entry} from '../../../domain/model';
import {createStyles} from '../../../theme/theme';

function FutureTag() {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Text size="caption" weight="semibold" color="warning" style={styles.tag}>
      {t('ledger.row.future')}
    </Text>
  );
}

/** The description with its transfer and memo marks and its "future" tag. Its parent is a row with a gap. */
export function EntryDescription({
  entry,
  ...textProps
}: TextProps & {entry: Entry}) {
  const styles = useStyles();
  const today = useToday();
  return (
    <>
      <Text numberOfLines={1} {...textProps} style={styles.description}>
        {entry.description}
      </Text>
      {entry.transferId !== null && (
        <Icon name="swap-horizontal" size={16} color="accent" />
      )}
      {entry.memo !== '' && <Icon name="note-text-outline" size={14} />}
      {entry.date > today && <FutureTag />}
    </>
  );
}

const useStyles = createStyles(colors => ({
  description: {flexShrink: 1, minWidth: 0},
  tag: {
    flexShrink: 0,
    overflow: 'hidden',
    paddingHorizontal: 4,
    borderRadius: 4,
    backgroundColor: colors.warningContainer,
  },
}));
