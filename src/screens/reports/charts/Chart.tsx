import {useEffect, useMemo, useState, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SvgXml} from 'react-native-svg';
import {Text} from '../../../components/Text';
import type {ChartOption} from './chartOptions';
import {loadChartRenderer} from './loadChartRenderer';

type ChartRenderer = Awaited<ReturnType<typeof loadChartRenderer>>;

interface ChartProps {
  /** Must be memoized: each new object is laid out again. */
  option: ChartOption;
  /** The text equivalent for screen readers. */
  label: string;
  width: number;
  height: number;
}

/** Takes its final size at once, and draws when the chart library has loaded. `children` are centered over the drawing. */
export function Chart({
  option,
  label,
  width,
  height,
  children,
}: PropsWithChildren<ChartProps>) {
  const {t} = useTranslation();
  const [renderer, setRenderer] = useState<ChartRenderer>();
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    loadChartRenderer().then(setRenderer, () => setHasFailed(true));
  }, []);

  const xml = useMemo(
    () => renderer?.renderChartSvg(option, width, height),
    [renderer, option, width, height],
  );

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.chart, {width, height}]}>
      {xml !== undefined && (
        <>
          <View style={StyleSheet.absoluteFill}>
            <SvgXml xml={xml} override={{width, height}} />
          </View>
          {children}
        </>
      )}
      {hasFailed && (
        <Text size="small" color="secondaryText">
          {t('reports.chartError')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {alignItems: 'center', justifyContent: 'center'},
});
