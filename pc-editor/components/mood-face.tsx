import type { ReactElement } from 'react';

import { MOOD_FACE_PATHS } from '@/constants/mood-faces';
import type { Mood } from '@/lib/records/types';

interface MoodFaceProps {
  mood: Mood;
  /** Without it the face is decorative. */
  label?: string;
}

export function MoodFace({ mood, label }: MoodFaceProps): ReactElement {
  return (
    <svg
      className="mood-face"
      viewBox="0 0 24 24"
      role="img"
      aria-label={label}
      aria-hidden={!label}
    >
      <path d={MOOD_FACE_PATHS[mood]} />
    </svg>
  );
}
