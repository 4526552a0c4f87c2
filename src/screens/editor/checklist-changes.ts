import type { ChecklistItemContent } from '@/lib/records/types';

import { focusField, getRowFieldId, setFields, type EditorState } from './editor-state';

/** Inserts rows after the row `afterId`, or at the end, and moves the cursor to the last of them. */
export function insertRows(
  state: EditorState,
  newItems: ChecklistItemContent[],
  afterId?: string,
): EditorState {
  const items = state.content.checklistItems;
  const index = afterId ? items.findIndex(({ id }) => id === afterId) + 1 : items.length;
  const checklistItems = [...items.slice(0, index), ...newItems, ...items.slice(index)];
  const nextState = setFields(state, { checklistItems });
  const lastItem = newItems.at(-1);
  return lastItem ? focusField(nextState, getRowFieldId(lastItem)) : nextState;
}

/** If the row had the cursor, a neighbor takes it, so the keyboard stays open. */
export function removeRow(state: EditorState, item: ChecklistItemContent): EditorState {
  const items = state.content.checklistItems;
  const index = items.findIndex(({ id }) => id === item.id);
  const nextState = setFields(state, { checklistItems: items.filter(({ id }) => id !== item.id) });
  if (state.cursor.fieldId !== getRowFieldId(item)) return nextState;
  const neighbor = items[index - 1] ?? items[index + 1];
  return focusField(nextState, neighbor ? getRowFieldId(neighbor) : 'body');
}

export function toggleRow(state: EditorState, itemId: string): EditorState {
  const checklistItems = state.content.checklistItems.map((item) =>
    item.id === itemId ? { ...item, done: !item.done } : item,
  );
  return setFields(state, { checklistItems });
}

export function moveRow(state: EditorState, fromIndex: number, toIndex: number): EditorState {
  const checklistItems = [...state.content.checklistItems];
  const movedItems = checklistItems.splice(fromIndex, 1);
  checklistItems.splice(Math.max(0, toIndex), 0, ...movedItems);
  return setFields(state, { checklistItems });
}
