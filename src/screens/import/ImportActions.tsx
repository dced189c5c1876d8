import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {BottomBar} from '../../components/layout/BottomBar';
import {useLayout} from '../../components/layout/useLayout';
import type {ImportDraft} from '../../services/import/importDraft';
import {findNewLedgerSlot, type ImportOutcome} from './importOutcome';

interface ImportActionsProps {
  draft: ImportDraft;
  outcome: ImportOutcome;
  isReading: boolean;
  onCancel(): void;
  onSubmit(): void;
}

export function ImportActions({
  draft,
  outcome,
  isReading,
  onCancel,
  onSubmit,
}: ImportActionsProps) {
  const {t} = useTranslation();
  const {isLargeText, isWide} = useLayout();
  const {newRows, matchedCount, skippedCount} = outcome;
  const rowCount = newRows.length + matchedCount;
  const isBlocked =
    draft.preview.question !== undefined ||
    (!draft.plan && findNewLedgerSlot(draft) === undefined);

  function getSubmitLabel() {
    if (isBlocked) {
      return t('importing.submit.unavailable');
    }
    if (rowCount === 0) {
      return t('importing.submit.nothing');
    }
    if (skippedCount > 0) {
      return t('importing.submit.skipping', {skippedCount, rowCount});
    }
    return matchedCount > 0
      ? t('importing.submit.matching', {
          addedCount: newRows.length,
          matchedCount,
        })
      : t('importing.submit.all', {count: rowCount});
  }

  return (
    <BottomBar>
      <View style={styles.row}>
        {/* With large text on a phone, the back button cancels. */}
        {(isWide || !isLargeText) && (
          <Button
            variant="tonal"
            label={t('common.cancel')}
            onPress={onCancel}
          />
        )}
        <Button
          label={getSubmitLabel()}
          disabled={isBlocked || isReading || rowCount === 0}
          style={styles.submit}
          onPress={onSubmit}
        />
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 12},
  submit: {flex: 1},
});
