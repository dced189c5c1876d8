import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo} from 'react';
import {RestoreScreen} from '../screens/backup/RestoreScreen';
import {FilesScreen} from '../screens/files/FilesScreen';
import {ImportScreen} from '../screens/import/ImportScreen';
import {FileViewScreen} from '../screens/ledger/FileViewScreen';
import {ReconcileScreen} from '../screens/reconcile/ReconcileScreen';
import {ReportsScreen} from '../screens/reports/ReportsScreen';
import type {RouteParameters} from '../screens/routes';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import {useColors, useThemeMode} from '../theme/theme';

const Stack = createNativeStackNavigator<RouteParameters>();

export function AppNavigator() {
  const {background} = useColors();
  const baseTheme = useThemeMode() === 'dark' ? DarkTheme : DefaultTheme;
  const theme = useMemo(
    () => ({...baseTheme, colors: {...baseTheme.colors, background}}),
    [background, baseTheme],
  );

  return (
    <NavigationContainer theme={theme} documentTitle={{enabled: false}}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        <Stack.Screen name="Files" component={FilesScreen} />
        <Stack.Screen name="FileView" component={FileViewScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="Reconcile" component={ReconcileScreen} />
        <Stack.Screen name="Reports" component={ReportsScreen} />
        <Stack.Screen name="Restore" component={RestoreScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
