import { createDateFormatter } from '@/lib/dates/date-formatter';
import { toDayKey } from '@/lib/dates/local-days';
import { getCardText, TYPE_NAMES } from '@/lib/records/display-names';
import type { RecordCardData } from '@/lib/records/types';
import type { LocaleSettings } from '@/services/system';

interface NotificationTextOptions {
  fireAt: number;
  locale: LocaleSettings;
  isAppLockEnabled: boolean;
}

/** With app lock on, the text names only the record's type. */
export function getNotificationText(
  card: RecordCardData,
  { fireAt, locale, isAppLockEnabled }: NotificationTextOptions,
): { title: string; body: string } {
  if (isAppLockEnabled)
    return { title: TYPE_NAMES[card.type], body: 'Unlock Daystrand to see it.' };
  const title = getCardText(card).heading;
  if (card.type === 'capsule') return { title, body: 'Your time capsule has opened.' };
  // "Today" and "Tomorrow" are relative to the day on which the notification is read.
  const formatter = createDateFormatter(locale, toDayKey(fireAt));
  return { title, body: formatter.formatDateTime(card.eventAt) };
}
