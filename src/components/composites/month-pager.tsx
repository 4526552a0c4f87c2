import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { timings } from '@/components/motion';
import {
  addMonths,
  createMonthKey,
  getMonthOrdinal,
  listAdjacentMonths,
  type MonthKey,
} from '@/lib/calendar/months';

const ACTIVATION_DISTANCE = 12;
// A swipe turns the page if, continued at its speed for this long, it covers this part of a page.
const PROJECTION_SEC = 0.15;
const TURN_FRACTION = 0.3;

interface MonthPageProps {
  ordinal: number;
  isCurrent: boolean;
  position: SharedValue<number>;
  children: ReactNode;
}

function MonthPage({ ordinal, isCurrent, position, children }: MonthPageProps): ReactElement {
  const offset = useAnimatedStyle(() => ({
    transform: [{ translateX: `${(ordinal - position.get()) * 100}%` }],
  }));
  return (
    <Animated.View style={[!isCurrent && StyleSheet.absoluteFill, offset]}>
      {children}
    </Animated.View>
  );
}

interface MonthPagerProps {
  month: MonthKey;
  onChangeMonth(month: MonthKey): void;
  /** Called for `month` and for the months on both sides of it. */
  renderMonth(month: MonthKey): ReactElement;
}

/** Slides between months, following the finger or a change of `month`. */
export function MonthPager({ month, onChangeMonth, renderMonth }: MonthPagerProps): ReactElement {
  const months = listAdjacentMonths(month);
  const ordinal = getMonthOrdinal(month);
  const minOrdinal = getMonthOrdinal(addMonths(month, -1));
  const maxOrdinal = getMonthOrdinal(addMonths(month, 1));
  // The ordinal of the month in view, with a fraction while sliding. It does not depend on which
  // pages are mounted, so the render that follows a swipe moves nothing.
  const position = useSharedValue(ordinal);
  const width = useSharedValue(1);

  useEffect(() => {
    position.set(clamp(position.get(), minOrdinal, maxOrdinal));
    position.set(withTiming(ordinal, timings.slow));
  }, [ordinal, minOrdinal, maxOrdinal, position]);

  function reportOrdinal(nextOrdinal: number): void {
    onChangeMonth(createMonthKey(0, nextOrdinal));
  }

  const swipe = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onChange(({ changeX }) => {
      position.set(clamp(position.get() - changeX / width.get(), minOrdinal, maxOrdinal));
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const fraction = -(translationX + velocityX * PROJECTION_SEC) / width.get();
      const step = isCompleted && Math.abs(fraction) > TURN_FRACTION ? Math.sign(fraction) : 0;
      const nextOrdinal = clamp(ordinal + step, minOrdinal, maxOrdinal);
      position.set(withTiming(nextOrdinal, timings.slow));
      if (nextOrdinal !== ordinal) scheduleOnRN(reportOrdinal, nextOrdinal);
    });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => width.set(nativeEvent.layout.width)}
        style={styles.viewport}
      >
        {months.map((pageMonth) => (
          <MonthPage
            key={pageMonth}
            ordinal={getMonthOrdinal(pageMonth)}
            isCurrent={pageMonth === month}
            position={position}
          >
            {renderMonth(pageMonth)}
          </MonthPage>
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
});
