import {
  requestReminderPermission,
  type ReminderStatus,
} from '@/lib/reminders/reminder-permissions';
import type { NotifierPermissions } from '@/services/notifier';
import { useAppContext } from '@/store/app-context-provider';
import { useGetReminderStatusQuery } from '@/store/settings-queries';

import { useLiveQuery } from './use-live-query';
import { useOpenAppSettings } from './use-open-app-settings';
import { useReportFailure } from './use-report-failure';

interface ReminderPermissions {
  status: ReminderStatus | undefined;
  /** Prompts where the system still allows that, and otherwise opens its settings. */
  changePermission(kind: keyof NotifierPermissions): void;
}

export function useReminderPermissions(): ReminderPermissions {
  const context = useAppContext();
  const openAppSettings = useOpenAppSettings();
  const reportFailure = useReportFailure();
  const { data: status } = useLiveQuery(useGetReminderStatusQuery());

  function changePermission(kind: keyof NotifierPermissions): void {
    const canRequest = status?.[kind] === (kind === 'notifications' ? 'undetermined' : 'denied');
    if (!canRequest) return openAppSettings();
    requestReminderPermission(context, kind).catch((error: unknown) => {
      reportFailure('Couldn’t ask for the permission.', error);
    });
  }

  return { status, changePermission };
}
