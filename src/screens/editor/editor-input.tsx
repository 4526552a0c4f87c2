import { useEffect, useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';

import {
  ThemedTextInput,
  type ThemedTextInputProps,
} from '@/components/primitives/themed-text-input';
import type { TextSelection } from '@/lib/editing/text-state';

import { moveCursor, typeText, type Cursor, type FieldId, type UpdateEditor } from './editor-state';

export function getRequestedSelection(cursor: Cursor, fieldId: FieldId): TextSelection | undefined {
  return cursor.isRequested && cursor.fieldId === fieldId ? cursor.selection : undefined;
}

interface EditorInputProps extends ThemedTextInputProps {
  fieldId: FieldId;
  value: string;
  /** Set only while the app moves the cursor: controlling it always would disturb input methods. */
  requestedSelection: TextSelection | undefined;
  update: UpdateEditor;
}

/** A text field that grows with its text and reports its cursor to the editor state. */
export function EditorInput({
  fieldId,
  requestedSelection,
  update,
  ...inputProps
}: EditorInputProps): ReactElement {
  const input = useRef<TextInput>(null);
  const lastSelection = useRef({ start: inputProps.value.length, end: inputProps.value.length });
  useEffect(() => {
    if (!requestedSelection) return;
    // iOS reports no selection change for a selection that the app sets.
    lastSelection.current = requestedSelection;
    input.current?.focus();
  }, [requestedSelection]);

  // A field that regains the focus with an unchanged selection reports no selection change.
  function handleFocus(): void {
    const selection = lastSelection.current;
    update((state) =>
      state.cursor.fieldId === fieldId ? state : moveCursor(state, fieldId, selection),
    );
  }

  function handleSelectionChange(selection: TextSelection): void {
    lastSelection.current = selection;
    // Android also reports one when the app sets the text of a field that has no focus.
    update((state) =>
      state.cursor.fieldId === fieldId ? moveCursor(state, fieldId, selection) : state,
    );
  }

  return (
    <ThemedTextInput
      ref={input}
      // While its screen is being pushed, a field has no window and `focus` opens no keyboard.
      autoFocus={requestedSelection !== undefined}
      multiline
      scrollEnabled={false}
      textAlignVertical="top"
      selection={requestedSelection}
      onChangeText={(text) => update((state) => typeText(state, fieldId, text))}
      onFocus={handleFocus}
      onSelectionChange={({ nativeEvent }) => handleSelectionChange(nativeEvent.selection)}
      {...inputProps}
    />
  );
}
