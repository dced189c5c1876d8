import {StyleSheet, View, type ViewProps} from 'react-native';

/** A row of chips that wraps. */
export function WrapRow({style, ...props}: ViewProps) {
  return <View {...props} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
  },
});
