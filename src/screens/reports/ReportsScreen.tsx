import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Screen} from '../../components/layout/Screen';
import {useLayout} from '../../components/layout/useLayout';
import {ReadFallback} from '../../components/ReadFallback';
import {Tab} from '../../components/Tab';
import {useToday} from '../../context/TodayProvider';
import {useRead} from '../../context/useRead';
import {getMonth} from '../../domain/dates';
import {
  findMonthWithEntries,
  type ReportPeriod,
} from '../../domain/reports/period';
import {readLedgerOutline, type LedgerOutline} from '../../services/ledgerView';
import type {ScreenProps} from '../routes';
import {CalendarTab} from './calendar/CalendarTab';
import {EntryListOverlay, type EntrySelection} from './EntryListOverlay';
import {OverviewTab} from './overview/OverviewTab';

const TAB_NAMES = ['overview', 'calendar'] as const;

function LedgerReports({
  ledger,
  onBack,
}: {
  ledger: LedgerOutline;
  onBack(): void;
}) {
  const {t} = useTranslation();
  const {isWide} = useLayout();
  const currentMonth = getMonth(useToday());
  const [activeTab, setActiveTab] =
    useState<(typeof TAB_NAMES)[number]>('overview');
  const [period, setPeriod] = useState<ReportPeriod>({
    unit: 'month',
    month: findMonthWithEntries(ledger.months, currentMonth) ?? currentMonth,
  });
  const [selection, setSelection] = useState<EntrySelection>();
  const TabContent = activeTab === 'overview' ? OverviewTab : CalendarTab;

  return (
    <Screen
      title={t('reports.title', {name: ledger.name})}
      onBack={onBack}
      tabs={
        <View role="tablist" collapsable={false} style={styles.tabs}>
          {TAB_NAMES.map(name => (
            <Tab
              key={name}
              label={t(`reports.tab.${name}`)}
              isSelected={name === activeTab}
              onPress={() => setActiveTab(name)}
              style={!isWide && styles.equalTab}
            />
          ))}
        </View>
      }>
      <TabContent
        ledger={ledger}
        period={period}
        onPeriodChange={setPeriod}
        onSelectEntries={setSelection}
      />
      {selection && (
        <EntryListOverlay
          ledgerId={ledger.id}
          currency={ledger.currency}
          selection={selection}
          onClose={() => setSelection(undefined)}
        />
      )}
    </Screen>
  );
}

export function ReportsScreen({navigation, route}: ScreenProps<'Reports'>) {
  const outline = useRead(readLedgerOutline, route.params.ledgerId);
  if (!outline.data) {
    return (
      <Screen title="" onBack={navigation.goBack}>
        <ReadFallback state={outline} />
      </Screen>
    );
  }
  return <LedgerReports ledger={outline.data} onBack={navigation.goBack} />;
}

const styles = StyleSheet.create({
  tabs: {flexDirection: 'row'},
  equalTab: {flex: 1, paddingHorizontal: 4},
});
