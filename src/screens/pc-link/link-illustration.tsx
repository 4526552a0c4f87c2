import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Rect } from 'react-native-svg';

import { useTheme } from '@/hooks/use-theme';

const ROWS = [
  { type: 'idea', y: 38, lengthRatio: 1 },
  { type: 'memo', y: 56, lengthRatio: 0.65 },
  { type: 'todo', y: 74, lengthRatio: 0.85 },
] as const;

interface MiniTimelineProps {
  x: number;
  lineLength: number;
}

function MiniTimeline({ x, lineLength }: MiniTimelineProps): ReactElement {
  const { colors, typeColors } = useTheme();
  return (
    <G stroke={colors.textSecondary} strokeOpacity={0.4} strokeLinecap="round">
      <Line x1={x} y1={28} x2={x} y2={84} strokeWidth={1.5} />
      {ROWS.map(({ type, y, lengthRatio }) => (
        <G key={type}>
          <Circle cx={x} cy={y} r={4.5} fill={typeColors[type].fill} stroke="none" />
          <Line x1={x + 11} y1={y} x2={x + 11 + lineLength * lengthRatio} y2={y} strokeWidth={4} />
        </G>
      ))}
    </G>
  );
}

/** A phone and a laptop that show the same timeline. */
export function LinkIllustration(): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={232} height={120}>
        <Rect x={0} y={12} width={50} height={92} rx={10} fill={colors.controlBackground} />
        <MiniTimeline x={13} lineLength={15} />
        {[62, 72, 82].map((x) => (
          <Circle key={x} cx={x} cy={56} r={2} fill={colors.textSecondary} />
        ))}
        <Rect x={94} y={12} width={128} height={84} rx={8} fill={colors.controlBackground} />
        <Rect x={84} y={99} width={148} height={5} rx={2.5} fill={colors.axis} />
        <MiniTimeline x={114} lineLength={78} />
      </Svg>
    </View>
  );
}
