import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ReminderPermissionBanner } from '@/components/containers/reminder-permission-banner';
import { SCREEN_MARGIN, spacing } from '@/constants/theme';

import { BackupReminder } from './backup-reminder';
import { DraftNotices } from './draft-notices';
import { OnThisDayRow } from './on-this-day-row';

/** The notices above the unfiltered timeline. Each renders nothing unless it applies. */
export function TimelineNotices(): ReactElement {
  const [isPermissionDismissed, setIsPermissionDismissed] = useState(false);
  return (
    <>
      <DraftNotices style={styles.notice} />
      {!isPermissionDismissed && (
        <ReminderPermissionBanner
          onDismiss={() => setIsPermissionDismissed(true)}
          style={styles.notice}
        />
      )}
      <BackupReminder />
      <OnThisDayRow />
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SCREEN_MARGIN, marginBottom: spacing.sm },
});
