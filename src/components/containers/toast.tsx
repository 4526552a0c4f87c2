import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ThemedText } from '@/components/primitives/themed-text';
import { radii, SCREEN_MARGIN, spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useTheme } from '@/hooks/use-theme';
import { useAppDispatch, useAppSelector } from '@/store/store';
import { hideToast } from '@/store/toast-slice';

const DISPLAY_DURATION_MS = 5000;
const HEADER_HEIGHT = 60;

function ToastMessage({ message }: { message: string }): ReactElement {
  const { colors } = useTheme();
  // Below the header, where the keyboard cannot cover it.
  const top = useSafeAreaInsets().top + HEADER_HEIGHT;
  useAnnouncement(message);
  return (
    <View role="alert" style={[styles.toast, { top, backgroundColor: colors.accent }]}>
      <ThemedText variant="control" color="onAccent">
        {message}
      </ThemedText>
    </View>
  );
}

/** Shows the message of `showToast` above every screen. */
export function Toast(): ReactElement | null {
  const toast = useAppSelector((state) => state.toast);
  const dispatch = useAppDispatch();
  useEffect(() => {
    if (toast === null) return;
    const timer = setTimeout(() => dispatch(hideToast()), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, dispatch]);
  return toast && <ToastMessage message={toast.message} />;
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.lg,
    pointerEvents: 'none',
  },
});
