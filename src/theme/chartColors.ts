import {useThemeMode} from './theme';

const LIGHT_CHART_COLORS = {
  in: '#43a047',
  out: '#1976d2',
  balance: '#1976d2',
  uncategorized: '#5f6b7a',
  remainder: '#aab3bf',
  /** In order of size, repeating after the last. */
  categories: [
    '#1976d2',
    '#26a69a',
    '#f9a825',
    '#ec6786',
    '#7e57c2',
    '#ef7d32',
    '#4fb6ec',
    '#8aab35',
    '#a1705f',
    '#c45ec0',
  ],
};

type ChartColors = typeof LIGHT_CHART_COLORS;

const DARK_CHART_COLORS: ChartColors = {
  in: '#6fd08c',
  out: '#5aa7f0',
  balance: '#7ab8f5',
  uncategorized: '#b8c0ca',
  remainder: '#6b737e',
  categories: [
    '#5aa7f0',
    '#4dc5b8',
    '#ffc247',
    '#f28ba3',
    '#a98be3',
    '#f79a5b',
    '#a5dcf8',
    '#aecb62',
    '#c49a8b',
    '#dc8ad9',
  ],
};

export function useChartColors(): ChartColors {
  return useThemeMode() === 'dark' ? DARK_CHART_COLORS : LIGHT_CHART_COLORS;
}

export function getCategoryColor(
  {categories, remainder}: ChartColors,
  index: number,
): string {
  return categories[index % categories.length] ?? remainder;
}
