import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/primitives/icon';
import { ThemedText } from '@/components/primitives/themed-text';
import { spacing } from '@/constants/theme';

interface DetailRowProps {
  icon: IconName;
  title: string;
  description: string;
}

/** Looks like a `ListRow`, but is not a control. */
export function DetailRow({ icon, title, description }: DetailRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <Icon name={icon} />
      <View style={styles.texts}>
        <ThemedText variant="rowTitle">{title}</ThemedText>
        <ThemedText variant="secondary" color="textSecondary">
          {description}
        </ThemedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md + 2,
    paddingVertical: spacing.sm + 2,
  },
  texts: { flex: 1 },
});
