import {View} from 'react-native';
import {createStyles} from '../../../theme/theme';

/** Stands where a row will be while its window is read. */
export function PlaceholderRow({height}: {height: number}) {
  const styles = useStyles();
  return (
    <View testID="placeholder-row" style={[styles.row, {height}]}>
      <View style={styles.bar} />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  row: {
    justifyContent: 'center',
    paddingHorizontal: 44,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  bar: {
    width: '60%',
    height: 12,
    borderRadius: 6,
    backgroundColor: colors.input,
  },
}));
