import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Touchable } from '@/components/primitives/touchable';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { logError } from '@/lib/log-error';
import type { AttachmentContent } from '@/lib/records/types';
import { useAppContext } from '@/store/app-context-provider';

import { AttachmentImage } from './attachment-image';

interface PhotoTileProps {
  /** All the photos that the viewer pages through. */
  photos: AttachmentContent[];
  index: number;
  /** Loads the full image, for a tile that is larger than a thumbnail. */
  isLarge?: boolean;
  /** Sets the size. */
  style: StyleProp<ViewStyle>;
}

/** One of a record's photos, as a button that opens the viewer. */
export function PhotoTile({ photos, index, isLarge = false, style }: PhotoTileProps): ReactElement {
  const { files } = useAppContext().services;
  const navigation = useAppNavigation();
  const { filePath, thumbnailPath } = photos[index]!;
  const [isMissing, setIsMissing] = useState(false);

  useEffect(() => {
    files.getSize(filePath).then(
      (byteCount) => setIsMissing(byteCount === null),
      (error: unknown) => logError(`reading the size of ${filePath}`, error),
    );
  }, [files, filePath]);

  function openViewer(): void {
    Keyboard.dismiss();
    navigation.navigate('PhotoViewer', { photos, initialIndex: index });
  }

  const path = isLarge ? filePath : (thumbnailPath ?? filePath);
  return (
    <Touchable
      aria-label={`Photo ${index + 1} of ${photos.length}${isMissing ? ', missing' : ''}`}
      onPress={openViewer}
      style={style}
    >
      <AttachmentImage path={isMissing ? null : path} style={styles.image} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  image: { flex: 1 },
});
