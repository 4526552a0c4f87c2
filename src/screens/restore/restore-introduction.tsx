import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TransferHeading } from '@/components/composites/transfer-heading';
import { Icon } from '@/components/primitives/icon';
import { Surface } from '@/components/primitives/surface';
import { ThemedText } from '@/components/primitives/themed-text';
import { spacing } from '@/constants/theme';

const STEPS = [
  { icon: 'document-outline', title: 'Choose the file', detail: 'Its name ends in .nhb.' },
  { icon: 'key-outline', title: 'Enter its password', detail: 'The one you set for that backup.' },
  {
    icon: 'git-merge-outline',
    title: 'Merge or replace',
    detail: 'Add to what’s here, or start over from it.',
  },
] as const;

export function RestoreIntroduction(): ReactElement {
  return (
    <>
      <TransferHeading
        icon="refresh-outline"
        title="Bring back a backup"
        message="Nothing changes until you’ve seen what’s inside and decided."
      />
      <Surface style={styles.steps}>
        {STEPS.map(({ icon, title, detail }) => (
          <View key={title} accessible style={styles.step}>
            <Icon name={icon} />
            <View style={styles.texts}>
              <ThemedText variant="rowTitle">{title}</ThemedText>
              <ThemedText variant="secondary" color="textSecondary">
                {detail}
              </ThemedText>
            </View>
          </View>
        ))}
      </Surface>
    </>
  );
}

const styles = StyleSheet.create({
  steps: { gap: spacing.xl, padding: spacing.md + 2 },
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
