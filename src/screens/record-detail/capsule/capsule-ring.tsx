import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Icon } from '@/components/primitives/icon';
import { useTheme } from '@/hooks/use-theme';

const SIZE = 176;
const STROKE_WIDTH = 6;
const CENTER = SIZE / 2;
const RING_RADIUS = CENTER - STROKE_WIDTH / 2;
const DISC_RADIUS = 68;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;

interface CapsuleRingProps {
  /** From 0 when the capsule was sealed to 1 at its release. */
  elapsedFraction: number;
}

/** Decorative: the countdown below it gives the time as text. */
export function CapsuleRing({ elapsedFraction }: CapsuleRingProps): ReactElement {
  const { colors, typeColors } = useTheme();
  const { foreground, fill, tint } = typeColors.capsule;
  const ring = { cx: CENTER, cy: CENTER, r: RING_RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };
  return (
    <View aria-hidden style={styles.frame}>
      <View style={styles.drawing}>
        <Svg width={SIZE} height={SIZE}>
          <Circle cx={CENTER} cy={CENTER} r={DISC_RADIUS} fill={tint} />
          <Circle {...ring} stroke={colors.axis} />
          <Circle
            {...ring}
            stroke={fill}
            strokeLinecap="round"
            strokeDasharray={[
              Math.max(1, Math.round(elapsedFraction * CIRCUMFERENCE)),
              CIRCUMFERENCE,
            ]}
          />
        </Svg>
      </View>
      <Icon name="lock-closed" size={44} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: SIZE,
    height: SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  // A circle's stroke starts at three o'clock. On a phone, a transform in the style of `Svg` also
  // applies to its shapes, which would rotate them out of view.
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
