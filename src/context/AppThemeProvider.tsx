import {ThemeProvider} from '@rneui/themed';
import {useMemo, type PropsWithChildren} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {useAppSelector} from '../store/store';
import {createAppTheme} from '../theme/theme';

export function AppThemeProvider({children}: PropsWithChildren) {
  const preference = useAppSelector(state => state.settings?.theme ?? 'system');
  const systemMode = useColorScheme() === 'dark' ? 'dark' : 'light';
  const mode = preference === 'system' ? systemMode : preference;
  const theme = useMemo(() => createAppTheme(mode), [mode]);

  return (
    <ThemeProvider theme={theme}>
      {/* The app bar lies under the status bar, and is dark in both themes. */}
      <StatusBar barStyle="light-content" />
      {children}
    </ThemeProvider>
  );
}
