import {LinearProgress} from '@rneui/themed';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useColors} from '../theme/theme';
import {Text} from './Text';

/** `fraction` is in 0..1. */
export function ProgressBar({
  label,
  fraction,
}: {
  label: string;
  fraction: number;
}) {
  const {t} = useTranslation();
  const colors = useColors();
  const percent = Math.floor(fraction * 100);
  return (
    <View style={styles.container}>
      <LinearProgress
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        animation={false}
        value={fraction}
        color={colors.accent}
        trackColor={colors.primaryContainer}
        style={styles.bar}
      />
      <Text aria-hidden isTabular size="small" color="secondaryText">
        {t('common.percent', {percent})}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {alignItems: 'flex-end', gap: 4},
  bar: {height: 8, borderRadius: 4},
});
