import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, View} from 'react-native';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {AppBar} from '../../components/layout/AppBar';
import {useSafePadding} from '../../components/layout/useSafePadding';
import {WrapRow} from '../../components/layout/WrapRow';
import {MoneyText} from '../../components/MoneyText';
import {Overlay} from '../../components/overlay/Overlay';
import {ReadFallback} from '../../components/ReadFallback';
import {Text} from '../../components/Text';
import {getNetAmount} from '../../domain/balances';
import type {EntryFilter} from '../../domain/entryFilter';
import {SCREEN_PADDING} from '../../theme/metrics';
import {createStyles} from '../../theme/theme';
import {useEntryCommands} from '../ledger/actions/useEntryCommands';
import {LedgerGrid} from '../ledger/grid/LedgerGrid';
import {useLedgerView} from '../ledger/useLedgerView';
import {useReportLayout} from './ReportColumns';
import {useAmountSize} from '../../components/useAmountSize';

/** The entries behind a figure of a report. */
export interface EntrySelection {
  title: string;
  periodName: string;
  filter: EntryFilter;
}

interface EntryListProps {
  ledgerId: string;
  currency: string;
  selection: EntrySelection;
  onClose(): void;
}

function EntryList({
  ledgerId,
  currency,
  selection: {periodName, filter},
  onClose,
}: EntryListProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const padding = useSafePadding(SCREEN_PADDING, SCREEN_PADDING);
  const findAmountSize = useAmountSize(
    currency,
    useReportLayout().contentWidth,
  );
  const {viewState, setCenterIndex} = useLedgerView(ledgerId, filter);
  const {overlays, ...commandProps} = useEntryCommands(
    ledgerId,
    filter,
    t('reports.entries.savedElsewhere'),
  );

  function renderRows() {
    const view = viewState.data;
    if (!view) {
      return <ReadFallback state={viewState} />;
    }
    const {matchTotals} = view.rowWindow;
    if (matchTotals.entryCount === 0) {
      return (
        <EmptyState
          icon="tag-off-outline"
          title={t('reports.entries.emptyTitle')}
          message={t('reports.entries.emptyMessage')}>
          <Button
            variant="tonal"
            label={t('reports.entries.close')}
            onPress={onClose}
          />
        </EmptyState>
      );
    }
    const netMinor = getNetAmount(matchTotals);
    return (
      <>
        <WrapRow accessible style={styles.summary}>
          <Text size="small" color="secondaryText">
            {`${periodName} · ${t('common.entryCount', {count: matchTotals.entryCount})}`}
          </Text>
          <MoneyText
            kind="change"
            amountMinor={netMinor}
            currency={currency}
            size={findAmountSize([netMinor], 'title')}
          />
        </WrapRow>
        <LedgerGrid
          {...commandProps}
          view={view}
          onCenterIndexChange={setCenterIndex}
        />
      </>
    );
  }

  return (
    <View style={[styles.content, padding]}>
      {renderRows()}
      {overlays}
    </View>
  );
}

/** Covers the report, which keeps its scroll offset. Unlike `Screen`, it avoids the keyboard while an overlay is open. */
export function EntryListOverlay(props: EntryListProps) {
  const {selection, onClose} = props;
  const styles = useStyles();
  return (
    <Overlay label={selection.title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
        <AppBar title={selection.title} onBack={onClose} />
        <EntryList {...props} />
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = createStyles(colors => ({
  overlay: {flex: 1, backgroundColor: colors.background},
  content: {flex: 1, gap: SCREEN_PADDING},
  summary: {justifyContent: 'space-between', paddingHorizontal: 4},
}));
