import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';

import { CheckMark } from '@/components/primitives/check-mark';
import { Touchable } from '@/components/primitives/touchable';
import { MIN_TOUCH_SIZE, spacing, textVariants } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { MarkerColumn } from './marker-column';

/** The space above and below a task's text that makes one line a full touch target. */
export const TASK_PADDING = (MIN_TOUCH_SIZE - textVariants.body.lineHeight) / 2;

interface TaskRowProps {
  /** The accessible name of the checkbox. */
  label: string;
  isChecked: boolean;
  onToggle(): void;
  children: ReactNode;
}

/**
 * A tap anywhere on the row toggles it. For a screen reader the checkbox is a sibling of the text,
 * because the tags and links inside a checkbox would be unreachable.
 */
export function TaskRow({ label, isChecked, onToggle, children }: TaskRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-label={label}
        aria-checked={isChecked}
        hitSlop={{ left: spacing.md }}
        onPress={onToggle}
        style={styles.checkbox}
      >
        <MarkerColumn>
          <CheckMark isChecked={isChecked} />
        </MarkerColumn>
      </Touchable>
      <Touchable
        role={undefined}
        accessible={false}
        tabIndex={-1}
        onPress={onToggle}
        style={styles.content}
      >
        {children}
      </Touchable>
    </View>
  );
}

export function useTaskTextStyle(): (isChecked: boolean) => TextStyle | null {
  const { colors } = useTheme();
  return (isChecked) =>
    isChecked ? { color: colors.textSecondary, textDecorationLine: 'line-through' } : null;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', minHeight: MIN_TOUCH_SIZE },
  checkbox: { paddingTop: TASK_PADDING },
  content: { flex: 1, paddingVertical: TASK_PADDING },
});
