import type { ImageSize } from '@/services/photos';

/** Returns the size of a photo that fits `viewport`. One of unknown size counts as filling it. */
export function getFittedSize(
  { width, height }: { width: number | null; height: number | null },
  viewport: ImageSize,
): ImageSize {
  if (!width || !height) return viewport;
  const scale = Math.min(viewport.width / width, viewport.height / height);
  return { width: width * scale, height: height * scale };
}

/** Returns how far a photo can move from the center before its edge enters the viewport. */
export function getMaxOffset(photoLength: number, viewportLength: number): number {
  'worklet';
  return Math.max(0, (photoLength - viewportLength) / 2);
}

/**
 * Returns the offset that keeps the point at `focus` still while the scale is multiplied by
 * `scaleChange`. `offset` and `focus` are relative to the viewport's center.
 */
export function getZoomedOffset(offset: number, focus: number, scaleChange: number): number {
  'worklet';
  return focus - (focus - offset) * scaleChange;
}
