import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { Icon, type IconName } from '@/components/primitives/icon';
import { MoodFace } from '@/components/primitives/mood-face';
import { Surface } from '@/components/primitives/surface';
import { ThemedText } from '@/components/primitives/themed-text';
import { radii, spacing } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/use-dates';
import { useTheme } from '@/hooks/use-theme';
import type { DateFormatter } from '@/lib/dates/date-formatter';
import { toDayKey } from '@/lib/dates/local-days';
import { MOOD_NAMES, REMINDER_NAMES, TYPE_NAMES } from '@/lib/records/display-names';
import type { OpenRecord } from '@/lib/records/types';

import { LabeledText } from './labeled-text';

interface RecordHeaderProps {
  record: OpenRecord;
}

interface RecordDetailLine {
  icon: IconName;
  name: string;
  value: string;
}

export function RecordHeader({ record }: RecordHeaderProps): ReactElement {
  const { foreground, tint } = useTheme().typeColors[record.type];
  const formatter = useDateFormatter();
  const lines = getDetailLines(record, formatter);
  const day = formatter.formatDay(toDayKey(record.eventAt));
  const time = formatter.formatTimeRange(
    record.eventAt,
    endsOnLaterDay(record) ? null : record.endAt,
  );

  return (
    <View style={styles.header}>
      <ThemedText variant="label" color="textSecondary">
        <Text style={{ color: foreground }}>{TYPE_NAMES[record.type]}</Text>
        {` ${day} · ${time}`}
      </ThemedText>
      {record.title !== '' && (
        <LabeledText role="heading" selectable variant="display" text={record.title} />
      )}
      {record.mood !== null && (
        <View style={[styles.mood, { backgroundColor: tint }]}>
          <MoodFace mood={record.mood} size={48} color={foreground} />
          <ThemedText variant="title" style={[styles.moodName, { color: foreground }]}>
            {MOOD_NAMES[record.mood]}
          </ThemedText>
        </View>
      )}
      {lines.length > 0 && (
        <Surface style={styles.lines}>
          {lines.map(({ icon, name, value }) => (
            <View key={name} accessible style={styles.line}>
              <Icon name={icon} size={18} />
              <View style={styles.lineTexts}>
                <ThemedText variant="control">{name}</ThemedText>
                <ThemedText variant="numeric" color="textSecondary">
                  {value}
                </ThemedText>
              </View>
            </View>
          ))}
        </Surface>
      )}
    </View>
  );
}

function endsOnLaterDay({ eventAt, endAt }: OpenRecord): boolean {
  return endAt !== null && toDayKey(endAt) !== toDayKey(eventAt);
}

function getDetailLines(record: OpenRecord, formatter: DateFormatter): RecordDetailLine[] {
  const { createdAt, endAt, releaseAt, reminderOffsetMin } = record;
  const lines: RecordDetailLine[] = [];
  if (endAt !== null && endsOnLaterDay(record)) {
    lines.push({ icon: 'flag-outline', name: 'Ends', value: formatter.formatDateTime(endAt) });
  }
  if (reminderOffsetMin !== null) {
    const value = REMINDER_NAMES[reminderOffsetMin];
    lines.push({ icon: 'notifications-outline', name: 'Reminder', value });
  }
  if (releaseAt !== null) {
    lines.push(
      { icon: 'lock-closed-outline', name: 'Sealed', value: formatter.formatDateTime(createdAt) },
      { icon: 'lock-open-outline', name: 'Opened', value: formatter.formatDateTime(releaseAt) },
    );
  }
  return lines;
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  mood: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.lg,
  },
  moodName: { flex: 1 },
  lines: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  lineTexts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
