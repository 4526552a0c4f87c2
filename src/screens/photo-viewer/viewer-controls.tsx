import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/composites/icon-button';
import { ThemedText } from '@/components/primitives/themed-text';
import { radii, SCREEN_MARGIN, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

interface ViewerControlsProps {
  index: number;
  photoCount: number;
  onSelectIndex(index: number): void;
  onClose(): void;
}

/** Lies over the photo. Each control has its own background, because a zoomed photo is behind it. */
export function ViewerControls({
  index,
  photoCount,
  onSelectIndex,
  onClose,
}: ViewerControlsProps): ReactElement {
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const pill = { borderRadius: radii.pill, backgroundColor: colors.surface };
  return (
    <>
      <View style={[styles.statusBarScrim, { height: top, backgroundColor: colors.background }]} />
      <IconButton
        icon="close"
        label="Close photo"
        onPress={onClose}
        style={[styles.close, pill, { top: top + spacing.sm }]}
      />
      {photoCount > 1 && (
        <View style={[styles.paging, pill, { bottom: bottom + spacing.lg }]}>
          <IconButton
            icon="chevron-back"
            iconSize={20}
            label="Previous photo"
            disabled={index === 0}
            onPress={() => onSelectIndex(index - 1)}
          />
          <ThemedText variant="numeric">
            {index + 1} of {photoCount}
          </ThemedText>
          <IconButton
            icon="chevron-forward"
            iconSize={20}
            label="Next photo"
            disabled={index === photoCount - 1}
            onPress={() => onSelectIndex(index + 1)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  statusBarScrim: { position: 'absolute', top: 0, left: 0, right: 0, opacity: 0.7 },
  close: { position: 'absolute', left: SCREEN_MARGIN },
  paging: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
});
