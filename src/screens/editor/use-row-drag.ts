import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { timings } from '@/components/motion';

interface Drag {
  fromIndex: number;
  toIndex: number;
  distance: number;
  rowHeight: number;
}

export interface DragState {
  drag: SharedValue<Drag | null>;
  /** By row index. Rows differ in height because their text wraps. */
  rowHeights: SharedValue<number[]>;
}

export function useDragState(): DragState {
  return { drag: useSharedValue<Drag | null>(null), rowHeights: useSharedValue<number[]>([]) };
}

/** A dragged row takes a neighbor's index once it has passed that neighbor's middle. */
function findTargetIndex(rowHeights: number[], fromIndex: number, distance: number): number {
  'worklet';
  const step = distance > 0 ? 1 : -1;
  let index = fromIndex;
  let remainingDistance = Math.abs(distance);
  let neighborHeight = rowHeights[index + step];
  while (neighborHeight !== undefined && remainingDistance > neighborHeight / 2) {
    remainingDistance -= neighborHeight;
    index += step;
    neighborHeight = rowHeights[index + step];
  }
  return index;
}

/** Returns the gesture for a row's handle, and the style that moves the row during any drag. */
export function useRowDrag(
  { drag, rowHeights }: DragState,
  index: number,
  onMove: (toIndex: number) => void,
): { gesture: PanGesture; dragStyle: ReturnType<typeof useAnimatedStyle> } {
  function finishDrag(toIndex: number): void {
    onMove(toIndex);
    drag.set(null);
  }

  const gesture = Gesture.Pan()
    .minDistance(2)
    .onChange(({ translationY: distance }) => {
      const toIndex = findTargetIndex(rowHeights.get(), index, distance);
      drag.set({ fromIndex: index, toIndex, distance, rowHeight: rowHeights.get()[index] ?? 0 });
    })
    .onEnd(() => scheduleOnRN(finishDrag, drag.get()?.toIndex ?? index));

  const dragStyle = useAnimatedStyle(() => {
    const current = drag.get();
    if (current === null) return { zIndex: 0, transform: [{ translateY: 0 }] };
    const { fromIndex, toIndex, distance, rowHeight } = current;
    if (index === fromIndex) return { zIndex: 1, transform: [{ translateY: distance }] };
    let offset = 0;
    if (index > fromIndex && index <= toIndex) offset = -rowHeight;
    if (index < fromIndex && index >= toIndex) offset = rowHeight;
    return { zIndex: 0, transform: [{ translateY: withTiming(offset, timings.fast) }] };
  });

  return { gesture, dragStyle };
}
