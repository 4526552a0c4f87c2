import type { KeyboardEvent, ReactElement } from 'react';

import { TYPE_ICONS } from '@/constants/type-icons';
import { TYPE_DESCRIPTIONS, TYPE_NAMES } from '@/lib/records/display-names';
import { RECORD_TYPES, type RecordType } from '@/lib/records/types';

import { Dialog } from '../components/dialog';
import { Icon } from '../components/icon';
import { moveFocus } from './focus';

const COLUMN_COUNT = 2;
const ARROW_KEY_STEPS: Record<string, number> = {
  ArrowLeft: -1,
  ArrowRight: 1,
  ArrowUp: -COLUMN_COUNT,
  ArrowDown: COLUMN_COUNT,
};

interface NewRecordDialogProps {
  onSelect: (type: RecordType) => void;
  onDismiss: () => void;
}

export function NewRecordDialog({ onSelect, onDismiss }: NewRecordDialogProps): ReactElement {
  function handleKeyDown(event: KeyboardEvent): void {
    const type = RECORD_TYPES[Number(event.key) - 1];
    const step = ARROW_KEY_STEPS[event.key];
    if (type || step) event.preventDefault();
    if (type) onSelect(type);
    if (step) moveFocus('.type-tile', step);
  }

  return (
    <Dialog title="New record" onDismiss={onDismiss} onKeyDown={handleKeyDown}>
      <div className="type-grid">
        {RECORD_TYPES.map((type, index) => (
          <button
            key={type}
            type="button"
            className="type-tile"
            data-type={type}
            aria-description={TYPE_DESCRIPTIONS[type]}
            aria-keyshortcuts={String(index + 1)}
            onClick={() => onSelect(type)}
          >
            <Icon name={TYPE_ICONS[type]} />
            <kbd aria-hidden>{index + 1}</kbd>
            <strong>{TYPE_NAMES[type]}</strong>
            <span className="secondary-text" aria-hidden>
              {TYPE_DESCRIPTIONS[type]}
            </span>
          </button>
        ))}
      </div>
    </Dialog>
  );
}
