import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { IconButton } from '@/components/composites/icon-button';
import { playSelectionHaptic } from '@/components/haptics';
import { CheckMark } from '@/components/primitives/check-mark';
import { FieldError } from '@/components/primitives/field-error';
import { Icon } from '@/components/primitives/icon';
import { Touchable } from '@/components/primitives/touchable';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import type { TextSelection } from '@/lib/editing/text-state';
import type { ChecklistItemContent } from '@/lib/records/types';

import { moveRow, removeRow, toggleRow } from './checklist-changes';
import { EditorInput } from './editor-input';
import { getRowFieldId, typeText, type UpdateEditor } from './editor-state';
import { useRowDrag, type DragState } from './use-row-drag';

const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

interface ChecklistRowProps {
  item: ChecklistItemContent;
  index: number;
  error: string | undefined;
  requestedSelection: TextSelection | undefined;
  dragState: DragState;
  update: UpdateEditor;
  onAddRows(texts: string[], afterId: string): void;
  onMeasure(itemId: string, height: number): void;
}

export const ChecklistRow = memo(function ChecklistRow({
  item,
  index,
  error,
  requestedSelection,
  dragState,
  update,
  onAddRows,
  onMeasure,
}: ChecklistRowProps): ReactElement {
  const { colors, getTextStyle } = useTheme();
  const fieldId = getRowFieldId(item);
  const rowNumber = index + 1;
  const remove = (): void => update((state) => removeRow(state, item));
  const moveTo = (toIndex: number): void => update((state) => moveRow(state, index, toIndex));
  const { gesture, dragStyle } = useRowDrag(dragState, index, moveTo);

  function toggle(): void {
    playSelectionHaptic();
    update((state) => toggleRow(state, item.id));
  }

  /** Each further line of pasted text becomes a row. */
  function handleChange(text: string): void {
    const [firstLine = '', ...otherLines] = text.split(/\r?\n/);
    update((state) => typeText(state, fieldId, firstLine));
    if (otherLines.length > 0) onAddRows(otherLines, item.id);
  }

  return (
    <Animated.View
      onLayout={({ nativeEvent }) => onMeasure(item.id, nativeEvent.layout.height)}
      style={[styles.container, { backgroundColor: colors.surface }, dragStyle]}
    >
      <View style={styles.row}>
        <Touchable
          role="checkbox"
          aria-label={`Done, row ${rowNumber}`}
          aria-checked={item.done}
          onPress={toggle}
          style={styles.control}
        >
          <CheckMark isChecked={item.done} />
        </Touchable>
        <EditorInput
          aria-label={`Row ${rowNumber}`}
          placeholder="To do"
          fieldId={fieldId}
          value={item.text}
          requestedSelection={requestedSelection}
          update={update}
          onChangeText={handleChange}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => onAddRows([''], item.id)}
          onKeyPress={(event) => {
            if (event.nativeEvent.key !== 'Backspace' || item.text !== '') return;
            // The cursor moves to the row above, where the key must not delete a character.
            event.preventDefault();
            remove();
          }}
          style={[
            styles.input,
            { paddingVertical: (MIN_TOUCH_SIZE - getTextStyle('body').lineHeight) / 2 },
          ]}
        />
        <IconButton
          icon="close"
          iconSize={18}
          color="textSecondary"
          label={`Remove row ${rowNumber}`}
          onPress={remove}
          style={styles.remove}
        />
        <GestureDetector gesture={gesture}>
          <View
            accessible
            role="button"
            aria-label={`Reorder row ${rowNumber}`}
            accessibilityActions={MOVE_ACTIONS}
            onAccessibilityAction={({ nativeEvent }) =>
              moveTo(nativeEvent.actionName === 'moveUp' ? index - 1 : index + 1)
            }
            style={styles.control}
          >
            <Icon name="reorder-two" />
          </View>
        </GestureDetector>
      </View>
      {error !== undefined && (
        <View style={styles.error}>
          <FieldError message={error} />
        </View>
      )}
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  container: { borderRadius: radii.lg },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  control: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  input: { flex: 1, minWidth: 0 },
  remove: { marginRight: -spacing.sm },
  error: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
