import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import type { AttachmentContent } from '@/lib/records/types';
import { splitIntoChunks } from '@/lib/split';

import { PhotoTile } from './photo-tile';

const COLUMN_COUNT = 3;
const GAP = spacing.xs + 2;
const MIN_ASPECT_RATIO = 0.9;
const MAX_ASPECT_RATIO = 2.3;

/** A single photo keeps its own shape, unless that would fill the screen or become a sliver. */
function getSingleAspectRatio({ width, height }: AttachmentContent): number {
  const aspectRatio = width && height ? width / height : 4 / 3;
  return Math.min(Math.max(aspectRatio, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
}

interface PhotoGridProps {
  photos: AttachmentContent[];
}

/** A first row of one, two or three photos, chosen so that the rest fill rows of three. */
export function PhotoGrid({ photos }: PhotoGridProps): ReactElement | null {
  const [firstPhoto] = photos;
  if (!firstPhoto) return null;

  const firstRowCount = photos.length % COLUMN_COUNT || COLUMN_COUNT;
  const largeTileCount = firstRowCount === 2 ? 2 : 1;
  const tiles = photos.map((photo, index) => (
    <PhotoTile
      key={photo.id}
      photos={photos}
      index={index}
      isLarge={index < largeTileCount}
      style={styles.fill}
    />
  ));
  const laterRows = splitIntoChunks(tiles.slice(firstRowCount), COLUMN_COUNT);

  return (
    <View style={styles.grid}>
      <View
        style={[
          styles.row,
          photos.length === 1 ? { aspectRatio: getSingleAspectRatio(firstPhoto) } : styles.firstRow,
        ]}
      >
        {firstRowCount === COLUMN_COUNT ? (
          <>
            <View style={styles.twoColumns}>{tiles[0]}</View>
            <View style={styles.stack}>{tiles.slice(1, COLUMN_COUNT)}</View>
          </>
        ) : (
          tiles.slice(0, firstRowCount)
        )}
      </View>
      {laterRows.map((rowTiles, rowIndex) => (
        <View key={rowIndex} style={[styles.row, styles.laterRow]}>
          {rowTiles}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: GAP },
  row: { width: '100%', flexDirection: 'row', gap: GAP },
  firstRow: { aspectRatio: 2 },
  laterRow: { aspectRatio: 4.1 },
  fill: { flex: 1 },
  // The basis is the gap that it spans, so its edge lines up with the columns below.
  twoColumns: { flexGrow: 2, flexBasis: GAP },
  stack: { flex: 1, gap: GAP },
});
