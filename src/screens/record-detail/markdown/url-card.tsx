import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/primitives/icon';
import { ThemedText } from '@/components/primitives/themed-text';
import { Touchable, type TouchableProps } from '@/components/primitives/touchable';
import { fontFamilies, radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

interface UrlCardProps extends Pick<TouchableProps, 'role' | 'onPress'> {
  icon: IconName;
  title: string;
  subtitle: string;
  /** Shows what a tap does. */
  actionIcon: IconName;
}

/** The layout of a link card, and of the placeholder for an image that is not shown. */
export function UrlCard({
  icon,
  title,
  subtitle,
  actionIcon,
  ...touchableProps
}: UrlCardProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable {...touchableProps} style={[styles.card, { backgroundColor: colors.surface }]}>
      <View style={[styles.iconFrame, { backgroundColor: colors.controlBackground }]}>
        <Icon name={icon} size={18} color={colors.textPrimary} />
      </View>
      <View style={styles.texts}>
        <ThemedText variant="control" style={styles.title} numberOfLines={3}>
          {title}
        </ThemedText>
        {subtitle !== '' && (
          <ThemedText variant="secondary" color="textSecondary" numberOfLines={1}>
            {subtitle}
          </ThemedText>
        )}
      </View>
      <Icon name={actionIcon} size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.lg,
  },
  iconFrame: { padding: spacing.sm, borderRadius: radii.md },
  texts: { flex: 1 },
  title: { fontFamily: fontFamilies.semiBold },
});
