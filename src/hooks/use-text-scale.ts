import { useWindowDimensions } from 'react-native';

import { useTheme } from './use-theme';

/** The user's font step and the system's text scale together. */
export function useTextScale(): number {
  return useTheme().fontScale * useWindowDimensions().fontScale;
}
