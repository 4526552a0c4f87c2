import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Banner } from '@/components/composites/banner';
import { useReminderPermissions } from '@/hooks/use-reminder-permissions';

interface ReminderPermissionBannerProps {
  /** For a reminder that is not saved yet. Saving it shows the first prompt, so this does not. */
  isForUnsavedReminder?: boolean;
  onDismiss?(): void;
  style?: StyleProp<ViewStyle>;
}

/** Says why reminders will not arrive, or not on time. Renders nothing if they will. */
export function ReminderPermissionBanner({
  isForUnsavedReminder = false,
  ...bannerProps
}: ReminderPermissionBannerProps): ReactElement | null {
  const { status, changePermission } = useReminderPermissions();
  if (!status || !(isForUnsavedReminder || status.hasUpcomingReminders)) return null;

  const canPrompt = status.notifications === 'undetermined';
  if (status.notifications === 'denied' || (canPrompt && !isForUnsavedReminder)) {
    return (
      <Banner
        {...bannerProps}
        icon="notifications-off-outline"
        message="Notifications are off, so reminders can’t reach you."
        action={{
          label: canPrompt ? 'Allow notifications' : 'Open settings',
          onPress: () => changePermission('notifications'),
        }}
      />
    );
  }
  if (status.exactAlarms !== 'denied') return null;
  return (
    <Banner
      {...bannerProps}
      icon="alarm-outline"
      message="Exact alarms are off, so reminders may arrive late."
      action={{ label: 'Allow exact alarms', onPress: () => changePermission('exactAlarms') }}
    />
  );
}
