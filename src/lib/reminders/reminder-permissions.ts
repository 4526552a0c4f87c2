import type { AppContext } from '@/lib/app-context';
import type { NotifierPermissions } from '@/services/notifier';

export interface ReminderStatus extends NotifierPermissions {
  hasUpcomingReminders: boolean;
}

export async function getReminderStatus({
  database,
  services,
}: AppContext): Promise<ReminderStatus> {
  const rows = await database.query('SELECT 1 FROM records WHERE notify_at > ? LIMIT 1', [
    services.clock.now(),
  ]);
  return { ...(await services.notifier.permissionStatus()), hasUpcomingReminders: rows.length > 0 };
}

/** Shows the system's prompt or page, then has screens and reminders catch up with the answer. */
export async function requestReminderPermission(
  context: AppContext,
  kind: keyof NotifierPermissions,
): Promise<void> {
  await context.services.notifier.requestPermission(kind);
  context.changes.emit({ cause: 'settings' });
}

/** Asks once, when there first is something to notify of. */
export async function requestPermissionIfNeeded(context: AppContext): Promise<void> {
  const { notifications, hasUpcomingReminders } = await getReminderStatus(context);
  if (hasUpcomingReminders && notifications === 'undetermined') {
    await requestReminderPermission(context, 'notifications');
  }
}
