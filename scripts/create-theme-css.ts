// Converts the design tokens to CSS for the PC page. A variable has its token's name.
import {
  fontFamilies,
  motion,
  palettes,
  radii,
  spacing,
  textVariants,
  type Palette,
  type TextVariantStyle,
} from '@/constants/theme';

// The browser derives bold italic from the italic face. The handwriting face would add a third to
// the page's size for three short lines.
const EMBEDDED_FONT_NAMES = Object.values(fontFamilies).filter(
  (fontName) => fontName !== fontFamilies.boldItalic && fontName !== fontFamilies.handwriting,
);

interface FontFace {
  family: string;
  weight: number;
  style: 'normal' | 'italic';
  filePath: string;
}

function toKebabCase(name: string): string {
  return name.replace(/(?<=[a-z])(?=[A-Z])|(?<=[A-Z])(?=[A-Z][a-z])/g, '-').toLowerCase();
}

/** `fontName` is an @expo-google-fonts name, such as `HostGrotesk_400Regular_Italic`. */
function parseFontName(fontName: string): FontFace {
  const [family = '', ...variantParts] = fontName.split('_');
  const variant = variantParts.join('_');
  return {
    family,
    weight: parseInt(variant, 10),
    style: variant.endsWith('Italic') ? 'italic' : 'normal',
    filePath: `@expo-google-fonts/${toKebabCase(family)}/${variant}/${fontName}.ttf`,
  };
}

function createFontFaceRule(fontName: string): string {
  const { family, weight, style, filePath } = parseFontName(fontName);
  return `@font-face { font-family: ${family}; font-weight: ${weight}; font-style: ${style}; src: url('${filePath}'); }`;
}

function createVariables<Value>(
  prefix: string,
  tokens: Record<string, Value>,
  formatValue: (value: Value) => string = String,
): string {
  return Object.entries(tokens)
    .map(([name, value]) => `--${prefix}-${toKebabCase(name)}: ${formatValue(value)};`)
    .join('\n');
}

function formatFont({ fontFamily, fontSize, lineHeight }: TextVariantStyle): string {
  const { family, weight } = parseFontName(fontFamily);
  const fallback = fontFamily === fontFamilies.monospace ? 'monospace' : 'system-ui, sans-serif';
  // rem follows the browser's font size setting.
  return `${weight} ${fontSize / 16}rem/${lineHeight / 16}rem ${family}, ${fallback}`;
}

/** An element with `data-type` passes that record type's colors to its descendants. */
function createPaletteRules({ colors, typeColors }: Palette): string {
  const typeRules = Object.entries(typeColors).map(
    ([type, tokens]) => `[data-type='${type}'] { ${createVariables('type', { ...tokens })} }`,
  );
  return [`:root { ${createVariables('color', colors)} }`, ...typeRules].join('\n');
}

export function createThemeCss(): string {
  const formatPixels = (value = 0): string => `${value}px`;
  return `
    ${EMBEDDED_FONT_NAMES.map(createFontFaceRule).join('\n')}
    :root {
      ${createVariables<TextVariantStyle>('font', textVariants, formatFont)}
      ${createVariables('space', spacing, formatPixels)}
      ${createVariables('radius', radii, formatPixels)}
      ${createVariables('duration', motion.durationMs, (durationMs) => `${durationMs}ms`)}
      --tracking-display: ${formatPixels(textVariants.display.letterSpacing)};
      --tracking-label: ${formatPixels(textVariants.label.letterSpacing)};
      --easing: cubic-bezier(${motion.bezier.join(', ')});
    }
    ${createPaletteRules(palettes.light)}
    @media (prefers-color-scheme: dark) { ${createPaletteRules(palettes.dark)} }
  `;
}
