import type {PropsWithChildren} from 'react';
import {KeyboardAvoidingView} from 'react-native';
import {createStyles} from '../../theme/theme';
import {useHasOverlay} from '../overlay/Overlay';
import {AppBar, type AppBarProps} from './AppBar';
import {useKeyboardOwner} from './useKeyboardOwner';

/**
 * An app bar above content that stays clear of the keyboard. Children keep
 * to the safe area through `ScrollContent`, `BottomBar` or `useSafePadding`.
 */
export function Screen({
  children,
  ...appBarProps
}: PropsWithChildren<AppBarProps>) {
  const styles = useStyles();
  const hasOverlay = useHasOverlay();
  const keyboardOwner = useKeyboardOwner();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={!hasOverlay && keyboardOwner !== 'overlay'}
      style={styles.screen}>
      <AppBar {...appBarProps} />
      {children}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
}));
