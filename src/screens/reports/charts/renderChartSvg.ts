/** The only module that imports ECharts at run time. Metro does not tree-shake, so each part comes from its own path. */
import {init, use as registerExtension} from 'echarts/core';
import 'echarts/lib/chart/bar';
import 'echarts/lib/chart/line';
import 'echarts/lib/chart/pie';
import 'echarts/lib/component/gridSimple';
import {install as installSvgRenderer} from 'echarts/lib/renderer/installSVGRenderer.js';
import type {ChartOption} from './chartOptions';

registerExtension(installSvgRenderer);

/**
 * Reduces ECharts' markup to what react-native-svg draws on a phone. It has no
 * style sheets and no `dominant-baseline`, and on Android it throws for
 * `pointer-events="visible"`. It also leaves entities undecoded, so labels must
 * not hold text that users typed. Groups and definitions serve only the clip
 * paths of the line animation, which is off.
 */
function adaptToNativeSvg(svg: string): string {
  return svg
    .replace(/<(style|defs)[\s\S]*?<\/\1>|<\/?g\b[^>]*>/g, '')
    .replace(/ (class|pointer-events|ecmeta_\w+)="[^"]*"/g, '')
    .replaceAll('dominant-baseline="central"', 'dy="0.36em"');
}

export function renderChartSvg(
  option: ChartOption,
  width: number,
  height: number,
): string {
  const chart = init(null, null, {renderer: 'svg', ssr: true, width, height});
  try {
    chart.setOption({...option, animation: false});
    return adaptToNativeSvg(chart.renderToSVGString());
  } finally {
    chart.dispose();
  }
}
