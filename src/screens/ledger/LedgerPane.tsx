import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {useLayout} from '../../components/layout/useLayout';
import {useSafePadding} from '../../components/layout/useSafePadding';
import {ReadFallback} from '../../components/ReadFallback';
import {useStableCallback} from '../../components/useStableCallback';
import {EMPTY_FILTER, type EntryFilter} from '../../domain/entryFilter';
import type {LedgerView} from '../../services/ledgerView';
import {setFilter} from '../../store/fileViewSlice';
import {useAppDispatch, useAppSelector} from '../../store/store';
import {SCREEN_PADDING} from '../../theme/metrics';
import {ExportSheet} from '../export/ExportSheet';
import {LedgerSettingsSheet} from '../ledgerSettings/LedgerSettingsSheet';
import {useEntryCommands} from './actions/useEntryCommands';
import {LedgerGrid} from './grid/LedgerGrid';
import {BottomToolbar} from './header/BottomToolbar';
import {HiddenWhileTyping} from './header/HiddenWhileTyping';
import {LedgerHeader} from './header/LedgerHeader';
import type {ToolbarCommand} from './header/toolbarCommands';
import {SearchBar} from './search/SearchBar';
import {useLedgerView} from './useLedgerView';

interface LedgerPaneProps {
  ledgerId: string;
  isOnlyLedger: boolean;
  onNavigate(screenName: 'Reconcile' | 'Reports'): void;
}

/** The content of one tab: header, search bar, grid and toolbar. */
export function LedgerPane({
  ledgerId,
  isOnlyLedger,
  onNavigate,
}: LedgerPaneProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {isWide, isShort} = useLayout();
  const padding = useSafePadding(
    SCREEN_PADDING,
    isShort ? 2 : SCREEN_PADDING,
    isWide,
  );
  const filter = useAppSelector(
    state => state.fileView.filtersByLedgerId[ledgerId],
  );
  const {viewState, setCenterIndex} = useLedgerView(ledgerId, filter);
  const {commands, savedRow, overlays} = useEntryCommands(ledgerId, filter);
  const [openSheet, setOpenSheet] = useState<'export' | 'settings'>();

  const closeSheet = () => setOpenSheet(undefined);
  const changeFilter = (nextFilter: EntryFilter | undefined) =>
    dispatch(setFilter({ledgerId, filter: nextFilter}));
  const handleAddEntry = () => commands.openEditor({mode: 'new'});

  const handleToolbarCommand = useStableCallback((command: ToolbarCommand) => {
    const handlers = {
      addEntry: handleAddEntry,
      search: () => changeFilter(filter ? undefined : EMPTY_FILTER),
      export: () => setOpenSheet('export'),
      settings: () => setOpenSheet('settings'),
      reconcile: () => onNavigate('Reconcile'),
      reports: () => onNavigate('Reports'),
    };
    handlers[command]();
  });

  function renderRows(view: LedgerView) {
    if (view.totals.entryCount === 0) {
      return (
        <EmptyState icon="checkbook" title={t('ledger.empty')}>
          <Button
            icon="plus"
            label={t('ledger.addFirstEntry')}
            onPress={handleAddEntry}
          />
        </EmptyState>
      );
    }
    if (view.rowWindow.matchTotals.entryCount === 0) {
      return (
        <EmptyState
          icon="magnify"
          title={t('ledger.search.noMatch.title')}
          message={t('ledger.search.noMatch.message')}>
          <Button
            variant="tonal"
            label={t('ledger.search.clear')}
            onPress={() => changeFilter(undefined)}
          />
        </EmptyState>
      );
    }
    return (
      <LedgerGrid
        view={view}
        commands={commands}
        savedRow={savedRow}
        onCenterIndexChange={setCenterIndex}
      />
    );
  }

  const view = viewState.data;
  return (
    <>
      {view ? (
        <View style={[styles.content, isShort && styles.shortContent, padding]}>
          <HiddenWhileTyping>
            <LedgerHeader
              view={view}
              isSearching={filter !== undefined}
              onCommand={handleToolbarCommand}
            />
          </HiddenWhileTyping>
          {filter && (
            <SearchBar view={view} filter={filter} onChange={changeFilter} />
          )}
          {renderRows(view)}
        </View>
      ) : (
        <ReadFallback state={viewState} />
      )}
      <HiddenWhileTyping>
        {!isWide && <BottomToolbar onCommand={handleToolbarCommand} />}
      </HiddenWhileTyping>
      {overlays}
      {openSheet === 'export' && (
        <ExportSheet ledgerId={ledgerId} onClose={closeSheet} />
      )}
      {openSheet === 'settings' && view && (
        <LedgerSettingsSheet
          ledger={view.ledger}
          entryCount={view.totals.entryCount}
          isOnlyLedger={isOnlyLedger}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1, gap: SCREEN_PADDING},
  shortContent: {gap: 2},
});
