import { DARK_THEME, LIGHT_THEME, type ColorName } from './colors';

const MIN_CONTRAST_RATIO = 4.5;

// The relative luminance of WCAG 2.
function calculateLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrastRatio(...hexColors: [string, string]) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const NEUTRAL_BACKGROUNDS: ColorName[] = ['background', 'surface', 'surfaceMuted'];
const DARK_BACKGROUNDS: ColorName[] = ['hero', 'heroMuted', 'toast'];

function pairColors(textNames: ColorName[], backgroundNames: ColorName[]) {
  return textNames.flatMap((text) => backgroundNames.map((background) => [text, background]));
}

describe.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('the %s theme', (_name, { colors, tones }) => {
  test.each([
    ...pairColors(['text', 'textMuted', 'primary', 'danger'], NEUTRAL_BACKGROUNDS),
    ...pairColors(['onHero', 'onHeroMuted', 'heroAccent'], DARK_BACKGROUNDS),
    ...pairColors(['onPrimary'], ['primary']),
    ...pairColors(['onDanger'], ['danger']),
    ...pairColors(['onHeroAccent'], ['heroAccent']),
  ])('has sufficient contrast for %s on %s', (text, background) => {
    expect(calculateContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(
      MIN_CONTRAST_RATIO,
    );
  });

  test.each(Object.entries(tones))(
    'has sufficient contrast for %s text on every background',
    (_tone, { text, soft }) => {
      const backgrounds = [soft, ...NEUTRAL_BACKGROUNDS.map((name) => colors[name])];

      const ratios = backgrounds.map((background) => calculateContrastRatio(text, background));

      expect(Math.min(...ratios)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
    },
  );
});
