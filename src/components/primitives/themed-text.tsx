import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorName, TextVariant } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

export interface ThemedTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function ThemedText({
  variant = 'body',
  color = 'textPrimary',
  style,
  ...textProps
}: ThemedTextProps): ReactElement {
  const { colors, getTextStyle, maxSystemFontScale } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={maxSystemFontScale}
      {...textProps}
      style={[getTextStyle(variant), { color: colors[color] }, style]}
    />
  );
}
