import { createContext, use } from 'react';

import {
  fontScales,
  MAX_TEXT_SCALE,
  palettes,
  textVariants,
  type ColorScheme,
  type FontStep,
  type Palette,
  type TextVariant,
  type TextVariantStyle,
} from '@/constants/theme';

export interface Theme extends Palette {
  colorScheme: ColorScheme;
  /** The user's font step as a factor. The system's text scale applies on top of it. */
  fontScale: number;
  /** The largest system text scale that applies on top of `fontScale`. */
  maxSystemFontScale: number;
  getTextStyle(variant: TextVariant): TextVariantStyle;
}

export function createTheme(colorScheme: ColorScheme, fontStep: FontStep): Theme {
  const fontScale = fontScales[fontStep];
  return {
    ...palettes[colorScheme],
    colorScheme,
    fontScale,
    maxSystemFontScale: MAX_TEXT_SCALE / fontScale,
    getTextStyle(variant) {
      const style = textVariants[variant];
      return {
        ...style,
        fontSize: Math.round(style.fontSize * fontScale),
        lineHeight: Math.round(style.lineHeight * fontScale),
      };
    },
  };
}

export const ThemeContext = createContext(createTheme('light', 2));

export function useTheme(): Theme {
  return use(ThemeContext);
}
