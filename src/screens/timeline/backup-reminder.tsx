import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/composites/banner';
import { SCREEN_MARGIN, spacing } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useLiveQuery } from '@/hooks/use-live-query';
import { useReportFailure } from '@/hooks/use-report-failure';
import { dismissBackupReminder } from '@/lib/backup/backup-reminder';
import { useAppContext } from '@/store/app-context-provider';
import { useIsBackupReminderDueQuery } from '@/store/transfer-queries';

export function BackupReminder(): ReactElement | null {
  const context = useAppContext();
  const navigation = useAppNavigation();
  const reportFailure = useReportFailure();
  const { data: isDue } = useLiveQuery(useIsBackupReminderDueQuery());
  if (!isDue) return null;

  function dismissReminder(): void {
    dismissBackupReminder(context).catch((error: unknown) => {
      reportFailure('Couldn’t dismiss the reminder.', error);
    });
  }

  return (
    <Banner
      icon="shield-outline"
      message="No backup in the last 30 days. Your latest changes are only on this phone."
      action={{ label: 'Back up now', onPress: () => navigation.navigate('Backup') }}
      onDismiss={dismissReminder}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SCREEN_MARGIN, marginBottom: spacing.sm },
});
