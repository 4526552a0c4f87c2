import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/composites/icon-button';
import { ProgressBar } from '@/components/primitives/progress-bar';
import { Surface } from '@/components/primitives/surface';
import { ThemedText } from '@/components/primitives/themed-text';
import { spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useTheme } from '@/hooks/use-theme';
import type { PhotoCaptureState } from '@/lib/attachments/photo-capture';
import { formatCount } from '@/lib/format-quantity';

interface PhotoProgressProps {
  state: PhotoCaptureState;
  onCancel(): void;
}

export function PhotoProgress({ state, onCancel }: PhotoProgressProps): ReactElement {
  const { colors } = useTheme();
  const { processedCount, totalCount } = state;
  useAnnouncement(`Adding ${formatCount(totalCount, 'photo')}`);
  return (
    <Surface style={styles.panel}>
      <View style={styles.progress}>
        <ThemedText variant="control">
          Adding photo {Math.min(processedCount + 1, totalCount)} of {totalCount}
        </ThemedText>
        <ProgressBar fraction={processedCount / totalCount} color={colors.accent} />
      </View>
      <IconButton
        icon="close"
        iconSize={18}
        label="Stop adding photos"
        color="textSecondary"
        onPress={onCancel}
      />
    </Surface>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  progress: { flex: 1, gap: spacing.sm, padding: spacing.md + 2, paddingRight: 0 },
});
