import {ThemeProvider} from '@rneui/themed';
import {useEffect, useMemo, type PropsWithChildren} from 'react';
import {Appearance, StatusBar, useColorScheme} from 'react-native';
import {useAppSelector} from '../store/store';
import {createAppTheme} from '../theme/theme';

export function AppThemeProvider({children}: PropsWithChildren) {
  const preference = useAppSelector(state => state.settings?.theme ?? 'system');
  const systemMode = useColorScheme() === 'dark' ? 'dark' : 'light';
  const mode = preference === 'system' ? systemMode : preference;
  const theme = useMemo(() => createAppTheme(mode), [mode]);

  // Android's navigation bar, scroll indicators and system sheets follow the native scheme.
  useEffect(() => {
    Appearance.setColorScheme(
      preference === 'system' ? 'unspecified' : preference,
    );
  }, [preference]);

  return (
    <ThemeProvider theme={theme}>
      {/* The app bar lies under the status bar, and is dark in both themes. */}
      <StatusBar barStyle="light-content" />
      {children}
    </ThemeProvider>
  );
}
