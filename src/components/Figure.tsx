import {StyleSheet, View} from 'react-native';
import {MoneyText, type MoneyTextProps} from './MoneyText';
import {Text} from './Text';

/** An amount under its label. */
export function Figure({
  label,
  ...moneyProps
}: MoneyTextProps & {label: string}) {
  return (
    <View accessible style={styles.figure}>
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
