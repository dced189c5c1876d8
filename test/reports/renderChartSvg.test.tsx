import {render, screen} from '@testing-library/react-native';
import {SvgXml} from 'react-native-svg';
import {listCurrencies} from '../../src/domain/currencies';
import {
  buildBarOption,
  buildDonutOption,
  buildStepLineOption,
} from '../../src/screens/reports/charts/chartOptions';
import {requireChartRenderer} from './chartRendererLoader';

const {renderChartSvg} = requireChartRenderer();

const color = '#1976d2';
const AXIS_STYLE = {
  textColor: color,
  lineColor: color,
  fontScale: 1,
  chartWidth: 300,
  formatAmount: amountMinor => `$${amountMinor}`,
};
const LABELS = ['Jan', 'Feb', 'Mar'];
const OPTIONS = {
  donut: buildDonutOption(
    [
      {amountMinor: 1, color},
      {amountMinor: 3, color},
    ],
    color,
  ),
  bar: buildBarOption(LABELS, [{amountsMinor: [10, 0, 30], color}], AXIS_STYLE),
  line: buildStepLineOption(
    LABELS,
    {amountsMinor: [10, -20, 30], pastCount: 2, color},
    AXIS_STYLE,
  ),
};

/** Each is a prop that react-native-svg implements on both platforms. */
const SUPPORTED_ATTRIBUTES =
  'd dy fill fill-opacity height stroke stroke-dasharray stroke-linecap stroke-linejoin stroke-opacity stroke-width style text-anchor transform width x y'.split(
    ' ',
  );

function listMatches(text, pattern) {
  return Array.from(text.matchAll(pattern), ([, match]) => match);
}

describe.each(Object.keys(OPTIONS))('the %s chart', name => {
  const renderContent = () =>
    renderChartSvg(OPTIONS[name], 300, 180).replace(/<svg[^>]*>/, '');

  test('has only attributes that react-native-svg supports', () => {
    const attributes = listMatches(renderContent(), / ([\w-]+)="/g);

    expect(
      attributes.filter(attribute => !SUPPORTED_ATTRIBUTES.includes(attribute)),
    ).toEqual([]);
  });

  test('has only shapes and text', () => {
    expect(renderContent()).not.toMatch(/<(?!\/|rect|path|text)/);
  });
});

test('axis labels reach the native view in the bundled font', () => {
  render(<SvgXml xml={renderChartSvg(OPTIONS.bar, 300, 180)} />);

  const [label] = screen.root.findAll(({type}) => type === 'RNSVGText');

  expect(label.props.font).toMatchObject({
    fontFamily: 'Inter-Regular',
    fontSize: '11px',
  });
});

test('a narrow chart labels every second month', () => {
  const months = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');
  const option = buildBarOption(
    months,
    [{amountsMinor: Array(12).fill(10), color}],
    {...AXIS_STYLE, chartWidth: 260},
  );

  expect(listMatches(renderChartSvg(option, 260, 180), />(\w{3})</g)).toEqual([
    'Jan',
    'Mar',
    'May',
    'Jul',
    'Sep',
    'Nov',
  ]);
});

test('no currency symbol needs an XML entity, which react-native-svg would not decode', () => {
  expect(
    listCurrencies('USD').filter(({symbol}) => /[&<>"']/.test(symbol)),
  ).toEqual([]);
});
