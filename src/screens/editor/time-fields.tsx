import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/composites/chip';
import { ListRow } from '@/components/composites/list-row';
import { ReminderPermissionBanner } from '@/components/containers/reminder-permission-banner';
import type { IconName } from '@/components/primitives/icon';
import { Surface } from '@/components/primitives/surface';
import { spacing } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/use-dates';
import type { DateFormatter } from '@/lib/dates/date-formatter';
import { toDayKey } from '@/lib/dates/local-days';
import { REMINDER_NAMES } from '@/lib/records/display-names';
import { getNotifyAt } from '@/lib/records/record-content';
import type { RecordContent } from '@/lib/records/types';
import type { ValidationIssue } from '@/lib/records/validation';
import { useAppContext } from '@/store/app-context-provider';

import { FieldErrors } from './field-errors';
import { TimeSheets, type TimeField } from './time-sheets';

interface TimeControl {
  field: TimeField;
  icon: IconName;
  label: string;
  value: string;
}

function listTimeControls(content: RecordContent, formatter: DateFormatter): TimeControl[] {
  const { type, eventAt, endAt, releaseAt, reminderOffsetMin } = content;
  const event: TimeControl = {
    field: 'eventAt',
    icon: 'time-outline',
    label: type === 'schedule' ? 'Starts' : 'Date and time',
    value: formatter.formatDateTime(eventAt),
  };
  const reminder: TimeControl = {
    field: 'reminderOffsetMin',
    icon: 'notifications-outline',
    label: 'Reminder',
    value: reminderOffsetMin === null ? 'No reminder' : REMINDER_NAMES[reminderOffsetMin],
  };
  if (releaseAt !== null) {
    const value = formatter.formatDateTime(releaseAt);
    const release = { field: 'releaseAt', icon: 'lock-closed-outline', label: 'Opens' } as const;
    return [
      { ...release, value },
      { ...event, label: 'Written' },
    ];
  }
  if (type !== 'schedule') return [event, reminder];

  const isSameDay = endAt !== null && toDayKey(endAt) === toDayKey(eventAt);
  const formatEnd = isSameDay ? formatter.formatTime : formatter.formatDateTime;
  const value = endAt === null ? 'Not set' : formatEnd(endAt);
  return [event, { field: 'endAt', icon: 'flag-outline', label: 'Ends', value }, reminder];
}

interface TimeFieldsProps {
  content: RecordContent;
  issues: ValidationIssue[];
  onChange(fields: Partial<RecordContent>): void;
}

/** Times are the point of a schedule or a capsule, so those get rows; other types get chips. */
export function TimeFields({ content, issues, onChange }: TimeFieldsProps): ReactElement {
  const { clock } = useAppContext().services;
  const controls = listTimeControls(content, useDateFormatter());
  const [openField, setOpenField] = useState<TimeField | null>(null);
  const [now, setNow] = useState(() => clock.now());

  function openSheet(field: TimeField): void {
    setNow(clock.now());
    setOpenField(field);
  }

  function closeSheet(fields: Partial<RecordContent>): void {
    onChange(fields);
    setOpenField(null);
  }

  return (
    <View style={styles.fields}>
      {content.type === 'schedule' || content.type === 'capsule' ? (
        <Surface>
          {controls.map(({ field, ...rowProps }) => (
            <ListRow key={field} {...rowProps} onPress={() => openSheet(field)} />
          ))}
        </Surface>
      ) : (
        <View style={styles.chips}>
          {controls.map(({ field, icon, label, value }) => (
            <Chip
              key={field}
              aria-label={`${label}, ${value}`}
              icon={icon}
              label={value}
              color={content[field] === null ? 'textSecondary' : 'textPrimary'}
              onPress={() => openSheet(field)}
            />
          ))}
        </View>
      )}
      <FieldErrors issues={issues} fields={controls.map(({ field }) => field)} />
      {(getNotifyAt(content) ?? 0) > now && <ReminderPermissionBanner isForUnsavedReminder />}
      <TimeSheets openField={openField} now={now} content={content} onClose={closeSheet} />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
