import {DARK_COLORS, LIGHT_COLORS} from '../../src/theme/colors';

const SURFACES = [
  'background',
  'card',
  'alternateRow',
  'sheet',
  'input',
  'primaryContainer',
];

const BACKGROUNDS_BY_TEXT_COLOR = {
  text: [...SURFACES, 'successContainer', 'warningContainer', 'errorContainer'],
  secondaryText: SURFACES,
  accent: SURFACES,
  success: [...SURFACES, 'successContainer'],
  error: [...SURFACES, 'errorContainer'],
  warning: ['card', 'warningContainer'],
  onPrimary: ['primary', 'destructive'],
  onAppBar: ['appBar'],
  activeTab: ['appBar'],
  inactiveTab: ['appBar'],
  onToast: ['toast', 'destructive'],
  toastAction: ['toast'],
};

const COLOR_PAIRS = Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(
  ([foreground, backgrounds]) =>
    backgrounds.map(background => [foreground, background]),
);

/** WCAG 2 relative luminance of a #rrggbb color. */
function calculateLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map(index => parseInt(color.slice(index, index + 2), 16) / 255)
    .map(channel =>
      channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('black on white has a contrast of 21', () => {
  expect(calculateContrast('#000000', '#ffffff')).toBeCloseTo(21);
});

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s theme', (_themeName, colors) => {
  test.each(COLOR_PAIRS)(
    '%s on %s has a contrast of at least 4.5',
    (foreground, background) => {
      expect(
        calculateContrast(colors[foreground], colors[background]),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );
});
