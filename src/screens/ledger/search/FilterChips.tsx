import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {Chip} from '../../../components/Chip';
import {WrapRow} from '../../../components/layout/WrapRow';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../context/FormatProvider';
import {getNetAmount} from '../../../domain/balances';
import {toggleFilterType, type EntryFilter} from '../../../domain/entryFilter';
import type {LedgerView} from '../../../services/ledgerView';

export interface FilterProps {
  view: LedgerView;
  filter: EntryFilter;
  /** Undefined ends the search. */
  onChange(filter: EntryFilter | undefined): void;
}

/** The "Filtered" chip, one removable chip for each condition, and the count and total of the matches. */
export function FilterChips({view, filter, onChange}: FilterProps) {
  const {t} = useTranslation();
  const {formatDateRange, formatMoney} = useFormatters();
  const {matchTotals} = view.rowWindow;

  function renderChip(
    label: string,
    filterWithoutChip: EntryFilter | undefined,
  ) {
    return (
      <Chip
        key={label}
        label={label}
        aria-label={t('ledger.search.removeFilter', {label})}
        trailingIcon="close"
        isFilled={filterWithoutChip === undefined}
        onPress={() => onChange(filterWithoutChip)}
      />
    );
  }

  return (
    <WrapRow>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={styles.chips}>
        {renderChip(t('ledger.search.filtered'), undefined)}
        {filter.types?.map(type =>
          renderChip(
            t(`ledger.search.types.${type}`),
            toggleFilterType(filter, type),
          ),
        )}
        {filter.cleared !== undefined &&
          renderChip(
            t(
              `ledger.search.statuses.${filter.cleared ? 'cleared' : 'uncleared'}`,
            ),
            {...filter, cleared: undefined},
          )}
        {filter.range &&
          renderChip(formatDateRange(filter.range), {
            ...filter,
            range: undefined,
          })}
      </ScrollView>
      <Text
        isTabular
        accessibilityLiveRegion="polite"
        size="small"
        color="secondaryText">
        {t('ledger.search.matchSummary', {
          matchCount: matchTotals.entryCount,
          entryCount: view.totals.entryCount,
          net: formatMoney(
            getNetAmount(matchTotals),
            view.ledger.currency,
            'always',
          ),
        })}
      </Text>
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  scrollView: {flexBasis: 120},
  chips: {gap: 8},
});
