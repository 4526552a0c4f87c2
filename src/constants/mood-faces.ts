import type { Mood } from '@/lib/records/types';

// Stroked SVG paths in a 24 × 24 view box, with round caps and joins and no fill.
const HEAD_AND_EYES = 'M12 2a10 10 0 1 0 0 20a10 10 0 1 0 0-20ZM8.6 8.9v1.3M15.4 8.9v1.3';

export const MOOD_FACE_PATHS: Record<Mood, string> = {
  1: `${HEAD_AND_EYES}M7.8 17Q12 11.4 16.2 17`,
  2: `${HEAD_AND_EYES}M8.2 16.2Q12 13.6 15.8 16.2`,
  3: `${HEAD_AND_EYES}M8.2 15.3h7.6`,
  4: `${HEAD_AND_EYES}M8 14.4Q12 18 16 14.4`,
  5: `${HEAD_AND_EYES}M7.6 13.7h8.8Q15.4 18 12 18T7.6 13.7Z`,
};
