import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {MAX_WIDTH, SCREEN_PADDING} from '../../theme/metrics';
import {createStyles} from '../../theme/theme';
import {useSafePadding} from './useSafePadding';

/** The last child of a `Screen`: holds its main actions above the keyboard and the home indicator. */
export function BottomBar({children}: PropsWithChildren) {
  const styles = useStyles();
  const padding = useSafePadding(SCREEN_PADDING, 8);
  return (
    <View style={[styles.bar, padding]}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  bar: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  content: {width: '100%', maxWidth: MAX_WIDTH.content, gap: 8},
}));
