import { BUILT_IN_CATEGORIES } from '../domain/categories';
import {
  AVATAR_COLORS,
  CATEGORY_COLORS,
  DARK_COLORS,
  getCategoryColor,
  LIGHT_COLORS,
  ME_AVATAR_COLOR,
} from './colors';

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map(index => parseInt(color.slice(index, index + 2), 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors) {
  const luminances = colors.map(color => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

const TONES = ['primary', 'positive', 'warning', 'negative'];
const NEUTRAL_BACKGROUNDS = ['background', 'surface', 'surfaceVariant'];
const TEXT_PAIRS = [
  ...['onSurface', 'onSurfaceVariant', ...TONES].flatMap(text =>
    NEUTRAL_BACKGROUNDS.map(background => [text, background]),
  ),
  ...TONES.flatMap(tone =>
    [tone, 'onSurface', 'onSurfaceVariant'].map(text => [
      text,
      `${tone}Container`,
    ]),
  ),
  ['onPrimary', 'primary'],
  ['onAccent', 'accent'],
  ['onNegativeFill', 'negativeFill'],
  ['onSummaryCard', 'summaryCard'],
  ['onSummaryCardVariant', 'summaryCard'],
  ['onInverseSurface', 'inverseSurface'],
  ['inversePrimary', 'inverseSurface'],
];

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s colours', (_scheme, colors) => {
  test('text has a contrast of 4.5 on each of its backgrounds', () => {
    const failingPairs = TEXT_PAIRS.filter(
      ([text, background]) =>
        getContrast(colors[text], colors[background]) < 4.5,
    );
    expect(failingPairs).toEqual([]);
  });

  test('an initial has a contrast of 4.5 on every avatar', () => {
    const failingColors = [ME_AVATAR_COLOR, ...AVATAR_COLORS].filter(
      color => getContrast(color, colors.onAvatar) < 4.5,
    );
    expect(failingColors).toEqual([]);
  });

  test('every category icon has a contrast of 3 on a card', () => {
    const failingColors = CATEGORY_COLORS.filter(
      color => getContrast(color, colors.surface) < 3,
    );
    expect(failingColors).toEqual([]);
  });
});

test('each built-in category has its own colour', () => {
  const colors = BUILT_IN_CATEGORIES.map(({ colorIndex }) =>
    getCategoryColor(colorIndex),
  );
  expect(new Set(colors).size).toBe(BUILT_IN_CATEGORIES.length);
});
