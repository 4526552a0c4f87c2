import { useState, type ReactElement } from 'react';
import { useStore } from 'react-redux';

import type { ChecklistItemContent } from '@/lib/records/types';

import { Button } from '../components/button';
import { ChecklistProgress } from '../components/checklist-progress';
import { FieldError } from '../components/field-error';
import type { PageState } from '../store/store';
import { ChecklistCommands } from './checklist-commands';
import { ChecklistRow } from './checklist-row';
import type { FieldErrors } from './field-errors';

interface ChecklistEditorProps {
  items: ChecklistItemContent[];
  errors: FieldErrors;
}

export function ChecklistEditor({ items, errors }: ChecklistEditorProps): ReactElement {
  const store = useStore<PageState>();
  const [commands] = useState(() => new ChecklistCommands(store));
  const [draggedId, setDraggedId] = useState<string | null>(null);
  const rows = items.length > 0 ? items : [commands.blankRow];
  const filledRows = rows.filter(({ text }) => text.trim() !== '');

  return (
    <section className="checklist" aria-label="Checklist">
      <ul onDrop={() => setDraggedId(null)}>
        {rows.map((row, index) => (
          <ChecklistRow
            key={row.id}
            row={row}
            index={index}
            errorMessage={errors[row.id]}
            listErrorMessage={index === 0 ? errors.checklistItems : undefined}
            commands={commands}
            draggedId={draggedId}
            onDraggedIdChange={setDraggedId}
          />
        ))}
      </ul>
      <footer>
        <Button variant="plain" icon="add" onClick={() => commands.addRow()}>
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
