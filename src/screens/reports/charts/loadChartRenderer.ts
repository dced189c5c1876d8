/** Evaluates ECharts, about 1 MB of code, on the first call rather than at launch. */
export function loadChartRenderer() {
  return import('./renderChartSvg');
}
