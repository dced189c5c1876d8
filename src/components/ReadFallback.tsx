import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import type {ReadState} from '../context/useRead';
import {useColors} from '../theme/theme';
import {Button} from './Button';
import {EmptyState} from './EmptyState';

/** The loading and error states of a read that has no data. */
export function ReadFallback({state}: {state: ReadState<unknown>}) {
  const {t} = useTranslation();
  const colors = useColors();

  if (!state.hasFailed) {
    return (
      <ActivityIndicator
        accessibilityLabel={t('common.loading')}
        size="large"
        color={colors.accent}
        style={styles.spinner}
      />
    );
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('common.readError.title')}
      message={t('common.readError.message')}>
      <Button label={t('common.retry')} onPress={state.retry} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  spinner: {flexGrow: 1, padding: 24},
});
