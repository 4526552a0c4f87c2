import type { ReactElement } from 'react';

import {
  getEndShortcuts,
  getEventShortcuts,
  getReleaseShortcuts,
} from '@/lib/dates/time-shortcuts';
import { toTimestamp } from '@/lib/dates/timestamps';
import { REMINDER_NAMES } from '@/lib/records/display-names';
import { moveEventTime } from '@/lib/records/record-content';
import { REMINDER_OFFSETS_MIN, type RecordContent } from '@/lib/records/types';

import { getErrorAttributes } from '../components/field-error';
import { SelectChip } from '../components/select-chip';
import { updateContent } from '../store/editor-slice';
import { usePageDispatch } from '../store/store';
import { DateTimeField } from './date-time-field';
import type { FieldErrors } from './field-errors';

interface TimeFieldsProps {
  content: RecordContent;
  errors: FieldErrors;
}

export function TimeFields({ content, errors }: TimeFieldsProps): ReactElement {
  const dispatch = usePageDispatch();
  const { type, eventAt, endAt } = content;

  return (
    <>
      <DateTimeField
        label={type === 'schedule' ? 'Starts' : 'Event time'}
        icon="time-outline"
        value={eventAt}
        getShortcuts={getEventShortcuts}
        onChange={(time) => dispatch(updateContent(moveEventTime(content, toTimestamp(time))))}
      />
      {type === 'schedule' && (
        <DateTimeField
          label="Ends"
          icon="flag-outline"
          value={endAt}
          rangeStart={eventAt}
          getShortcuts={() => getEndShortcuts(toTimestamp(eventAt))}
          errorAttributes={getErrorAttributes('endAt', errors.endAt)}
          onChange={(nextEndAt) => dispatch(updateContent({ endAt: nextEndAt }))}
          onClear={() => dispatch(updateContent({ endAt: null }))}
        />
      )}
      {type === 'capsule' ? (
        <DateTimeField
          label="Opens"
          icon="lock-closed"
          isLabelVisible
          value={content.releaseAt}
          getShortcuts={getReleaseShortcuts}
          errorAttributes={getErrorAttributes('releaseAt', errors.releaseAt)}
          onChange={(releaseAt) => dispatch(updateContent({ releaseAt }))}
        />
      ) : (
        <SelectChip
          aria-label="Reminder"
          icon="notifications-outline"
          emptyName="No reminder"
          options={REMINDER_OFFSETS_MIN}
          getOptionName={(offset) => REMINDER_NAMES[offset]}
          value={content.reminderOffsetMin}
          onChange={(reminderOffsetMin) => dispatch(updateContent({ reminderOffsetMin }))}
          {...getErrorAttributes('reminderOffsetMin', errors.reminderOffsetMin)}
        />
      )}
    </>
  );
}
