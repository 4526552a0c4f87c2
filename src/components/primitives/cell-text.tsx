import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { fontFamilies } from '@/constants/theme';

import { ThemedText, type ThemedTextProps } from './themed-text';

const MAX_SYSTEM_FONT_SCALE = 1.2;

/** Monospace text for a grid cell. The cell cannot widen, so the system's text scale is capped. */
export function CellText({ style, ...textProps }: ThemedTextProps): ReactElement {
  return (
    <ThemedText
      variant="rowTitle"
      maxFontSizeMultiplier={MAX_SYSTEM_FONT_SCALE}
      {...textProps}
      style={[styles.text, style]}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontFamily: fontFamilies.monospace, textAlign: 'center' },
});
