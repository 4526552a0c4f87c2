import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import type { TextVariant } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

export interface ThemedTextInputProps extends TextInputProps {
  'aria-label': string;
  variant?: TextVariant;
  ref?: Ref<TextInput>;
}

/** A text field without a frame. The cursor shows its focus. */
export function ThemedTextInput({
  variant = 'body',
  style,
  ...inputProps
}: ThemedTextInputProps): ReactElement {
  const { colors, colorScheme, getTextStyle, maxSystemFontScale } = useTheme();
  const { lineHeight, ...fontStyle } = getTextStyle(variant);
  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.link}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={maxSystemFontScale}
      {...inputProps}
      style={[
        styles.input,
        fontStyle,
        // On iOS a line height pushes the text of a single-line field off center.
        inputProps.multiline && { lineHeight },
        { color: colors.textPrimary },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: { padding: 0, outlineWidth: 0, outlineStyle: 'solid' },
});
