import type { ReactElement, ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { ThemedText } from '@/components/primitives/themed-text';
import { radii, SCREEN_MARGIN, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;

export interface SheetPanelProps {
  title: string;
  children: ReactNode;
  /** Stays in view below the content. */
  footer?: ReactNode;
  onClose(): void;
  openFraction: SharedValue<number>;
}

export function SheetPanel({
  title,
  children,
  footer,
  onClose,
  openFraction,
}: SheetPanelProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const panelHeight = useSharedValue(useWindowDimensions().height);
  const dragDistance = useSharedValue(0);

  const drag = Gesture.Pan()
    .onChange(({ translationY }) => dragDistance.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) scheduleOnRN(onClose);
      else dragDistance.set(withSpring(0, { overshootClamping: true }));
    });
  const scrimOpacity = useAnimatedStyle(() => ({ opacity: openFraction.get() }));
  const panelPosition = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - openFraction.get()) * panelHeight.get() + dragDistance.get() }],
  }));

  return (
    // On Android a modal is a separate window, outside the app's gesture root.
    <GestureHandlerRootView style={[styles.root, { paddingTop: insets.top + spacing.xxl }]}>
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, scrimOpacity]}
      >
        <Pressable role="button" aria-label="Dismiss" onPress={onClose} style={styles.scrim} />
      </Animated.View>
      <Animated.View
        onAccessibilityEscape={onClose}
        onLayout={({ nativeEvent }) => panelHeight.set(nativeEvent.layout.height)}
        style={[
          styles.panel,
          { backgroundColor: colors.surface, paddingBottom: insets.bottom + spacing.lg },
          panelPosition,
        ]}
      >
        <GestureDetector gesture={drag}>
          <View collapsable={false} style={styles.header}>
            <View style={[styles.handle, { backgroundColor: colors.axis }]} />
            <ThemedText role="heading" variant="title">
              {title}
            </ThemedText>
          </View>
        </GestureDetector>
        <ScrollView
          tabIndex={0}
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer !== undefined && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, justifyContent: 'flex-end' },
  scrim: { flex: 1, outlineWidth: 0, outlineStyle: 'solid' },
  panel: { flexShrink: 1, borderTopLeftRadius: radii.xl, borderTopRightRadius: radii.xl },
  header: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.md },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: radii.pill,
    marginTop: spacing.sm,
    marginBottom: spacing.lg,
  },
  content: { paddingHorizontal: SCREEN_MARGIN, gap: spacing.md },
  footer: { paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.lg, gap: spacing.xs },
});
