// The design tokens of the phone app and the PC page. This file imports no React Native code.
import type { RecordType } from '@/lib/records/types';

export type ColorScheme = 'light' | 'dark';

interface TypeColors {
  /** Text and icons; at least 4.5:1 on `tint` and on every surface. */
  foreground: string;
  tint: string;
  /** Dots and bars, never text. */
  fill: string;
}

const lightColors = {
  background: '#EEF1F5',
  surface: '#F8FAFC',
  controlBackground: '#E4E8EE',
  textPrimary: '#1A1E25',
  textSecondary: '#5A6473',
  accent: '#3A4250',
  onAccent: '#EEF1F5',
  link: '#4338CA',
  success: '#04714F',
  danger: '#BE123C',
  warning: '#805B05',
  axis: '#D5DBE4',
  scrim: 'rgba(16, 19, 24, 0.55)',
};

export type ColorName = keyof typeof lightColors;

export interface Palette {
  colors: Record<ColorName, string>;
  typeColors: Record<RecordType, TypeColors>;
  /** For 0, 1, 2–3 and 4 or more records. */
  heatmapColors: readonly [string, string, string, string];
}

export const palettes: Record<ColorScheme, Palette> = {
  light: {
    colors: lightColors,
    typeColors: {
      memo: { foreground: '#1D5BBF', tint: '#DCE9FC', fill: '#3B82F6' },
      todo: { foreground: '#0A6A7D', tint: '#D6F2F7', fill: '#06A6C4' },
      idea: { foreground: '#805B05', tint: '#FBEFCF', fill: '#E09B00' },
      schedule: { foreground: '#AB3249', tint: '#FCE0E4', fill: '#F43F5E' },
      emotion: { foreground: '#9A27AB', tint: '#F7E0FA', fill: '#D946EF' },
      capsule: { foreground: '#6440CC', tint: '#E7E1FC', fill: '#8B5CF6' },
    },
    heatmapColors: ['#E4E8EE', '#9ADCE9', '#2FAEC7', '#0A6A7D'],
  },
  dark: {
    colors: {
      background: '#171A20',
      surface: '#1F242C',
      controlBackground: '#2A303A',
      textPrimary: '#E9EDF3',
      textSecondary: '#98A1B1',
      accent: '#E9EDF3',
      onAccent: '#171A20',
      link: '#A5B4FC',
      success: '#34D399',
      danger: '#FB7185',
      warning: '#FBBF24',
      axis: '#2F3641',
      scrim: 'rgba(8, 10, 13, 0.65)',
    },
    typeColors: {
      memo: { foreground: '#60A5FA', tint: '#16253B', fill: '#60A5FA' },
      todo: { foreground: '#22D3EE', tint: '#102A30', fill: '#22D3EE' },
      idea: { foreground: '#FBBF24', tint: '#2E2611', fill: '#FBBF24' },
      schedule: { foreground: '#FB7185', tint: '#331C22', fill: '#FB7185' },
      emotion: { foreground: '#E879F9', tint: '#301B35', fill: '#E879F9' },
      capsule: { foreground: '#A78BFA', tint: '#241F3D', fill: '#A78BFA' },
    },
    heatmapColors: ['#2A303A', '#164E5B', '#1592AB', '#22D3EE'],
  },
};

/** Android needs a separate family for each weight and style. */
export const fontFamilies = {
  regular: 'HostGrotesk_400Regular',
  italic: 'HostGrotesk_400Regular_Italic',
  medium: 'HostGrotesk_500Medium',
  semiBold: 'HostGrotesk_600SemiBold',
  bold: 'HostGrotesk_700Bold',
  boldItalic: 'HostGrotesk_700Bold_Italic',
  monospace: 'IBMPlexMono_500Medium',
  handwriting: 'Caveat_500Medium',
} as const;

export interface TextVariantStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
  letterSpacing?: number;
  textTransform?: 'uppercase';
}

export const textVariants = {
  display: { fontFamily: fontFamilies.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.4 },
  title: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 26 },
  itemTitle: { fontFamily: fontFamilies.semiBold, fontSize: 16, lineHeight: 22 },
  rowTitle: { fontFamily: fontFamilies.medium, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 24 },
  secondary: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  control: { fontFamily: fontFamilies.medium, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.medium, fontSize: 11, lineHeight: 14 },
  numeric: { fontFamily: fontFamilies.monospace, fontSize: 13, lineHeight: 18 },
  numericLarge: { fontFamily: fontFamilies.monospace, fontSize: 26, lineHeight: 32 },
  label: {
    fontFamily: fontFamilies.monospace,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  handwriting: { fontFamily: fontFamilies.handwriting, fontSize: 22, lineHeight: 26 },
  handwritingLarge: { fontFamily: fontFamilies.handwriting, fontSize: 30, lineHeight: 36 },
} satisfies Record<string, TextVariantStyle>;

export type TextVariant = keyof typeof textVariants;

export const FONT_STEPS = [1, 2, 3, 4, 5] as const;
export type FontStep = (typeof FONT_STEPS)[number];

/** Applied on top of the operating system's text scale. */
export const fontScales: Record<FontStep, number> = { 1: 0.9, 2: 1, 3: 1.12, 4: 1.25, 5: 1.4 };

/** Caps the font step times the system's text scale, which alone reaches 3.6 on iOS. */
export const MAX_TEXT_SCALE = 2;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const radii = { sm: 6, md: 10, lg: 14, xl: 22, pill: 999 } as const;
export const SCREEN_MARGIN = spacing.lg;
export const MIN_TOUCH_SIZE = 44;

export const motion = {
  durationMs: { fast: 140, normal: 220, slow: 340 },
  bezier: [0.22, 1, 0.36, 1],
} as const;
