import { useState, type AriaAttributes, type KeyboardEvent, type ReactElement } from 'react';

import { formatNumber } from '@/lib/format-quantity';
import type { ApiLabelCount } from '@/lib/pc-link/api-types';
import { LABEL_MARKERS } from '@/lib/records/display-names';
import type { LabelKind } from '@/lib/records/types';

interface LabelOptionsSettings {
  id: string;
  kind: LabelKind;
  labels: ApiLabelCount[];
  onSelect: (name: string) => void;
}

interface LabelOptions {
  listbox: ReactElement;
  /** For the text field, which keeps the focus while the arrow keys move through the options. */
  fieldAttributes: AriaAttributes;
  /** Calls `preventDefault` on the keys that it handles. */
  handleKeyDown(event: KeyboardEvent): void;
}

function scrollIntoView(option: HTMLElement | null): void {
  option?.scrollIntoView({ block: 'nearest' });
}

export function useLabelOptions({
  id,
  kind,
  labels,
  onSelect,
}: LabelOptionsSettings): LabelOptions {
  const [activeName, setActiveName] = useState<string | null>(null);
  const activeIndex = Math.max(
    labels.findIndex(({ name }) => name === activeName),
    0,
  );
  const activeLabel = labels[activeIndex];

  function selectLabel(name: string): void {
    setActiveName(null);
    onSelect(name);
  }

  function handleKeyDown(event: KeyboardEvent): void {
    if (activeLabel === undefined || event.nativeEvent.isComposing) return;
    if (event.key === 'ArrowDown' || event.key === 'ArrowUp') {
      event.preventDefault();
      const step = event.key === 'ArrowDown' ? 1 : -1;
      setActiveName(labels.at((activeIndex + step) % labels.length)?.name ?? null);
    } else if (event.key === 'Enter' || (event.key === 'Tab' && !event.shiftKey)) {
      event.preventDefault();
      selectLabel(activeLabel.name);
    }
  }

  const listbox = (
    <ul id={id} className="label-options" role="listbox" aria-label="Suggestions">
      {labels.map(({ name, recordCount }, index) => (
        <li
          key={name}
          id={`${id}-${index}`}
          ref={index === activeIndex ? scrollIntoView : undefined}
          role="option"
          aria-selected={index === activeIndex}
          onMouseDown={(event) => event.preventDefault()}
          onClick={() => selectLabel(name)}
        >
          <span className="label-text">{LABEL_MARKERS[kind] + name}</span>
          <span className="numeric-text">{formatNumber(recordCount)}</span>
        </li>
      ))}
    </ul>
  );

  const fieldAttributes: AriaAttributes = activeLabel
    ? { 'aria-controls': id, 'aria-activedescendant': `${id}-${activeIndex}` }
    : {};
  return { listbox, fieldAttributes, handleKeyDown };
}
