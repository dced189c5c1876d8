/** Builds ECharts options. Values are in minor units. */
import type {
  BarSeriesOption,
  LineSeriesOption,
  PieSeriesOption,
} from 'echarts/charts';
import type {GridComponentOption} from 'echarts/components';
import type {ComposeOption} from 'echarts/core';
import {
  estimateTextWidth,
  FONT_FAMILIES,
  TEXT_METRICS,
} from '../../../theme/typography';

export type ChartOption = ComposeOption<
  BarSeriesOption | LineSeriesOption | PieSeriesOption | GridComponentOption
>;

export interface AxisStyle {
  textColor: string;
  lineColor: string;
  fontScale: number;
  chartWidth: number;
  formatAmount(amountMinor: number): string;
}

/** The inner diameter of the donut, as a fraction of the outer one. */
export const DONUT_HOLE_RATIO = 0.64;

/** About the widest label of the amount axis. */
const SAMPLE_AMOUNT_LABEL = '−$0.0k';
const LABEL_GAP = 2;

/** Returns the smallest step between labels at which they do not overlap. */
function calculateLabelStep(
  labels: readonly string[],
  {fontScale, chartWidth}: AxisStyle,
): number {
  const measureLabel = (label: string) =>
    estimateTextWidth(label, 'caption', fontScale) + LABEL_GAP;
  const plotWidth = chartWidth - measureLabel(SAMPLE_AMOUNT_LABEL);
  const totalWidth = labels.reduce(
    (sum, label) => sum + measureLabel(label),
    0,
  );
  return Math.ceil(totalWidth / plotWidth);
}

/** `labels` has one item for each value; '' leaves that value without a label. */
function buildAxes(labels: string[], style: AxisStyle) {
  const fontSize = Math.round(TEXT_METRICS.caption.fontSize * style.fontScale);
  const font = {
    fontSize,
    fontFamily: FONT_FAMILIES.regular,
    color: style.textColor,
  };
  const labelStep = calculateLabelStep(labels.filter(Boolean), style);
  const labeledIndexes = labels
    .flatMap((label, index) => (label === '' ? [] : [index]))
    .filter((_, labelIndex) => labelIndex % labelStep === 0);

  return {
    // The margins also absorb the error of ECharts' text widths, which are not Inter's.
    grid: {top: 4, right: 4, bottom: 2, left: 6, outerBoundsMode: 'same'},
    xAxis: {
      type: 'category',
      data: labels,
      axisLine: {lineStyle: {color: style.textColor, opacity: 0.4}},
      axisTick: {show: false},
      axisLabel: {
        ...font,
        interval: (index: number) => labeledIndexes.includes(index),
      },
    },
    yAxis: {
      type: 'value',
      splitNumber: 3,
      minInterval: 1,
      splitLine: {lineStyle: {color: style.lineColor}},
      axisLabel: {...font, formatter: style.formatAmount},
    },
  } satisfies ChartOption;
}

export function buildDonutOption(
  slices: readonly {amountMinor: number; color: string}[],
  gapColor: string,
): ChartOption {
  return {
    series: {
      type: 'pie',
      radius: [`${DONUT_HOLE_RATIO * 100}%`, '99%'],
      minAngle: 3,
      label: {show: false},
      itemStyle: {
        borderColor: gapColor,
        borderWidth: slices.length > 1 ? 2 : 0,
      },
      data: slices.map(({amountMinor, color}) => ({
        value: amountMinor,
        itemStyle: {color},
      })),
    },
  };
}

export function buildBarOption(
  labels: string[],
  series: readonly {amountsMinor: number[]; color: string}[],
  style: AxisStyle,
): ChartOption {
  return {
    ...buildAxes(labels, style),
    series: series.map(({amountsMinor, color}) => ({
      type: 'bar',
      data: amountsMinor,
      barGap: '15%',
      barCategoryGap: '30%',
      barMaxWidth: 24,
      itemStyle: {color, borderRadius: [4, 4, 0, 0]},
    })),
  };
}

interface StepLine {
  amountsMinor: number[];
  /** The number of values up to today. The line is dashed after them. */
  pastCount: number;
  color: string;
}

export function buildStepLineOption(
  labels: string[],
  {amountsMinor, pastCount, color}: StepLine,
  style: AxisStyle,
): ChartOption {
  const line = {
    type: 'line',
    step: 'end',
    // A single value has no line to draw.
    symbol: amountsMinor.length === 1 ? 'circle' : 'none',
    color,
  } as const;
  return {
    ...buildAxes(labels, style),
    series: [
      {
        ...line,
        data: amountsMinor.slice(0, pastCount),
        areaStyle: {opacity: 0.14},
      },
      {
        ...line,
        data: amountsMinor.map((amountMinor, index) =>
          index >= pastCount - 1 ? amountMinor : null,
        ),
        lineStyle: {type: [4, 4]},
        areaStyle: {opacity: 0.05},
      },
    ],
  };
}
