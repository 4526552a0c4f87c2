import type { ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withDecay,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { timings } from '@/components/motion';
import type { ImageSize } from '@/services/photos';

import { getMaxOffset, getZoomedOffset } from './zoom-geometry';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 24;
const CLOSE_DISTANCE = 140;
// A swipe counts as far as its velocity would carry it in this time.
const PROJECTION_SEC = 0.2;
const OVERSCROLL_PAGES = 0.12;

interface ViewerGestureOptions {
  index: number;
  photoCount: number;
  viewport: ImageSize;
  /** The size of the current photo before zooming. */
  photoSize: ImageSize;
  onIndexChange(index: number): void;
  onClose(): void;
}

interface ViewerGestures {
  gesture: ComposedGesture;
  pagerStyle: AnimatedStyle<ViewStyle>;
  zoomStyle: AnimatedStyle<ViewStyle>;
  /** Resets the zoom and moves to the page. */
  showPage(index: number): void;
}

/** A drag pans a zoomed photo. Otherwise it pages sideways, or closes the viewer vertically. */
export function useViewerGestures({
  index,
  photoCount,
  viewport,
  photoSize,
  onIndexChange,
  onClose,
}: ViewerGestureOptions): ViewerGestures {
  const pagePosition = useSharedValue(index);
  const closeOffset = useSharedValue(0);
  const scale = useSharedValue(1);
  const dragMode = useSharedValue<'pan' | 'page' | 'close'>('page');
  const dragOrigin = useSharedValue({ x: 0, y: 0 });
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const axes = [
    { offset: offsetX, photoLength: photoSize.width, viewportLength: viewport.width },
    { offset: offsetY, photoLength: photoSize.height, viewportLength: viewport.height },
  ];

  // In the functions below, a point or a vector is `[x, y]`, in the order of `axes`.
  function zoomTo(targetScale: number, focus: number[], isAnimated: boolean): void {
    'worklet';
    const scaleChange = targetScale / scale.get();
    axes.forEach(({ offset, photoLength, viewportLength }, axis) => {
      const limit = getMaxOffset(photoLength * targetScale, viewportLength);
      const centeredFocus = focus[axis]! - viewportLength / 2;
      const target = clamp(
        getZoomedOffset(offset.get(), centeredFocus, scaleChange),
        -limit,
        limit,
      );
      offset.set(isAnimated ? withTiming(target, timings.normal) : target);
    });
    scale.set(isAnimated ? withTiming(targetScale, timings.normal) : targetScale);
  }

  function panBy(change: number[]): void {
    'worklet';
    axes.forEach(({ offset, photoLength, viewportLength }, axis) => {
      const limit = getMaxOffset(photoLength * scale.get(), viewportLength);
      offset.set(clamp(offset.get() + change[axis]!, -limit, limit));
    });
  }

  function deceleratePan(velocity: number[]): void {
    'worklet';
    axes.forEach(({ offset, photoLength, viewportLength }, axis) => {
      const limit = getMaxOffset(photoLength * scale.get(), viewportLength);
      if (limit > 0) offset.set(withDecay({ velocity: velocity[axis], clamp: [-limit, limit] }));
    });
  }

  function showPage(requestedIndex: number): void {
    'worklet';
    const targetIndex = clamp(requestedIndex, 0, photoCount - 1);
    zoomTo(1, [0, 0], false);
    pagePosition.set(withTiming(targetIndex, timings.slow));
    scheduleOnRN(onIndexChange, targetIndex);
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY, numberOfPointers }) => {
    // When one finger lifts, the focal point jumps to the other.
    if (numberOfPointers < 2) return;
    zoomTo(clamp(scale.get() * scaleChange, 1, MAX_SCALE), [focalX, focalY], false);
  });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x, y }) => zoomTo(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE, [x, y], true));

  const drag = Gesture.Pan()
    .averageTouches(true)
    .onBegin(({ x, y }) => dragOrigin.set({ x, y }))
    .onStart(({ x, y, numberOfPointers }) => {
      // The event's own translation starts at 0 on activation, so it has no direction yet.
      const isVertical = Math.abs(y - dragOrigin.get().y) > Math.abs(x - dragOrigin.get().x);
      if (scale.get() > 1 || numberOfPointers > 1) dragMode.set('pan');
      else dragMode.set(isVertical ? 'close' : 'page');
    })
    .onChange(({ changeX, changeY }) => {
      if (scale.get() > 1) panBy([changeX, changeY]);
      else if (dragMode.get() === 'close') closeOffset.set(closeOffset.get() + changeY);
      else if (dragMode.get() === 'page') {
        const position = pagePosition.get() - changeX / viewport.width;
        pagePosition.set(clamp(position, -OVERSCROLL_PAGES, photoCount - 1 + OVERSCROLL_PAGES));
      }
    })
    .onEnd(({ velocityX, velocityY }) => {
      const isZoomed = scale.get() > 1;
      const closeDistance = Math.abs(closeOffset.get() + velocityY * PROJECTION_SEC);
      if (!isZoomed && dragMode.get() === 'close' && closeDistance > CLOSE_DISTANCE) {
        scheduleOnRN(onClose);
      } else if (!isZoomed && dragMode.get() === 'page') {
        const position = pagePosition.get() - (velocityX * PROJECTION_SEC) / viewport.width;
        showPage(clamp(Math.round(position), index - 1, index + 1));
      } else {
        // A pinch can take over a drag that had begun to page or to close.
        pagePosition.set(withTiming(index, timings.normal));
        closeOffset.set(withTiming(0, timings.normal));
        deceleratePan([velocityX, velocityY]);
      }
    });

  const pagerStyle = useAnimatedStyle(() => ({
    opacity: 1 - Math.min(Math.abs(closeOffset.get()) / viewport.height, 1),
    transform: [
      { translateX: -pagePosition.get() * viewport.width },
      { translateY: closeOffset.get() },
    ],
  }));
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return { gesture: Gesture.Simultaneous(pinch, drag, doubleTap), pagerStyle, zoomStyle, showPage };
}
