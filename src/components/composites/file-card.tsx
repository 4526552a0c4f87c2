import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/primitives/icon';
import { Surface } from '@/components/primitives/surface';
import { ThemedText } from '@/components/primitives/themed-text';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { IconButton } from './icon-button';

interface FileCardProps {
  icon: IconName;
  name: string;
  /** The size, and the format if there are several. */
  detail: string;
  /** Adds a button that returns to the choice of a file. */
  onRemove?(): void;
}

export function FileCard({ icon, name, detail, onRemove }: FileCardProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Surface style={styles.card}>
      <View style={[styles.iconFrame, { backgroundColor: colors.controlBackground }]}>
        <Icon name={icon} size={22} color={colors.textPrimary} />
      </View>
      <View style={styles.texts}>
        <ThemedText variant="itemTitle">{name}</ThemedText>
        <ThemedText variant="numeric" color="textSecondary">
          {detail}
        </ThemedText>
      </View>
      {onRemove && (
        <IconButton
          icon="close"
          iconSize={20}
          label="Use another file"
          color="textSecondary"
          onPress={onRemove}
          style={styles.removeButton}
        />
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md + 2 },
  iconFrame: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
  },
  texts: { flex: 1, gap: 2 },
  removeButton: { marginHorizontal: -spacing.sm },
});
