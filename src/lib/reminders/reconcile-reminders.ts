import type { AppContext } from '@/lib/app-context';
import { logError } from '@/lib/log-error';
import { queryCards } from '@/lib/records/read-cards';

import { getNotificationText } from './notification-text';

// iOS keeps only 64 pending notifications.
const MAX_SCHEDULED_COUNT = 60;
// An inexact Android alarm can fire well after its time, and must not be cancelled meanwhile.
const LATE_DELIVERY_WINDOW_MS = 24 * 60 * 60 * 1000;

interface ReminderRow {
  id: string;
  notify_at: number;
  updated_at: number;
  notification_id: string | null;
}

export interface ReconcileOptions {
  isAppLockEnabled: boolean;
  /** Schedules again even what the system already lists. */
  shouldRescheduleAll: boolean;
}

async function cancelNotification(context: AppContext, recordId: string): Promise<void> {
  await context.database.query('UPDATE records SET notification_id = NULL WHERE id = ?', [
    recordId,
  ]);
  await context.services.notifier.cancel(recordId);
}

async function scheduleNotification(
  context: AppContext,
  reminder: ReminderRow,
  isAppLockEnabled: boolean,
): Promise<void> {
  const { notifier, system } = context.services;
  const { id, notify_at: fireAt, updated_at: updatedAt } = reminder;
  const [card] = await queryCards(context, 'SELECT record_number FROM records WHERE id = ?', [id]);
  if (!card) return;
  const locale = system.getLocale();
  const { title, body } = getNotificationText(card, { fireAt, locale, isAppLockEnabled });
  const notificationId = await notifier.schedule(id, new Date(fireAt), title, body);
  // A record that was saved meanwhile keeps its null, so the next run schedules the new version.
  await context.database.query(
    'UPDATE records SET notification_id = ? WHERE id = ? AND updated_at = ? AND notify_at = ?',
    [notificationId, id, updatedAt, fireAt],
  );
}

/** A delivered notification would go on showing the title of a deleted record. */
async function dismissOrphanNotifications({ database, services }: AppContext): Promise<void> {
  const orphans = await database.query<{ id: string }>(
    'SELECT value AS id FROM json_each(?) WHERE NOT EXISTS (SELECT 1 FROM records WHERE records.id = value)',
    [JSON.stringify(await services.notifier.listDeliveredIds())],
  );
  for (const { id } of orphans) await services.notifier.cancel(id);
}

/** Makes the system's pending notifications match the database. It touches only the difference. */
export async function reconcileReminders(
  context: AppContext,
  { isAppLockEnabled, shouldRescheduleAll }: ReconcileOptions,
): Promise<void> {
  const { database, services } = context;
  const now = services.clock.now();
  const scheduledIds = await services.notifier.listScheduledIds();
  const upcoming = await database.query<ReminderRow>(
    `SELECT id, notify_at, updated_at, notification_id FROM records
     WHERE notify_at > ? ORDER BY notify_at LIMIT ${MAX_SCHEDULED_COUNT}`,
    [now],
  );
  const due = await database.query<{ id: string }>(
    'SELECT id FROM records WHERE notify_at BETWEEN ? AND ? AND notification_id IS NOT NULL',
    [now - LATE_DELIVERY_WINDOW_MS, now],
  );
  const isGranted = (await services.notifier.permissionStatus()).notifications === 'granted';

  const expectedIds = new Set([...due, ...upcoming].map(({ id }) => id));
  for (const recordId of scheduledIds) {
    if (!expectedIds.has(recordId)) await cancelNotification(context, recordId);
  }

  // Each is replaced on its own, so that a kill or a failure leaves the others scheduled.
  for (const reminder of upcoming) {
    if (scheduledIds.includes(reminder.id)) {
      // An alarm whose time has come during this run could not be scheduled again.
      const shouldReschedule = shouldRescheduleAll && reminder.notify_at > services.clock.now();
      if (reminder.notification_id !== null && !shouldReschedule) continue;
      await cancelNotification(context, reminder.id);
    }
    if (!isGranted) continue;
    // After a failure the system does not list the record, so the next run tries again.
    await scheduleNotification(context, reminder, isAppLockEnabled).catch((error: unknown) => {
      logError(`scheduling the notification of record ${reminder.id}`, error);
    });
  }
  await dismissOrphanNotifications(context);
}
