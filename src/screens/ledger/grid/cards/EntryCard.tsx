import {View} from 'react-native';
import {MoneyText} from '../../../../components/MoneyText';
import {Text} from '../../../../components/Text';
import {Touchable} from '../../../../components/Touchable';
import {useStableCallback} from '../../../../components/useStableCallback';
import {useFormatters} from '../../../../context/FormatProvider';
import {getSignedAmount} from '../../../../domain/balances';
import {createStyles} from '../../../../theme/theme';
import {ClearedCheckbox} from '../ClearedCheckbox';
import {EntryDescription} from '../EntryDescription';
import {CARD_GAP, type CardLayout} from '../gridLayout';
import type {RowProps} from '../gridProps';
import {useRowAccessibility} from '../useRowAccessibility';

export interface EntryCardProps extends RowProps {
  layout: CardLayout;
}

export function EntryCard(props: EntryCardProps) {
  const {row, currency, commands, isHighlighted, layout} = props;
  const styles = useStyles();
  const {formatShortDate} = useFormatters();
  const accessibilityProps = useRowAccessibility(props);
  const toggleCleared = useStableCallback(() => commands.toggleCleared(row));

  const description = <EntryDescription entry={row} weight="semibold" />;
  const date = (
    <Text
      isTabular
      size="small"
      color="secondaryText"
      numberOfLines={1}
      style={layout.isDateBesideAmount ? styles.flexibleText : styles.date}>
      {formatShortDate(row.date)}
    </Text>
  );
  const details = (
    <Text
      size="small"
      color="secondaryText"
      numberOfLines={1}
      style={styles.flexibleText}>
      {[row.reference && `#${row.reference}`, row.category]
        .filter(Boolean)
        .join(' · ')}
    </Text>
  );
  const amount = (
    <MoneyText
      kind="change"
      amountMinor={getSignedAmount(row)}
      currency={currency}
      size={layout.amountSize}
      weight="regular"
    />
  );
  const balance = (
    <MoneyText
      amountMinor={row.runningBalanceMinor}
      currency={currency}
      size={layout.amountSize}
      style={
        !layout.isStacked && [styles.balance, {minWidth: layout.balanceWidth}]
      }
    />
  );

  return (
    <View
      style={[
        styles.card,
        isHighlighted && styles.highlighted,
        {height: layout.rowHeight},
      ]}>
      <ClearedCheckbox
        description={row.description}
        isCleared={row.cleared}
        onToggle={toggleCleared}
      />
      <Touchable
        {...accessibilityProps}
        onPress={() => commands.openEditor({mode: 'edit', entry: row})}
        onLongPress={() => commands.openMenu(row)}
        style={styles.body}>
        <View style={styles.line}>
          {!layout.isDateBesideAmount && date}
          {description}
        </View>
        {layout.isStacked && (
          <View style={[styles.line, styles.amountLine]}>
            {layout.isDateBesideAmount && date}
            {amount}
          </View>
        )}
        <View style={styles.line}>
          {details}
          {!layout.isStacked && amount}
          {balance}
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  card: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  highlighted: {backgroundColor: colors.primaryContainer},
  body: {flex: 1, justifyContent: 'center', gap: 2, paddingRight: CARD_GAP},
  line: {flexDirection: 'row', alignItems: 'center', gap: 4},
  amountLine: {justifyContent: 'flex-end'},
  date: {minWidth: 48, flexShrink: 0, paddingRight: 4},
  flexibleText: {flex: 1},
  balance: {textAlign: 'right'},
}));
