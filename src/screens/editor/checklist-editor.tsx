import { useDeferredValue, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/primitives/icon';
import { Surface } from '@/components/primitives/surface';
import { ThemedText } from '@/components/primitives/themed-text';
import { Touchable } from '@/components/primitives/touchable';
import { MIN_TOUCH_SIZE, spacing } from '@/constants/theme';
import { createId } from '@/lib/create-id';
import { getIssueItemId, type ValidationIssue } from '@/lib/records/validation';
import { describeValidationIssue } from '@/lib/records/validation-messages';
import { useAppContext } from '@/store/app-context-provider';

import { insertRows } from './checklist-changes';
import { ChecklistRow } from './checklist-row';
import { getRequestedSelection } from './editor-input';
import { getRowFieldId, type EditorState, type UpdateEditor } from './editor-state';
import { useDragState } from './use-row-drag';

// More than the first screen shows. Each row has a text field, a gesture and an animated style.
const INITIAL_ROW_COUNT = 20;

interface ChecklistEditorProps {
  state: EditorState;
  issues: ValidationIssue[];
  update: UpdateEditor;
}

export function ChecklistEditor({ state, issues, update }: ChecklistEditorProps): ReactElement {
  const { crypto } = useAppContext().services;
  const items = state.content.checklistItems;
  const shouldMountAllRows = useDeferredValue(true, false);
  const mountedItems = shouldMountAllRows ? items : items.slice(0, INITIAL_ROW_COUNT);
  const dragState = useDragState();
  const [heightsById, setHeightsById] = useState<Record<string, number>>({});
  useEffect(
    () => dragState.rowHeights.set(items.map(({ id }) => heightsById[id] ?? MIN_TOUCH_SIZE)),
    [dragState, items, heightsById],
  );

  function storeHeight(itemId: string, height: number): void {
    setHeightsById((heights) =>
      height === (heights[itemId] ?? MIN_TOUCH_SIZE) ? heights : { ...heights, [itemId]: height },
    );
  }

  function addRows(texts: string[], afterId?: string): void {
    const newItems = texts.map((text) => ({ id: createId(crypto), text, done: false }));
    update((current) => insertRows(current, newItems, afterId));
  }

  return (
    <Surface style={styles.list}>
      {mountedItems.map((item, index) => {
        const issue = issues.find((candidate) => getIssueItemId(candidate) === item.id);
        return (
          <ChecklistRow
            key={item.id}
            item={item}
            index={index}
            error={issue && describeValidationIssue(issue)}
            requestedSelection={getRequestedSelection(state.cursor, getRowFieldId(item))}
            dragState={dragState}
            update={update}
            onAddRows={addRows}
            onMeasure={storeHeight}
          />
        );
      })}
      <Touchable aria-label="Add row" onPress={() => addRows([''])} style={styles.addRow}>
        <Icon name="add" size={24} />
        <ThemedText color="textSecondary">Add row</ThemedText>
      </Touchable>
    </Surface>
  );
}

const styles = StyleSheet.create({
  list: { paddingVertical: spacing.xs, paddingHorizontal: 2 },
  addRow: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + 2,
    paddingHorizontal: spacing.sm + 2,
  },
});
