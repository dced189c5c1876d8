import {createTheme, useTheme, type ThemeMode} from '@rneui/themed';
import {StyleSheet} from 'react-native';
import {DARK_COLORS, LIGHT_COLORS, type AppColors} from './colors';

const COLORS_BY_MODE = {light: LIGHT_COLORS, dark: DARK_COLORS};

export function createAppTheme(mode: ThemeMode) {
  return createTheme({
    mode,
    lightColors: LIGHT_COLORS,
    darkColors: DARK_COLORS,
  });
}

export function useThemeMode(): ThemeMode {
  return useTheme().theme.mode;
}

export function useColors(): AppColors {
  return COLORS_BY_MODE[useThemeMode()];
}

/**
 * Returns a hook that gives the styles of the current theme. Unlike
 * `makeStyles`, it builds them once per theme, not once per mounted component.
 */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: AppColors) => Styles,
): () => Styles {
  const stylesByMode: Partial<Record<ThemeMode, Styles>> = {};

  function getStyles(mode: ThemeMode): Styles {
    return (stylesByMode[mode] ??= StyleSheet.create(
      buildStyles(COLORS_BY_MODE[mode]),
    ));
  }

  return function useStyles() {
    return getStyles(useThemeMode());
  };
}
