import type { ReactElement } from 'react';

import { MOOD_FACE_PATHS } from '@/constants/mood-faces';
import type { Mood } from '@/lib/records/types';

interface MoodFaceProps {
  mood: Mood;
}

export function MoodFace({ mood }: MoodFaceProps): ReactElement {
  return (
    <svg className="mood-face" viewBox="0 0 24 24" aria-hidden>
      <path d={MOOD_FACE_PATHS[mood]} />
    </svg>
  );
}
