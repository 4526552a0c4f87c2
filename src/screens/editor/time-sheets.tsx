import type { ReactElement } from 'react';

import { DateTimeSheet } from '@/components/containers/date-time-sheet';
import {
  getEndShortcuts,
  getEventShortcuts,
  getReleaseShortcuts,
} from '@/lib/dates/time-shortcuts';
import { toIsoString, toTimestamp } from '@/lib/dates/timestamps';
import { moveEventTime } from '@/lib/records/record-content';
import type { RecordContent } from '@/lib/records/types';

import { ReminderSheet } from './reminder-sheet';

const HOUR_MS = 3_600_000;

export type TimeField = 'eventAt' | 'endAt' | 'releaseAt' | 'reminderOffsetMin';

interface TimeSheetsProps {
  openField: TimeField | null;
  /** When the sheet opened. Its shortcuts count from then. */
  now: number;
  content: RecordContent;
  /** Closes the sheet. `fields` is empty if the user dismissed it. */
  onClose(fields: Partial<RecordContent>): void;
}

export function TimeSheets({ openField, now, content, onClose }: TimeSheetsProps): ReactElement {
  const eventAt = toTimestamp(content.eventAt);
  const dismiss = (): void => onClose({});
  return (
    <>
      <DateTimeSheet
        isVisible={openField === 'eventAt'}
        title={content.type === 'schedule' ? 'Starts' : 'Date and time'}
        value={eventAt}
        shortcuts={getEventShortcuts(now)}
        onConfirm={(value) => onClose(moveEventTime(content, value))}
        onClose={dismiss}
      />
      <DateTimeSheet
        isVisible={openField === 'endAt'}
        title="Ends"
        value={toTimestamp(content.endAt) ?? eventAt + HOUR_MS}
        shortcuts={getEndShortcuts(eventAt)}
        onConfirm={(value) => onClose({ endAt: toIsoString(value) })}
        clearLabel="No end time"
        onClear={() => onClose({ endAt: null })}
        onClose={dismiss}
      />
      <DateTimeSheet
        isVisible={openField === 'releaseAt'}
        title="Opens"
        value={toTimestamp(content.releaseAt) ?? now}
        shortcuts={getReleaseShortcuts(now)}
        onConfirm={(value) => onClose({ releaseAt: toIsoString(value) })}
        onClose={dismiss}
      />
      <ReminderSheet
        isVisible={openField === 'reminderOffsetMin'}
        content={content}
        now={now}
        onSelect={(reminderOffsetMin) => onClose({ reminderOffsetMin })}
        onClose={dismiss}
      />
    </>
  );
}
