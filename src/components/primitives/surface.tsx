import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { radii } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

/** A rounded panel, one tone above the background. It has no padding of its own. */
export function Surface({ style, ...viewProps }: ViewProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      {...viewProps}
      style={[{ backgroundColor: colors.surface, borderRadius: radii.lg }, style]}
    />
  );
}
