import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Icon, type IconName } from '@/components/primitives/icon';
import { Surface } from '@/components/primitives/surface';
import { ThemedText } from '@/components/primitives/themed-text';
import { motion, radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Button } from './button';

interface StatusViewProps {
  icon?: IconName;
  /** Replaces `icon`. */
  illustration?: ReactNode;
  title: string;
  message?: string;
  /** A handwritten line. */
  note?: string;
  action?: { label: string; onPress(): void };
}

/** Fills a screen with an empty, no-result or error state. */
export function StatusView({
  icon,
  illustration,
  title,
  message,
  note,
  action,
}: StatusViewProps): ReactElement {
  return (
    <ScrollView
      tabIndex={0}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.centered}
    >
      {illustration}
      {icon && (
        <Surface style={styles.iconFrame}>
          <Icon name={icon} size={30} />
        </Surface>
      )}
      <ThemedText variant="title" style={styles.text}>
        {title}
      </ThemedText>
      {message !== undefined && (
        <ThemedText color="textSecondary" style={styles.text}>
          {message}
        </ThemedText>
      )}
      {note !== undefined && (
        <ThemedText variant="handwriting" color="textSecondary" style={styles.text}>
          {note}
        </ThemedText>
      )}
      {action && <Button label={action.label} onPress={action.onPress} style={styles.action} />}
    </ScrollView>
  );
}

interface LoadErrorViewProps {
  /** What could not be loaded, such as `your records`. */
  subject: string;
  onRetry(): void;
}

export function LoadErrorView({ subject, onRetry }: LoadErrorViewProps): ReactElement {
  return (
    <StatusView
      icon="alert-circle-outline"
      title={`Couldn’t load ${subject}`}
      message="Nothing was changed or lost."
      action={{ label: 'Try again', onPress: () => onRetry() }}
    />
  );
}

/** Most loads end within a frame or two, so the spinner appears only after a delay. */
export function LoadingView(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.centered}>
      <Animated.View entering={FadeIn.delay(motion.durationMs.normal)}>
        <ActivityIndicator aria-label="Loading" size="large" color={colors.textSecondary} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xxl,
    paddingBottom: 96,
  },
  iconFrame: { padding: spacing.lg, borderRadius: radii.xl, marginBottom: spacing.sm },
  text: { textAlign: 'center', maxWidth: 300 },
  action: { marginTop: spacing.lg },
});
