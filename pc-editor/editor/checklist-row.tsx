import { memo, type KeyboardEvent, type ReactElement } from 'react';

import type { ChecklistItemContent } from '@/lib/records/types';

import { IconButton } from '../components/button';
import { Checkbox } from '../components/checkbox';
import { FieldError, getErrorAttributes } from '../components/field-error';
import { Icon } from '../components/icon';
import type { ChecklistCommands } from './checklist-commands';

const ARROW_KEY_STEPS: Record<string, number> = { ArrowUp: -1, ArrowDown: 1 };

interface ChecklistRowProps {
  row: ChecklistItemContent;
  index: number;
  errorMessage: string | undefined;
  /** The error of the whole list, which its first row announces. */
  listErrorMessage: string | undefined;
  commands: ChecklistCommands;
  draggedId: string | null;
  onDraggedIdChange: (itemId: string | null) => void;
}

/** In a wrapped row, the arrow keys move the cursor until it reaches the start or the end. */
function isCursorAtEdge(textarea: HTMLTextAreaElement, step: number): boolean {
  const lineHeight = parseFloat(getComputedStyle(textarea).lineHeight);
  const edgeOffset = step < 0 ? 0 : textarea.value.length;
  return textarea.scrollHeight < 2 * lineHeight || textarea.selectionStart === edgeOffset;
}

/** Memoized, so that a keystroke renders one row of up to 500. */
export const ChecklistRow = memo(function ChecklistRow({
  row,
  index,
  errorMessage,
  listErrorMessage,
  commands,
  draggedId,
  onDraggedIdChange,
}: ChecklistRowProps): ReactElement {
  function handleKeyDown(event: KeyboardEvent<HTMLTextAreaElement>): void {
    if (event.nativeEvent.isComposing) return;
    const { key, currentTarget: textarea } = event;
    const step = ARROW_KEY_STEPS[key];
    if (step && event.altKey) {
      commands.moveRow(row.id, index + step);
      textarea.focus();
    } else if (step && !event.shiftKey && isCursorAtEdge(textarea, step)) {
      commands.focusRow(index + step);
    } else if (key === 'Enter' && (event.ctrlKey || event.metaKey)) {
      commands.setDone(index, !row.done);
    } else if (key === 'Backspace' && row.text === '') {
      commands.removeRow(index);
    } else {
      return;
    }
    event.preventDefault();
  }

  return (
    <li
      data-dragged={row.id === draggedId}
      onDragOver={(event) => {
        if (draggedId === null) return;
        event.preventDefault();
        commands.moveRow(draggedId, index);
      }}
    >
      <Checkbox
        label={`Row ${index + 1} done`}
        isChecked={row.done}
        onChange={(isChecked) => commands.setDone(index, isChecked)}
      />
      <div>
        <div className="growing-text" data-text={row.text}>
          <textarea
            className={row.done ? 'done-text' : undefined}
            rows={1}
            dir="auto"
            aria-label={`Row ${index + 1}`}
            placeholder="Something to do"
            data-initial-focus={index === 0}
            value={row.text}
            onChange={({ target }) => commands.setText(index, target.value, target.selectionEnd)}
            onKeyDown={handleKeyDown}
            {...getErrorAttributes('checklistItems', listErrorMessage)}
            {...getErrorAttributes(row.id, errorMessage)}
          />
        </div>
        <FieldError fieldId={row.id} message={errorMessage} />
      </div>
      <span
        className="drag-handle"
        title="Drag to reorder, or press Alt+↑ or Alt+↓"
        draggable
        onDragStart={() => onDraggedIdChange(row.id)}
        onDragEnd={() => onDraggedIdChange(null)}
      >
        <Icon name="reorder-two-outline" />
      </span>
      <IconButton
        label={`Remove row ${index + 1}`}
        icon="close"
        tabIndex={-1}
        onClick={() => commands.removeRow(index)}
      />
    </li>
  );
});
