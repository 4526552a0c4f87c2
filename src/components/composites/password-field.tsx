import type { ReactElement, Ref } from 'react';
import { StyleSheet, View, type TextInput, type TextInputProps } from 'react-native';

import { FieldError } from '@/components/primitives/field-error';
import { Surface } from '@/components/primitives/surface';
import { ThemedText } from '@/components/primitives/themed-text';
import { ThemedTextInput } from '@/components/primitives/themed-text-input';
import { spacing } from '@/constants/theme';

import { IconButton } from './icon-button';

interface PasswordFieldProps extends TextInputProps {
  label: string;
  errorMessage: string | null;
  isRevealed: boolean;
  /** Adds the show and hide button. */
  onToggleRevealed?(): void;
  ref?: Ref<TextInput>;
}

export function PasswordField({
  label,
  errorMessage,
  isRevealed,
  onToggleRevealed,
  ...inputProps
}: PasswordFieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <ThemedText aria-hidden variant="label" color="textSecondary" style={styles.label}>
        {label}
      </ThemedText>
      <Surface style={styles.frame}>
        <ThemedTextInput
          aria-label={label}
          secureTextEntry={!isRevealed}
          autoCapitalize="none"
          autoCorrect={false}
          spellCheck={false}
          {...inputProps}
          style={styles.input}
        />
        {onToggleRevealed && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            iconSize={21}
            label={isRevealed ? 'Hide password' : 'Show password'}
            color="textSecondary"
            onPress={onToggleRevealed}
          />
        )}
      </Surface>
      {errorMessage !== null && <FieldError message={errorMessage} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm, paddingTop: spacing.xs },
  label: { paddingHorizontal: spacing.xs },
  frame: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  input: { flex: 1, minWidth: 0, minHeight: 52, paddingLeft: spacing.md + 2 },
});
