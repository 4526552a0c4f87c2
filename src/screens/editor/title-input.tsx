import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '@/constants/theme';

import { EditorInput, getRequestedSelection } from './editor-input';
import {
  focusField,
  getMainFieldId,
  typeText,
  type EditorState,
  type UpdateEditor,
} from './editor-state';

interface TitleInputProps {
  state: EditorState;
  update: UpdateEditor;
}

/** The title wraps but has no line breaks: Return moves on to the next field. */
export function TitleInput({ state: { content, cursor }, update }: TitleInputProps): ReactElement {
  function focusNextField(): void {
    update((state) => focusField(state, getMainFieldId(state.content)));
  }

  function handleChange(text: string): void {
    const isReturn = text.includes('\n') && text.replace('\n', '') === content.title;
    if (isReturn) focusNextField();
    else update((state) => typeText(state, 'title', text.replace(/\r?\n/g, ' ')));
  }

  return (
    <EditorInput
      aria-label="Title"
      placeholder="Title"
      variant={content.type === 'emotion' ? 'title' : 'display'}
      fieldId="title"
      value={content.title}
      requestedSelection={getRequestedSelection(cursor, 'title')}
      update={update}
      onChangeText={handleChange}
      enterKeyHint="next"
      submitBehavior="submit"
      onSubmitEditing={focusNextField}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: MIN_TOUCH_SIZE, paddingTop: spacing.xs, marginBottom: -spacing.xs },
});
