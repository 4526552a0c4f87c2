import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconName } from '@/components/primitives/icon';
import { Surface } from '@/components/primitives/surface';
import { ThemedText } from '@/components/primitives/themed-text';
import { Touchable } from '@/components/primitives/touchable';
import { spacing, type ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { IconButton } from './icon-button';

interface BannerProps {
  icon: IconName;
  iconColor?: ColorName;
  message: string;
  action?: { label: string; onPress(): void };
  onDismiss?(): void;
  style?: StyleProp<ViewStyle>;
}

/** A notice within a screen's content, with an optional way forward. */
export function Banner({
  icon,
  iconColor = 'warning',
  message,
  action,
  onDismiss,
  style,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Surface role="status" style={[styles.banner, style]}>
      <Icon name={icon} color={colors[iconColor]} />
      <View style={styles.texts}>
        <ThemedText variant="secondary">{message}</ThemedText>
        {action && (
          <Touchable hitSlop={spacing.md} onPress={action.onPress} style={styles.action}>
            <ThemedText variant="control" color="link">
              {action.label}
            </ThemedText>
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon="close"
          iconSize={18}
          label="Dismiss"
          color="textSecondary"
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: spacing.md, padding: spacing.md + 2 },
  texts: { flex: 1, gap: spacing.xs },
  action: { alignSelf: 'flex-start' },
  dismiss: { margin: -spacing.md },
});
