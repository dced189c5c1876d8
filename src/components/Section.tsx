import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from './Text';

/** A small heading above a card. */
export function Section({title, children}: PropsWithChildren<{title: string}>) {
  return (
    <View style={styles.section}>
      <Text
        role="heading"
        size="small"
        weight="semibold"
        color="secondaryText"
        style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: 8, marginTop: 4},
  title: {paddingHorizontal: 4},
});
