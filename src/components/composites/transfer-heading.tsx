import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/primitives/icon';
import { Surface } from '@/components/primitives/surface';
import { ThemedText } from '@/components/primitives/themed-text';
import { radii, spacing, type ColorName } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useTheme } from '@/hooks/use-theme';

interface TransferHeadingProps {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  message: string;
}

/** Opens the first step or the result of a backup, restore, import or export. */
export function TransferHeading({
  icon,
  iconColor = 'textPrimary',
  title,
  message,
}: TransferHeadingProps): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(title);
  return (
    <View style={styles.heading}>
      <Surface style={styles.iconFrame}>
        <Icon name={icon} size={34} color={colors[iconColor]} />
      </Surface>
      <ThemedText role="heading" variant="title" style={styles.text}>
        {title}
      </ThemedText>
      <ThemedText color="textSecondary" style={styles.text}>
        {message}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.md,
  },
  iconFrame: { padding: spacing.lg + 2, borderRadius: radii.xl, marginBottom: spacing.sm },
  text: { textAlign: 'center', maxWidth: 320 },
});
