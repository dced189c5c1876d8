import {View} from 'react-native';
import {useLayout} from '../../../../components/layout/useLayout';
import {MoneyText} from '../../../../components/MoneyText';
import {Text} from '../../../../components/Text';
import {useFormatters} from '../../../../context/FormatProvider';
import {COLUMNS} from '../../../../domain/columns';
import type {LedgerView} from '../../../../services/ledgerView';
import {MIN_TOUCH_SIZE} from '../../../../theme/metrics';
import {createStyles} from '../../../../theme/theme';
import type {TableLayout} from '../gridLayout';
import {MonthButton, type MonthButtonProps} from '../MonthButton';
import type {CellStyles} from './cellStyles';

export function HeadingRow({
  layout,
  cellStyles,
  monthButtonProps,
}: {
  layout: TableLayout;
  cellStyles: CellStyles;
  monthButtonProps: MonthButtonProps;
}) {
  const {t, columnLabels} = useFormatters();
  const styles = useStyles();
  const {isShort} = useLayout();
  const textSize = layout.textSize === 'body' ? 'small' : 'caption';

  return (
    <View style={[styles.row, styles.headingRow, isShort && styles.shortRow]}>
      {COLUMNS.map(column =>
        column === 'date' ? (
          <MonthButton
            key={column}
            {...monthButtonProps}
            label={
              layout.hasShortDates
                ? t('ledger.column.dateInYear', {
                    year: monthButtonProps.topMonth?.slice(0, 4),
                  })
                : t('ledger.column.date')
            }
            textSize={textSize}
            style={cellStyles[column]}
          />
        ) : (
          <View key={column} style={cellStyles[column]}>
            <Text
              size={textSize}
              weight="semibold"
              color="secondaryText"
              numberOfLines={2}
              style={[styles.heading, column === 'cleared' && styles.centered]}>
              {columnLabels[column]}
            </Text>
          </View>
        ),
      )}
    </View>
  );
}

export function TotalsRow({
  layout,
  cellStyles,
  view,
}: {
  layout: TableLayout;
  cellStyles: CellStyles;
  view: LedgerView;
}) {
  const {t} = useFormatters();
  const styles = useStyles();
  const {isShort} = useLayout();
  const {matchTotals} = view.rowWindow;
  const isFiltered = matchTotals.entryCount < view.totals.entryCount;
  const moneyProps = {currency: view.ledger.currency, size: layout.textSize};

  return (
    <View
      accessible
      role="summary"
      style={[styles.row, styles.totalsRow, isShort && styles.shortRow]}>
      <Text size={layout.textSize} weight="semibold" style={styles.totalsLabel}>
        {t(isFiltered ? 'ledger.filteredTotals' : 'ledger.totals')}
      </Text>
      <View style={cellStyles.payment}>
        <MoneyText {...moneyProps} amountMinor={matchTotals.paymentsMinor} />
      </View>
      <View style={cellStyles.deposit}>
        <MoneyText
          {...moneyProps}
          amountMinor={matchTotals.depositsMinor}
          color="success"
        />
      </View>
      <View style={cellStyles.cleared} />
      <View style={cellStyles.balance}>
        {!isFiltered && (
          <MoneyText {...moneyProps} amountMinor={view.currentBalanceMinor} />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  row: {minHeight: MIN_TOUCH_SIZE, flexDirection: 'row'},
  shortRow: {minHeight: 24},
  headingRow: {borderBottomWidth: 1, borderColor: colors.divider},
  heading: {flexShrink: 1},
  centered: {textAlign: 'center'},
  totalsRow: {borderTopWidth: 1, borderColor: colors.divider},
  totalsLabel: {flex: 1, alignSelf: 'center', paddingHorizontal: 12},
}));
