import {Children, type PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLayout} from './useLayout';

/** Puts fields or buttons side by side in equal widths, and stacks them when the text is large. */
export function Columns({children}: PropsWithChildren) {
  const {isLargeText, isShort} = useLayout();
  const isStacked = isLargeText && !isShort;
  return (
    <View style={[styles.container, !isStacked && styles.row]}>
      {Children.map(
        children,
        child =>
          child && <View style={!isStacked && styles.column}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: 12},
  row: {flexDirection: 'row'},
  column: {flex: 1},
});
