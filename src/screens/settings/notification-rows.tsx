import type { ReactElement } from 'react';

import { ListRow } from '@/components/composites/list-row';
import { useReminderPermissions } from '@/hooks/use-reminder-permissions';

const PERMISSION_NAMES = { granted: 'Allowed', denied: 'Off', undetermined: 'Not set' };

export function NotificationRows(): ReactElement {
  const { status, changePermission } = useReminderPermissions();
  return (
    <>
      <ListRow
        icon="notifications-outline"
        label="Notifications"
        value={status && PERMISSION_NAMES[status.notifications]}
        valueColor={status?.notifications === 'denied' ? 'warning' : 'textSecondary'}
        onPress={() => changePermission('notifications')}
      />
      {status && status.exactAlarms !== 'notRequired' && (
        <ListRow
          icon="alarm-outline"
          label="Exact alarms"
          value={PERMISSION_NAMES[status.exactAlarms]}
          valueColor={status.exactAlarms === 'denied' ? 'warning' : 'textSecondary'}
          onPress={() => changePermission('exactAlarms')}
        />
      )}
    </>
  );
}
