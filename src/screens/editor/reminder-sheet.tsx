import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/composites/list-row';
import { Sheet, type SheetProps } from '@/components/containers/sheet';
import { Icon } from '@/components/primitives/icon';
import { spacing } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/use-dates';
import { useTheme } from '@/hooks/use-theme';
import { REMINDER_NAMES } from '@/lib/records/display-names';
import { getNotifyAt } from '@/lib/records/record-content';
import {
  REMINDER_OFFSETS_MIN,
  type RecordContent,
  type ReminderOffsetMin,
} from '@/lib/records/types';

interface ReminderSheetProps extends Pick<SheetProps, 'isVisible' | 'onClose'> {
  content: RecordContent;
  now: number;
  onSelect(offsetMin: ReminderOffsetMin | null): void;
}

/** Lists each reminder choice with the time at which it would fire. */
export function ReminderSheet({
  content,
  now,
  onSelect,
  ...sheetProps
}: ReminderSheetProps): ReactElement {
  const { colors } = useTheme();
  const formatter = useDateFormatter();
  return (
    <Sheet title="Reminder" {...sheetProps}>
      <View role="radiogroup" aria-label="Reminder" style={styles.choices}>
        {[null, ...REMINDER_OFFSETS_MIN].map((reminderOffsetMin) => {
          const fireAt = getNotifyAt({ ...content, reminderOffsetMin });
          const hasPassed = fireAt !== null && fireAt <= now;
          const fireTime = fireAt === null ? undefined : formatter.formatDateTime(fireAt);
          const isSelected = reminderOffsetMin === content.reminderOffsetMin;
          return (
            <ListRow
              key={reminderOffsetMin ?? 'none'}
              role="radio"
              aria-checked={isSelected}
              label={reminderOffsetMin === null ? 'None' : REMINDER_NAMES[reminderOffsetMin]}
              value={hasPassed ? 'Already passed' : fireTime}
              valueColor={hasPassed ? 'warning' : 'textSecondary'}
              accessory={
                <Icon
                  name={isSelected ? 'radio-button-on' : 'radio-button-off'}
                  size={22}
                  color={isSelected ? colors.textPrimary : colors.textSecondary}
                />
              }
              onPress={() => onSelect(reminderOffsetMin)}
            />
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  choices: { marginHorizontal: -(spacing.md + 2) },
});
