import { useWindowDimensions } from 'react-native';

import { MAX_TEXT_SCALE } from '@/constants/theme';

import { useTheme } from './use-theme';

/** The user's font step and the system's text scale together. */
export function useTextScale(): number {
  return Math.min(useTheme().fontScale * useWindowDimensions().fontScale, MAX_TEXT_SCALE);
}
