import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ListRow } from '@/components/composites/list-row';
import { Screen } from '@/components/containers/screen';
import { SectionLabel } from '@/components/primitives/section-label';
import { Surface } from '@/components/primitives/surface';
import { ThemedText } from '@/components/primitives/themed-text';
import { SCREEN_MARGIN, spacing } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';

import { AppLockRow } from './app-lock-row';
import { AppearancePanel } from './appearance-panel';
import { BackupRow } from './backup-row';
import { NotificationRows } from './notification-rows';
import { PcLinkRow } from './pc-link-row';

export function SettingsScreen(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Screen kind="tab" title="Settings">
      <ScrollView contentContainerStyle={styles.content}>
        <SectionLabel text="Appearance" />
        <AppearancePanel />

        <SectionLabel text="This phone" />
        <Surface>
          <NotificationRows />
          <AppLockRow />
          <PcLinkRow />
        </Surface>

        <SectionLabel text="Your records" />
        <Surface>
          <BackupRow />
          <ListRow icon="refresh" label="Restore" onPress={() => navigation.navigate('Restore')} />
          <ListRow
            icon="download-outline"
            label="Import"
            onPress={() => navigation.navigate('Import')}
          />
          <ListRow
            icon="share-outline"
            label="Export"
            onPress={() => navigation.navigate('Export')}
          />
        </Surface>

        <ThemedText variant="handwriting" color="textSecondary" style={styles.motto}>
          No account. No cloud. Just this phone.
        </ThemedText>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, marginTop: -spacing.sm },
  motto: { textAlign: 'center', paddingVertical: spacing.xl },
});
