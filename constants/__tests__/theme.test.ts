import { palettes, skies } from '@/constants/theme';

const getLuminance = (hexColor) => {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const getContrastRatio = (first, second) => {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

const TEXT_COLORS = ['text', 'textSecondary', 'tint', 'accentText', 'success', 'danger'];
const BACKGROUND_COLORS = ['background', 'surface', 'surfaceMuted', 'highlight'];
const TEXT_PAIRS = [
  ...TEXT_COLORS.flatMap((text) => BACKGROUND_COLORS.map((background) => [text, background])),
  ['onPrimary', 'primary'],
  ['onAccent', 'accent'],
];

describe.each(['light', 'dark'])('%s', (scheme) => {
  const colors = palettes[scheme];

  test.each(TEXT_PAIRS)('%s on %s has a contrast of 4.5', (text, background) => {
    expect(getContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(Object.entries(skies[scheme]))('text on the %s sky has a contrast of 4.5', (_, sky) => {
    const ratios = sky.map((stop) => getContrastRatio(colors.text, stop));
    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
  });

  test('a done cell has a contrast of 3 on its card', () => {
    expect(getContrastRatio(colors.accent, colors.surface)).toBeGreaterThanOrEqual(3);
  });
});
