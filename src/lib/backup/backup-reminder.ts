import dayjs from 'dayjs';

import type { AppContext } from '@/lib/app-context';
import { toDayKey, type DayKey } from '@/lib/dates/local-days';
import { formatCount } from '@/lib/format-quantity';
import { getSettings, updateSetting } from '@/lib/settings/settings';

const REMINDER_INTERVAL_DAYS = 30;

/** Call it once the user has stored the file outside the app: writing it proves nothing. */
export function markBackupSaved(context: AppContext, snapshotAt: number): Promise<void> {
  return updateSetting(context, 'lastBackupAt', snapshotAt);
}

export function dismissBackupReminder(context: AppContext): Promise<void> {
  return updateSetting(context, 'backupReminderDismissedAt', context.services.clock.now());
}

/**
 * Due when 30 days have passed since the last backup, the last dismissal and the first change, and
 * records changed after that backup and dismissal. So one set of changes is mentioned only once.
 */
export async function isBackupReminderDue(context: AppContext): Promise<boolean> {
  const { firstChangeAt, lastChangeAt, lastBackupAt, backupReminderDismissedAt } =
    await getSettings(context);
  if (firstChangeAt === null || lastChangeAt === null) return false;

  const handledAt = Math.max(lastBackupAt ?? -Infinity, backupReminderDismissedAt ?? -Infinity);
  const dueAt = dayjs(Math.max(firstChangeAt, handledAt)).add(REMINDER_INTERVAL_DAYS, 'day');
  if (lastChangeAt <= handledAt || context.services.clock.now() < dueAt.valueOf()) return false;

  const records = await context.database.query('SELECT 1 FROM records LIMIT 1');
  return records.length > 0;
}

/** `Never`, `Today`, `Yesterday`, `3 days ago`, `2 months ago`, `2 years ago` */
export function formatBackupAge(lastBackupAt: number | null, today: DayKey): string {
  if (lastBackupAt === null) return 'Never';
  const getAge = (unit: 'day' | 'month' | 'year'): number =>
    dayjs(today).diff(toDayKey(lastBackupAt), unit);

  if (getAge('day') <= 0) return 'Today';
  if (getAge('day') === 1) return 'Yesterday';
  const unit = (['year', 'month'] as const).find((name) => getAge(name) >= 2) ?? 'day';
  return `${formatCount(getAge(unit), unit)} ago`;
}
