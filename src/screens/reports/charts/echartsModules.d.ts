/** ECharts ships no declarations beside its deep paths. */
declare module 'echarts/lib/renderer/installSVGRenderer.js' {
  export {SVGRenderer as install} from 'echarts/renderers';
}
