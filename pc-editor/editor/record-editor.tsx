import { useEffect, useState, type ClipboardEvent, type DragEvent, type ReactElement } from 'react';

import type { RecordType } from '@/lib/records/types';
import type { RecordField } from '@/lib/records/validation';

import { AttachmentBar } from '../attachments/attachment-bar';
import { Banner } from '../components/banner';
import { FieldError, getErrorAttributes } from '../components/field-error';
import { addPhotos } from '../store/attachment-thunks';
import { updateContent, type Draft } from '../store/editor-slice';
import { usePageDispatch } from '../store/store';
import { focusBody, focusEditor, focusInvalidField } from '../workspace/focus';
import { BodyEditor } from './body-editor';
import { ChecklistEditor } from './checklist-editor';
import { ConflictNotice } from './conflict-notice';
import { EditorHeader } from './editor-header';
import { getFieldErrors } from './field-errors';
import { MoodPicker } from './mood-picker';
import { SealDialog } from './seal-dialog';

const INITIAL_FOCUS_FIELDS: Partial<Record<RecordType, RecordField>> = {
  todo: 'checklistItems',
  schedule: 'title',
  emotion: 'mood',
};

interface RecordEditorProps {
  draft: Draft;
  onClose: () => void;
}

export function RecordEditor({ draft, onClose }: RecordEditorProps): ReactElement {
  const dispatch = usePageDispatch();
  const [isDropTarget, setIsDropTarget] = useState(false);
  const { content, validatedAt } = draft;
  const errors = getFieldErrors(draft);
  const initialFocusField = INITIAL_FOCUS_FIELDS[content.type] ?? 'body';

  useEffect(() => focusEditor(), []);
  useEffect(() => {
    if (validatedAt !== null) focusInvalidField();
  }, [validatedAt]);

  function handlePaste(event: ClipboardEvent): void {
    const { files, types } = event.clipboardData;
    // Office programs put a picture of the copied text beside the text itself.
    const isRichText = types.includes('text/plain') && types.includes('text/html');
    if (files.length === 0 || isRichText) return;
    event.preventDefault();
    void dispatch(addPhotos([...files]));
  }

  function handleDrop({ dataTransfer }: DragEvent): void {
    setIsDropTarget(false);
    if (dataTransfer.files.length > 0) void dispatch(addPhotos([...dataTransfer.files]));
  }

  return (
    <div
      className="record-editor"
      data-type={content.type}
      data-drop-target={isDropTarget}
      onPaste={handlePaste}
      onDragOver={({ dataTransfer }) => setIsDropTarget(dataTransfer.types.includes('Files'))}
      onDragLeave={({ currentTarget, relatedTarget }) => {
        if (!currentTarget.contains(relatedTarget as Node | null)) setIsDropTarget(false);
      }}
      onDrop={handleDrop}
    >
      <EditorHeader draft={draft} errors={errors} onClose={onClose} />
      {draft.conflict && <ConflictNotice draft={draft} conflict={draft.conflict} />}
      {draft.saveError && (
        <Banner
          icon="alert-circle-outline"
          tone="danger"
          message={`Not saved. ${draft.saveError}`}
        />
      )}
      <div className="editor-fields">
        <div>
          <input
            className="title-input"
            aria-label="Title"
            placeholder="Title"
            autoComplete="off"
            dir="auto"
            data-initial-focus={initialFocusField === 'title'}
            value={content.title}
            onChange={({ target }) => dispatch(updateContent({ title: target.value }))}
            onKeyDown={(event) => {
              if (event.key !== 'Enter' || event.nativeEvent.isComposing) return;
              event.preventDefault();
              focusBody();
            }}
            {...getErrorAttributes('title', errors.title)}
          />
          <FieldError fieldId="title" message={errors.title} />
        </div>
        {content.type === 'emotion' && (
          <MoodPicker mood={content.mood} errorMessage={errors.mood} />
        )}
        {(content.type === 'todo' || draft.baseContent.checklistItems.length > 0) && (
          <ChecklistEditor items={content.checklistItems} errors={errors} />
        )}
        <BodyEditor
          body={content.body}
          hasInitialFocus={initialFocusField === 'body'}
          errorMessage={errors.body}
        />
        <AttachmentBar
          attachments={content.attachments}
          pendingUploadCount={draft.pendingUploadCount}
          errorMessage={errors.attachments ?? draft.attachmentError ?? undefined}
        />
      </div>
      {draft.dialog === 'seal' && content.releaseAt !== null && (
        <SealDialog draft={draft} releaseAt={content.releaseAt} />
      )}
    </div>
  );
}
