import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {DialogFrame, DialogTitle} from '../../components/overlay/Dialog';
import {Section} from '../../components/Section';
import {Text} from '../../components/Text';
import {createStyles} from '../../theme/theme';

const INLINE_ROW_COUNT = 5;

interface RowGroupProps<Row> {
  title: string;
  hint?: string;
  rows: readonly Row[];
  renderRow(row: Row): ReactElement;
}

/** A counted group that shows its first rows, and all of them in a virtualized dialog. Renders nothing without rows. */
export function RowGroup<Row extends {lineNumber: number}>({
  title,
  hint,
  rows,
  renderRow,
}: RowGroupProps<Row>) {
  const {t} = useTranslation();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  if (rows.length === 0) {
    return null;
  }
  const heading = t('importing.group.heading', {title, count: rows.length});
  // A button for one more row would take that row's space.
  const hasMore = rows.length > INLINE_ROW_COUNT + 1;
  const inlineRows = hasMore ? rows.slice(0, INLINE_ROW_COUNT) : rows;
  const closeDialog = () => setIsOpen(false);

  return (
    <Section title={heading}>
      <Card isPadded={false}>
        {hint !== undefined && (
          <Text size="small" color="secondaryText" style={styles.hint}>
            {hint}
          </Text>
        )}
        {inlineRows.map((row, index) => (
          <View
            key={row.lineNumber}
            style={(index > 0 || hint !== undefined) && styles.divided}>
            {renderRow(row)}
          </View>
        ))}
        {hasMore && (
          <View style={styles.divided}>
            <Button
              variant="text"
              label={t('importing.group.showAll', {count: rows.length})}
              onPress={() => setIsOpen(true)}
            />
          </View>
        )}
      </Card>
      {isOpen && (
        <DialogFrame
          hasDivider
          title={heading}
          onRequestClose={closeDialog}
          actions={
            <Button
              variant="text"
              label={t('common.close')}
              onPress={closeDialog}
            />
          }>
          <DialogTitle title={heading} />
          <FlatList
            tabIndex={0}
            data={rows}
            keyExtractor={row => String(row.lineNumber)}
            renderItem={({item}) => (
              <View style={[styles.divided, styles.dialogRow]}>
                {renderRow(item)}
              </View>
            )}
            windowSize={5}
          />
        </DialogFrame>
      )}
    </Section>
  );
}

const useStyles = createStyles(colors => ({
  hint: {paddingHorizontal: 16, paddingVertical: 12},
  dialogRow: {paddingHorizontal: 4},
  divided: {borderTopWidth: 1, borderColor: colors.divider},
}));
