import type {PropsWithChildren} from 'react';
import {KeyboardAvoidingView} from 'react-native';
import {createStyles} from '../../theme/theme';
import {useHasOverlay} from '../overlay/Overlay';
import {AppBar, type AppBarProps} from './AppBar';

/**
 * An app bar above content that stays clear of the keyboard. Children keep
 * to the safe area through `ScrollContent`, `BottomBar` or `useSafePadding`.
 */
export function Screen({
  children,
  ...appBarProps
}: PropsWithChildren<AppBarProps>) {
  const styles = useStyles();
  // While an overlay is open, the keyboard belongs to it.
  const hasOverlay = useHasOverlay();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={!hasOverlay}
      style={styles.screen}>
      <AppBar {...appBarProps} />
      {children}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
}));
