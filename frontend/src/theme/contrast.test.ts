import { THEMES } from './themes';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

const TONES = ['primary', 'info', 'success', 'warning', 'danger'];
const CONTAINERS = TONES.map((tone) => `${tone}Container`);

function createPairs(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => [foreground, background]),
  );
}

const TEXT_PAIRS = [
  ...createPairs(
    ['text', 'textSecondary', 'accentText', ...TONES],
    ['background', 'surface', 'surfaceMuted'],
  ),
  ...createPairs(['text', 'textSecondary'], CONTAINERS),
  ...createPairs(['onInverseSurface', 'inverseAccent'], ['inverseSurface']),
  ...TONES.map((tone) => [tone, `${tone}Container`]),
  ['onPrimary', 'primary'],
  ['onAccent', 'accent'],
  ['onDanger', 'danger'],
  ...createPairs(['onScrim'], ['offlineSurface', 'alertSurface']),
  ...createPairs(['onScrim', 'accent'], ['guidanceSurface']),
];
const GRAPHIC_PAIRS = createPairs(
  ['borderStrong', 'focusRing', 'rating'],
  ['background', 'surface'],
);

/** Relative luminance of a `#RRGGBB` color, as defined by WCAG 2. */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function hasContrast(colors, minRatio) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05) >= minRatio;
}

describe.each(Object.values(THEMES))('$scheme theme', ({ colors, categoryColors }) => {
  test.each([
    ['text', MIN_TEXT_CONTRAST, TEXT_PAIRS],
    ['graphic', MIN_GRAPHIC_CONTRAST, GRAPHIC_PAIRS],
  ])('%s tokens have a contrast of %d', (_kind, minRatio, pairs) => {
    const failingPairs = pairs.filter(
      ([foreground, background]) =>
        !hasContrast([colors[foreground], colors[background]], minRatio),
    );

    expect(failingPairs).toEqual([]);
  });

  test('category colors are readable on their badge and on a card', () => {
    const failingPairs = Object.values(categoryColors)
      .flatMap(({ foreground, container }) =>
        createPairs([foreground], [container, colors.surface]),
      )
      .filter((pair) => !hasContrast(pair, MIN_TEXT_CONTRAST));

    expect(failingPairs).toEqual([]);
  });
});
