import { continueList } from '@/lib/editing/list-commands';
import { replaceRange, type TextSelection, type TextState } from '@/lib/editing/text-state';
import type { ChecklistItemContent, RecordContent } from '@/lib/records/types';

/** `title`, `body`, or `row:` followed by a checklist item's id. */
export type FieldId = 'title' | 'body' | `row:${string}`;

export interface Cursor {
  fieldId: FieldId;
  selection: TextSelection;
  /** True when the app moved the cursor, so the field has to follow; false when the user did. */
  isRequested: boolean;
}

export interface EditorState {
  content: RecordContent;
  cursor: Cursor;
}

/** Every change is a pure function of the state, so fields share one stable updater. */
export type UpdateEditor = (change: (state: EditorState) => EditorState) => void;

export function getRowFieldId(item: ChecklistItemContent): FieldId {
  return `row:${item.id}`;
}

function getFieldText(content: RecordContent, fieldId: FieldId): string {
  if (fieldId === 'title' || fieldId === 'body') return content[fieldId];
  return content.checklistItems.find((item) => getRowFieldId(item) === fieldId)?.text ?? '';
}

function setFieldText(content: RecordContent, fieldId: FieldId, text: string): RecordContent {
  if (fieldId === 'title' || fieldId === 'body') return { ...content, [fieldId]: text };
  const checklistItems = content.checklistItems.map((item) =>
    getRowFieldId(item) === fieldId ? { ...item, text } : item,
  );
  return { ...content, checklistItems };
}

export function setFields(state: EditorState, fields: Partial<RecordContent>): EditorState {
  return { ...state, content: { ...state.content, ...fields } };
}

/** Moves the cursor to the end of a field. */
export function focusField(
  { content }: Pick<EditorState, 'content'>,
  fieldId: FieldId,
): EditorState {
  const end = getFieldText(content, fieldId).length;
  return { content, cursor: { fieldId, selection: { start: end, end }, isRequested: true } };
}

/** The field after the title: a to-do's first row, or else the body. */
export function getMainFieldId({ checklistItems: [firstItem] }: RecordContent): FieldId {
  return firstItem ? getRowFieldId(firstItem) : 'body';
}

export function createEditorState(content: RecordContent): EditorState {
  return focusField({ content }, content.type === 'schedule' ? 'title' : getMainFieldId(content));
}

export function moveCursor(
  state: EditorState,
  fieldId: FieldId,
  selection: TextSelection,
): EditorState {
  return { ...state, cursor: { fieldId, selection, isRequested: false } };
}

/** Returns a field's text with the cursor, which is at its end unless the field has the focus. */
export function getTextState(state: EditorState, fieldId = state.cursor.fieldId): TextState {
  const { cursor } = fieldId === state.cursor.fieldId ? state : focusField(state, fieldId);
  return { text: getFieldText(state.content, fieldId), selection: cursor.selection };
}

/** Applies a toolbar command to a field; by default, to the one with the cursor. */
export function runCommand(
  state: EditorState,
  command: (textState: TextState) => TextState,
  fieldId = state.cursor.fieldId,
): EditorState {
  const { text, selection } = command(getTextState(state, fieldId));
  return {
    content: setFieldText(state.content, fieldId, text),
    cursor: { fieldId, selection, isRequested: true },
  };
}

/** Takes over typed text. A field reports it before the new selection, so the old one applies. */
export function typeText(state: EditorState, fieldId: FieldId, text: string): EditorState {
  const previous = getTextState(state, fieldId);
  const afterReturn = replaceRange(previous.text, previous.selection, '\n');
  const continuedList =
    fieldId === 'body' && text === afterReturn.text && continueList(afterReturn);
  if (continuedList) return runCommand(state, () => continuedList, fieldId);

  const offset = Math.max(0, previous.selection.end + text.length - previous.text.length);
  const typedState = { ...state, content: setFieldText(state.content, fieldId, text) };
  return moveCursor(typedState, fieldId, { start: offset, end: offset });
}
