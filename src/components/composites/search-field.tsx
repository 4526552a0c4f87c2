import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/primitives/icon';
import { Surface } from '@/components/primitives/surface';
import { ThemedTextInput } from '@/components/primitives/themed-text-input';
import { MIN_TOUCH_SIZE, spacing } from '@/constants/theme';

import { IconButton } from './icon-button';

interface SearchFieldProps {
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ value, onChangeText }: SearchFieldProps): ReactElement {
  return (
    <Surface style={styles.field}>
      <Icon name="search" size={19} />
      <ThemedTextInput
        aria-label="Search"
        placeholder="Search"
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          iconSize={19}
          label="Clear text"
          color="textSecondary"
          onPress={() => onChangeText('')}
        />
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingLeft: spacing.md },
  input: { flex: 1, minWidth: 0, minHeight: MIN_TOUCH_SIZE },
});
