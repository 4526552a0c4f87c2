import type { ReactElement } from 'react';

import { Button, IconButton } from '../components/button';
import { FieldError } from '../components/field-error';
import { TypeBadge } from '../components/type-badge';
import type { Draft } from '../store/editor-slice';
import { saveDraft } from '../store/save-thunks';
import { selectHasUnsavedChanges } from '../store/selectors';
import { usePageDispatch, usePageSelector } from '../store/store';
import { formatShortcut } from '../workspace/shortcut-keys';
import { DeleteButton } from './delete-button';
import type { FieldErrors } from './field-errors';
import { TimeFields } from './time-fields';

const TIME_FIELDS = ['endAt', 'releaseAt', 'reminderOffsetMin'] as const;

interface EditorHeaderProps {
  draft: Draft;
  errors: FieldErrors;
  onClose: () => void;
}

function describeSaveState(draft: Draft, hasUnsavedChanges: boolean): string {
  if (draft.isSaving) return 'Saving…';
  if (draft.pendingUploadCount > 0) return 'Adding photos…';
  if (hasUnsavedChanges) return 'Unsaved changes';
  return draft.baseUpdatedAt === null ? '' : 'Saved';
}

export function EditorHeader({ draft, errors, onClose }: EditorHeaderProps): ReactElement {
  const dispatch = usePageDispatch();
  const hasUnsavedChanges = usePageSelector(selectHasUnsavedChanges);
  return (
    <header className="editor-header">
      <IconButton className="back-button" label="Back" icon="chevron-back" onClick={onClose} />
      <TypeBadge type={draft.content.type} />
      <div className="time-fields">
        <TimeFields content={draft.content} errors={errors} />
        {TIME_FIELDS.map((field) => (
          <FieldError key={field} fieldId={field} message={errors[field]} />
        ))}
      </div>
      <div className="editor-actions">
        <span className="numeric-text" role="status">
          {describeSaveState(draft, hasUnsavedChanges)}
        </span>
        {draft.baseUpdatedAt === null ? (
          <IconButton variant="secondary" label="Close" icon="close" onClick={onClose} />
        ) : (
          <DeleteButton recordId={draft.recordId} />
        )}
        <Button
          variant="primary"
          shortcut={formatShortcut('S')}
          aria-keyshortcuts="Control+S Meta+S"
          aria-busy={draft.isSaving}
          onClick={() => dispatch(saveDraft())}
        >
          Save
        </Button>
      </div>
    </header>
  );
}
