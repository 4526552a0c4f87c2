import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { MOOD_FACE_PATHS } from '@/constants/mood-faces';
import type { Mood } from '@/lib/records/types';

interface MoodFaceProps {
  mood: Mood;
  size: number;
  color: string;
}

/** Decorative: show or announce the mood's name with it. */
export function MoodFace({ mood, size, color }: MoodFaceProps): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={MOOD_FACE_PATHS[mood]}
        fill="none"
        stroke={color}
        strokeWidth={1.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
