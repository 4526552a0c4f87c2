import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii } from '@/constants/theme';
import { TYPE_ICONS } from '@/constants/type-icons';
import { useTheme } from '@/hooks/use-theme';
import type { RecordType } from '@/lib/records/types';

import { Icon } from './icon';

export const TYPE_BADGE_SIZE = 32;

interface TypeBadgeProps {
  type: RecordType;
}

export function TypeBadge({ type }: TypeBadgeProps): ReactElement {
  const { foreground, tint } = useTheme().typeColors[type];
  return (
    <View style={[styles.badge, { backgroundColor: tint }]}>
      <Icon name={TYPE_ICONS[type]} size={18} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: TYPE_BADGE_SIZE,
    height: TYPE_BADGE_SIZE,
    borderRadius: radii.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
