import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { PhotoTile } from '@/components/containers/photo-tile';
import { Icon } from '@/components/primitives/icon';
import { ThemedText } from '@/components/primitives/themed-text';
import { Touchable } from '@/components/primitives/touchable';
import { MIN_TOUCH_SIZE, palettes, radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { MAX_PHOTO_COUNT } from '@/lib/records/limits';
import type { AttachmentContent } from '@/lib/records/types';

const TILE_SIZE = 80;
const BADGE_SIZE = 22;
// The badge lies on a photo, so it looks the same in both themes.
const badgeColors = palettes.dark.colors;

interface PhotoStripProps {
  photos: AttachmentContent[];
  /** Photos that are still being processed. */
  pendingCount: number;
  onRemove(photo: AttachmentContent): void;
}

export function PhotoStrip({ photos, pendingCount, onRemove }: PhotoStripProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.strip}>
      {photos.map((photo, index) => (
        <View key={photo.id}>
          <PhotoTile photos={photos} index={index} style={styles.tile} />
          <Touchable
            aria-label={`Remove photo ${index + 1}`}
            onPress={() => onRemove(photo)}
            style={styles.remove}
          >
            <View style={styles.badge}>
              <Icon name="close" size={15} color={badgeColors.textPrimary} />
            </View>
          </Touchable>
        </View>
      ))}
      {Array.from({ length: pendingCount }, (_, index) => (
        <View
          key={index}
          aria-hidden
          style={[styles.tile, styles.pendingTile, { backgroundColor: colors.controlBackground }]}
        >
          {index === 0 && <ActivityIndicator color={colors.textSecondary} />}
        </View>
      ))}
      {photos.length === MAX_PHOTO_COUNT && (
        <ThemedText variant="label" color="textSecondary" style={styles.limit}>
          {MAX_PHOTO_COUNT} of {MAX_PHOTO_COUNT} photos
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  tile: { width: TILE_SIZE, height: TILE_SIZE, borderRadius: radii.md },
  pendingTile: { alignItems: 'center', justifyContent: 'center' },
  // It overhangs the corner, so that a tap on the tile's center opens the photo.
  remove: {
    position: 'absolute',
    top: -spacing.sm,
    right: -spacing.sm,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: badgeColors.scrim,
  },
  limit: { paddingHorizontal: spacing.xs },
});
