import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../../components/Card';
import {Text} from '../../../../components/Text';
import {MIN_TOUCH_SIZE} from '../../../../theme/metrics';
import {createStyles} from '../../../../theme/theme';
import {CARD_GAP} from '../gridLayout';
import {areRowPropsEqual, type GridProps} from '../gridProps';
import {MonthButton} from '../MonthButton';
import {RowList} from '../RowList';
import {SwipeRow, type SwipeProps} from '../SwipeRow';
import {useGridLayout} from '../useGridLayout';
import {useGridScroll} from '../useGridScroll';
import {EntryCard, type EntryCardProps} from './EntryCard';

const SwipeableCard = memo(function SwipeableCard({
  isSwiped,
  onSwipeChange,
  ...cardProps
}: EntryCardProps & SwipeProps) {
  return (
    <SwipeRow
      entry={cardProps.row}
      commands={cardProps.commands}
      isSwiped={isSwiped}
      onSwipeChange={onSwipeChange}>
      <EntryCard {...cardProps} />
    </SwipeRow>
  );
}, areRowPropsEqual);

/** A card of rows, as tall as they are or as its parent allows. `maxWidth` is that parent's, where it is narrower than the screen. */
export function EntryCardList({
  maxWidth,
  ...gridProps
}: GridProps & {maxWidth?: number}) {
  const {view, commands, savedRow} = gridProps;
  const {t} = useTranslation();
  const styles = useStyles();
  const {cardLayout} = useGridLayout(view, maxWidth);
  const {
    swipedEntryId,
    setSwipedEntryId,
    listKey,
    listProps,
    monthButtonProps,
  } = useGridScroll(gridProps);

  return (
    <Card isPadded={false} style={styles.card}>
      <View style={styles.header}>
        <MonthButton {...monthButtonProps} style={styles.monthButton} />
        {!cardLayout.isStacked && (
          <>
            <Text size="small" weight="semibold" color="secondaryText">
              {t('ledger.column.amount')}
            </Text>
            <Text
              size="small"
              weight="semibold"
              color="secondaryText"
              style={[
                styles.balanceHeading,
                {minWidth: cardLayout.balanceWidth},
              ]}>
              {t('ledger.column.balance')}
            </Text>
          </>
        )}
      </View>
      <RowList
        key={listKey}
        {...listProps}
        rowHeight={cardLayout.rowHeight}
        renderRow={row => (
          <SwipeableCard
            row={row}
            currency={view.ledger.currency}
            commands={commands}
            layout={cardLayout}
            isHighlighted={row.id === savedRow?.entryId}
            isSwiped={row.id === swipedEntryId}
            onSwipeChange={setSwipedEntryId}
          />
        )}
      />
    </Card>
  );
}

const useStyles = createStyles(colors => ({
  card: {flexShrink: 1},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingRight: CARD_GAP,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  monthButton: {flex: 1, minHeight: MIN_TOUCH_SIZE, paddingLeft: 12},
  balanceHeading: {textAlign: 'right'},
}));
