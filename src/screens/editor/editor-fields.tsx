import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MoodSelector } from '@/components/composites/mood-selector';
import { ThemedText } from '@/components/primitives/themed-text';
import { useToday } from '@/hooks/use-dates';
import { toDayKey } from '@/lib/dates/local-days';
import type { RecordContent, RecordType } from '@/lib/records/types';
import type { ValidationIssue } from '@/lib/records/validation';

import { ChecklistEditor } from './checklist-editor';
import { EditorInput, getRequestedSelection } from './editor-input';
import { setFields, type EditorState, type UpdateEditor } from './editor-state';
import { FieldErrors } from './field-errors';
import { TimeFields } from './time-fields';
import { TitleInput } from './title-input';

const BODY_PLACEHOLDERS: Record<RecordType, string> = {
  memo: 'Write anything. Use #tags and @names.',
  todo: 'Notes',
  idea: 'What if…',
  schedule: 'Where, who, what to bring',
  emotion: 'What happened?',
  capsule: 'Dear future me,',
};

interface EditorFieldsProps {
  state: EditorState;
  issues: ValidationIssue[];
  update: UpdateEditor;
}

export function EditorFields({ state, issues, update }: EditorFieldsProps): ReactElement {
  const { content, cursor } = state;
  const isToday = toDayKey(content.eventAt) === useToday();
  const changeFields = (fields: Partial<RecordContent>): void =>
    update((current) => setFields(current, fields));
  const timeFields = <TimeFields content={content} issues={issues} onChange={changeFields} />;

  return (
    <>
      {content.type === 'emotion' && (
        <>
          <ThemedText variant="handwritingLarge">
            {isToday ? 'How does today feel?' : 'How did that day feel?'}
          </ThemedText>
          <MoodSelector
            label="Mood"
            value={content.mood}
            onChange={(mood) => changeFields({ mood })}
          />
          <FieldErrors issues={issues} fields={['mood']} />
          {timeFields}
        </>
      )}
      <TitleInput state={state} update={update} />
      <FieldErrors issues={issues} fields={['title']} />
      {content.type !== 'emotion' && timeFields}

      {/* These errors stand above their fields, which can be many screens long. */}
      <FieldErrors issues={issues} fields={['checklistItems', 'attachments']} />
      {(content.type === 'todo' || content.checklistItems.length > 0) && (
        <ChecklistEditor state={state} issues={issues} update={update} />
      )}
      <FieldErrors issues={issues} fields={['body']} />
      <EditorInput
        aria-label="Body"
        placeholder={BODY_PLACEHOLDERS[content.type]}
        fieldId="body"
        value={content.body}
        requestedSelection={getRequestedSelection(cursor, 'body')}
        update={update}
        style={styles.body}
      />
    </>
  );
}

const styles = StyleSheet.create({
  body: { minHeight: 48 },
});
