import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MoneyText, useMoneyString, type MoneyTextProps} from './MoneyText';
import {Text} from './Text';

/** An amount under its label. */
export function Figure({
  label,
  ...moneyProps
}: MoneyTextProps & {label: string}) {
  const {t} = useTranslation();
  const value = useMoneyString(moneyProps);
  return (
    <View
      accessible
      role="group"
      aria-label={t('common.labeledValue', {label, value})}
      style={styles.figure}>
      <Text size="small" color="secondaryText" numberOfLines={1}>
        {label}
      </Text>
      <MoneyText {...moneyProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  figure: {maxWidth: '100%'},
});
