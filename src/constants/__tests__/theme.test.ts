import { palettes, type ColorName } from '../theme';

// WCAG 2: relative luminance and contrast ratio.
function getLuminance(hexColor: string) {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor: string, secondColor: string) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const SURFACES: ColorName[] = ['background', 'surface', 'controlBackground'];
const TEXT_COLORS: ColorName[] = [
  'textPrimary',
  'textSecondary',
  'link',
  'success',
  'danger',
  'warning',
];

describe.each(Object.entries(palettes))('the %s palette', (_scheme, { colors, typeColors }) => {
  const pairs: (readonly [ColorName, ColorName])[] = [
    ...TEXT_COLORS.flatMap((text) => SURFACES.map((surface) => [text, surface] as const)),
    ['onAccent', 'accent'],
    ['onAccent', 'danger'],
  ];

  it.each(pairs)('has a contrast of 4.5 for %s on %s', (text, surface) => {
    expect(getContrast(colors[text], colors[surface])).toBeGreaterThanOrEqual(4.5);
  });

  describe.each(Object.entries(typeColors))('for %s', (_type, { foreground, tint }) => {
    it.each([tint, ...SURFACES.map((name) => colors[name])])(
      'has a readable foreground on %s',
      (surface) => {
        expect(getContrast(foreground, surface)).toBeGreaterThanOrEqual(4.5);
      },
    );

    it.each(['textPrimary', 'textSecondary'] as const)(
      'has a tint on which %s is readable',
      (text) => {
        expect(getContrast(colors[text], tint)).toBeGreaterThanOrEqual(4.5);
      },
    );
  });
});
