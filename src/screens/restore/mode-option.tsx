import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/primitives/icon';
import { Surface } from '@/components/primitives/surface';
import { ThemedText } from '@/components/primitives/themed-text';
import { Touchable } from '@/components/primitives/touchable';
import { spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

interface ModeOptionProps {
  label: string;
  description: string;
  isSelected: boolean;
  onSelect(): void;
}

export function ModeOption({
  label,
  description,
  isSelected,
  onSelect,
}: ModeOptionProps): ReactElement {
  const { colors, getTextStyle } = useTheme();
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onSelect}>
      <Surface style={styles.option}>
        <View style={[styles.icon, { minHeight: getTextStyle('itemTitle').lineHeight }]}>
          <Icon
            name={isSelected ? 'radio-button-on' : 'radio-button-off'}
            size={22}
            color={isSelected ? colors.textPrimary : colors.textSecondary}
          />
        </View>
        <View style={styles.texts}>
          <ThemedText variant="itemTitle">{label}</ThemedText>
          <ThemedText variant="secondary" color="textSecondary">
            {description}
          </ThemedText>
        </View>
      </Surface>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    padding: spacing.md + 2,
  },
  icon: { justifyContent: 'center' },
  texts: { flex: 1, gap: 2 },
});
