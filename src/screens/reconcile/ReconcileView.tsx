import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {IconButton} from '../../components/IconButton';
import {BottomBar} from '../../components/layout/BottomBar';
import {Screen} from '../../components/layout/Screen';
import {useLayout} from '../../components/layout/useLayout';
import {useSafePadding} from '../../components/layout/useSafePadding';
import {ReadFallback} from '../../components/ReadFallback';
import type {EntryFields, Ledger} from '../../domain/model';
import type {Reconciliation} from '../../services/reconcile';
import {SCREEN_PADDING} from '../../theme/metrics';
import {useEntryCommands} from '../ledger/actions/useEntryCommands';
import {HiddenWhileTyping} from '../ledger/header/HiddenWhileTyping';
import {ReconcileRows} from './ReconcileRows';
import {ReconcileStatus} from './ReconcileStatus';
import {StatementFields, StatementSheet} from './StatementFields';
import {StatementButton, SummaryCard} from './SummaryCard';
import {useReconciliation} from './useReconciliation';
import {useStatementDraft, useStatementForm} from './useStatementForm';

/** At the default text size, a lower window could not show the statement's fields and four rows. */
const MIN_HEIGHT_FOR_INLINE_FIELDS = 780;
const SIDE_PANEL_SHARE = 0.44;

function useReconcileLayout() {
  const {width, height, fontScale, isShort, isLargeText} = useLayout();
  const contentWidth = width - 2 * SCREEN_PADDING;
  const panelWidth = isShort
    ? Math.round(contentWidth * SIDE_PANEL_SHARE)
    : contentWidth;
  return {
    hasInlineFields: height >= MIN_HEIGHT_FOR_INLINE_FIELDS * fontScale,
    hasSidePanel: isShort,
    hasBottomBar: !isShort && !isLargeText,
    panelWidth,
    rowsWidth: isShort ? contentWidth - panelWidth - SCREEN_PADDING : undefined,
  };
}

export function ReconcileView({
  ledger,
  onClose,
}: {
  ledger: Ledger;
  onClose(): void;
}) {
  const {currency} = ledger;
  const {t} = useTranslation();
  const {hasInlineFields, hasSidePanel, hasBottomBar, panelWidth, rowsWidth} =
    useReconcileLayout();
  const gap = hasInlineFields ? SCREEN_PADDING : 8;
  const padding = useSafePadding(SCREEN_PADDING, gap, !hasBottomBar);
  const {form, statement} = useStatementForm(ledger);
  const {reconciliationState, filter} = useReconciliation(ledger.id, statement);
  const isReconciled = reconciliationState.data?.differenceMinor === 0;
  useStatementDraft(ledger.id, form.getValues, isReconciled);
  const {commands, savedRow, overlays} = useEntryCommands(
    ledger.id,
    filter,
    t('reconcile.savedAfterStatement'),
  );
  const [isSheetOpen, setIsSheetOpen] = useState(!hasInlineFields);

  const handleAddEntry = (fields?: Partial<EntryFields>) =>
    commands.openEditor({
      mode: 'new',
      fields: {...fields, date: statement.date, cleared: true},
    });

  const closeButton = isReconciled ? (
    <Button icon="check" label={t('reconcile.done')} onPress={onClose} />
  ) : (
    <Button
      variant="tonal"
      label={t('reconcile.finishLater')}
      onPress={onClose}
    />
  );

  function renderPanel(reconciliation: Reconciliation) {
    return (
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={{gap}}
        style={[
          styles.panel,
          !hasInlineFields && !hasSidePanel && styles.limitedPanel,
          {width: panelWidth},
        ]}>
        <SummaryCard
          reconciliation={reconciliation}
          currency={currency}
          isProminent={hasInlineFields}
          width={panelWidth}>
          {hasInlineFields ? (
            <View style={styles.inlineFields}>
              <StatementFields form={form} currency={currency} />
            </View>
          ) : (
            <StatementButton
              statement={statement}
              currency={currency}
              onPress={() => setIsSheetOpen(true)}
            />
          )}
        </SummaryCard>
        <ReconcileStatus
          reconciliation={reconciliation}
          openingDate={ledger.openingDate}
          commands={commands}
          onAddEntry={handleAddEntry}
        />
        {!hasBottomBar && closeButton}
      </ScrollView>
    );
  }

  return (
    <Screen
      title={t('reconcile.title', {name: ledger.name})}
      onBack={onClose}
      actions={
        <IconButton
          icon="plus"
          color="onAppBar"
          label={t('reconcile.addEntry')}
          onPress={handleAddEntry}
        />
      }>
      {reconciliationState.data ? (
        <View
          style={[
            styles.content,
            hasSidePanel && styles.horizontalContent,
            padding,
            {rowGap: gap},
          ]}>
          {renderPanel(reconciliationState.data)}
          <View style={styles.rows}>
            <ReconcileRows
              ledgerId={ledger.id}
              filter={filter}
              hasHeading={hasInlineFields}
              commands={commands}
              savedRow={savedRow}
              maxWidth={rowsWidth}
            />
          </View>
        </View>
      ) : (
        <ReadFallback state={reconciliationState} />
      )}
      <HiddenWhileTyping>
        {hasBottomBar && <BottomBar>{closeButton}</BottomBar>}
      </HiddenWhileTyping>
      {isSheetOpen && !hasInlineFields && (
        <StatementSheet
          form={form}
          currency={currency}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
      {overlays}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1},
  horizontalContent: {flexDirection: 'row', columnGap: SCREEN_PADDING},
  rows: {flex: 1, gap: 8},
  panel: {flexGrow: 0},
  limitedPanel: {maxHeight: '52%'},
  inlineFields: {paddingTop: 12},
});
