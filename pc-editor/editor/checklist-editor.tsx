import { useState, type KeyboardEvent, type ReactElement } from 'react';
import { flushSync } from 'react-dom';
import { v4 as createUuid } from 'uuid';

import type { ChecklistItemContent } from '@/lib/records/types';

import { Button, IconButton } from '../components/button';
import { Checkbox } from '../components/checkbox';
import { ChecklistProgress } from '../components/checklist-progress';
import { FieldError, getErrorAttributes } from '../components/field-error';
import { Icon } from '../components/icon';
import { updateContent } from '../store/editor-slice';
import { usePageDispatch } from '../store/store';
import type { FieldErrors } from './field-errors';

interface ChecklistEditorProps {
  items: ChecklistItemContent[];
  errors: FieldErrors;
}

function createItem(text = ''): ChecklistItemContent {
  return { id: createUuid(), text, done: false };
}

function focusRow(row: ChecklistItemContent | undefined, cursor = row?.text.length ?? 0): void {
  const input = document.querySelector<HTMLTextAreaElement>(`textarea[data-item-id='${row?.id}']`);
  input?.focus();
  input?.setSelectionRange(cursor, cursor);
}

export function ChecklistEditor({ items, errors }: ChecklistEditorProps): ReactElement {
  const dispatch = usePageDispatch();
  const [blankRow] = useState(createItem);
  const [draggedId, setDraggedId] = useState<string | null>(null);
  const rows = items.length > 0 ? items : [blankRow];
  const filledRows = rows.filter(({ text }) => text.trim() !== '');

  /** Renders at once, so that the caller can focus a new or moved row. */
  function setRows(checklistItems: ChecklistItemContent[]): void {
    flushSync(() => dispatch(updateContent({ checklistItems })));
  }

  /** A line break, typed or pasted, starts a new row. */
  function changeText(
    row: ChecklistItemContent,
    { value, selectionEnd }: HTMLTextAreaElement,
  ): void {
    const [firstLine = '', ...otherLines] = value.split('\n');
    const changedRows = [
      { ...row, text: firstLine },
      ...otherLines.map((line) => createItem(line)),
    ];
    setRows(rows.toSpliced(rows.indexOf(row), 1, ...changedRows));
    if (otherLines.length === 0) return;
    const linesBeforeCursor = value.slice(0, selectionEnd).split('\n');
    focusRow(changedRows[linesBeforeCursor.length - 1], linesBeforeCursor.at(-1)?.length);
  }

  function toggleRow(row: ChecklistItemContent): void {
    setRows(rows.with(rows.indexOf(row), { ...row, done: !row.done }));
  }

  function addRow(): void {
    const row = createItem();
    setRows([...rows, row]);
    focusRow(row);
  }

  function removeRow(index: number): void {
    setRows(rows.toSpliced(index, 1));
    focusRow(rows[index - 1] ?? rows[index + 1] ?? blankRow);
  }

  function moveRow(itemId: string, targetIndex: number): void {
    const row = rows.find(({ id }) => id === itemId);
    if (row === undefined || targetIndex < 0 || rows[targetIndex] === row) return;
    setRows(rows.filter((otherRow) => otherRow !== row).toSpliced(targetIndex, 0, row));
  }

  function handleKeyDown(
    event: KeyboardEvent<HTMLTextAreaElement>,
    row: ChecklistItemContent,
  ): void {
    const index = rows.indexOf(row);
    const step = { ArrowUp: -1, ArrowDown: 1 }[event.key];
    const { selectionStart, scrollHeight } = event.currentTarget;
    const isSingleLine =
      scrollHeight < 2 * parseFloat(getComputedStyle(event.currentTarget).lineHeight);
    const isAtEdge = isSingleLine || selectionStart === (step === -1 ? 0 : row.text.length);

    if (event.nativeEvent.isComposing) return;
    if (step && event.altKey) {
      moveRow(row.id, index + step);
      focusRow(row, selectionStart);
    } else if (step && isAtEdge && !event.shiftKey) focusRow(rows[index + step]);
    else if (event.key === 'Enter' && (event.ctrlKey || event.metaKey)) toggleRow(row);
    else if (event.key === 'Backspace' && row.text === '') removeRow(index);
    else return;
    event.preventDefault();
  }

  return (
    <section className="checklist" aria-label="Checklist">
      <ul>
        {rows.map((row, index) => (
          <li
            key={row.id}
            data-dragged={row.id === draggedId}
            onDragOver={(event) => {
              if (draggedId === null) return;
              event.preventDefault();
              moveRow(draggedId, index);
            }}
            onDrop={(event) => {
              if (draggedId !== null) event.preventDefault();
            }}
          >
            <Checkbox
              label={`Row ${index + 1} done`}
              isChecked={row.done}
              onChange={() => toggleRow(row)}
            />
            <div>
              <div className="growing-text" data-text={row.text}>
                <textarea
                  className={row.done ? 'done-text' : undefined}
                  rows={1}
                  dir="auto"
                  aria-label={`Row ${index + 1}`}
                  placeholder="Something to do"
                  data-item-id={row.id}
                  data-initial-focus={index === 0}
                  value={row.text}
                  onChange={({ target }) => changeText(row, target)}
                  onKeyDown={(event) => handleKeyDown(event, row)}
                  {...(index === 0 && getErrorAttributes('checklistItems', errors.checklistItems))}
                  {...getErrorAttributes(row.id, errors[row.id])}
                />
              </div>
              <FieldError fieldId={row.id} message={errors[row.id]} />
            </div>
            <span
              className="drag-handle"
              title="Drag to reorder, or press Alt+↑ or Alt+↓"
              draggable
              onDragStart={() => setDraggedId(row.id)}
              onDragEnd={() => setDraggedId(null)}
            >
              <Icon name="reorder-two-outline" />
            </span>
            <IconButton
              label={`Remove row ${index + 1}`}
              icon="close"
              tabIndex={-1}
              onClick={() => removeRow(index)}
            />
          </li>
        ))}
      </ul>
      <footer>
        <Button variant="plain" icon="add" onClick={addRow}>
          Add row
        </Button>
        {filledRows.length > 0 && (
          <ChecklistProgress
            doneCount={filledRows.filter(({ done }) => done).length}
            itemCount={filledRows.length}
          />
        )}
      </footer>
      <FieldError fieldId="checklistItems" message={errors.checklistItems} />
    </section>
  );
}
