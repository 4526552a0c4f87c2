import { useState, type ReactElement } from 'react';

import { normalizeLabelName } from '@/lib/markdown/labels';
import type { ApiLabelCount } from '@/lib/pc-link/api-types';
import { LABEL_MARKERS } from '@/lib/records/display-names';
import type { LabelKind } from '@/lib/records/types';

import { Button } from '../components/button';
import { Icon } from '../components/icon';
import { PopoverButton } from '../components/popover-button';
import { useLabelOptions } from '../hooks/use-label-options';
import { useLabels } from '../hooks/use-labels';

const MAX_OPTION_COUNT = 100;
const KIND_PRESENTATIONS = {
  tag: {
    title: 'Tags',
    icon: 'pricetag-outline',
    hint: 'Write a #tag in a record to see it here.',
  },
  person: { title: 'People', icon: 'at', hint: 'Write an @name in a record to see it here.' },
} as const;

interface LabelFilterProps {
  kind: LabelKind;
  selectedName: string | null;
  onChange: (name: string | null) => void;
}

export function LabelFilter({ kind, selectedName, onChange }: LabelFilterProps): ReactElement {
  const { title, icon } = KIND_PRESENTATIONS[kind];
  const labels = useLabels(kind);
  const selectedText = selectedName && LABEL_MARKERS[kind] + selectedName;

  function renderPanel(closePanel: () => void): ReactElement {
    function selectName(name: string | null): void {
      onChange(name);
      closePanel();
    }
    return (
      <>
        <LabelSearch kind={kind} labels={labels} onSelect={selectName} />
        {selectedText && <Button onClick={() => selectName(null)}>Clear {selectedText}</Button>}
      </>
    );
  }

  return (
    <PopoverButton
      variant={selectedText ? 'primary' : 'secondary'}
      icon={selectedText ? undefined : icon}
      panelLabel={title}
      renderPanel={renderPanel}
    >
      <span className="truncated-text">{selectedText ?? title}</span>
    </PopoverButton>
  );
}

interface LabelSearchProps {
  kind: LabelKind;
  labels: ApiLabelCount[];
  onSelect: (name: string) => void;
}

function LabelSearch({ kind, labels, onSelect }: LabelSearchProps): ReactElement {
  const { title, hint } = KIND_PRESENTATIONS[kind];
  const [query, setQuery] = useState('');
  const searchText = normalizeLabelName(query.trim().replace(LABEL_MARKERS[kind], ''));
  const matches = labels.filter(({ name }) => name.includes(searchText)).slice(0, MAX_OPTION_COUNT);
  const options = useLabelOptions({ id: 'label-filter-options', kind, labels: matches, onSelect });

  return (
    <>
      <label className="text-field">
        <Icon name="search" />
        <input
          role="combobox"
          aria-label={`Find ${title.toLowerCase()}`}
          aria-expanded={matches.length > 0}
          placeholder={`Find ${title.toLowerCase()}`}
          autoFocus
          autoComplete="off"
          value={query}
          onChange={({ target }) => setQuery(target.value)}
          onKeyDown={options.handleKeyDown}
          {...options.fieldAttributes}
        />
      </label>
      {matches.length > 0 ? (
        options.listbox
      ) : (
        <p className="secondary-text">{labels.length === 0 ? hint : 'Nothing matches.'}</p>
      )}
    </>
  );
}
