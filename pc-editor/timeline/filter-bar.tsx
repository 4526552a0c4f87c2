import type { ReactElement } from 'react';

import { TYPE_ICONS } from '@/constants/type-icons';
import { TYPE_NAMES } from '@/lib/records/display-names';
import { RECORD_TYPES } from '@/lib/records/types';
import type { TimelineFilter } from '@/lib/timeline/timeline-filter';

import { Button, IconButton } from '../components/button';
import { Icon } from '../components/icon';
import { SelectChip } from '../components/select-chip';
import { focusFirstCard, focusSearch } from '../workspace/focus';
import { LabelFilter } from './label-filter';

interface FilterBarProps {
  filter: TimelineFilter;
  onChange: (fields: Partial<TimelineFilter>) => void;
}

export function FilterBar({ filter, onChange }: FilterBarProps): ReactElement {
  const isAllSelected = filter.type === null && filter.tag === null && filter.person === null;

  function clearQuery(): void {
    onChange({ query: '' });
    focusSearch();
  }

  return (
    <div className="filter-bar" role="search">
      <div className="text-field search-field">
        <Icon name="search" />
        <input
          type="search"
          aria-label="Search"
          placeholder="Search"
          autoComplete="off"
          value={filter.query}
          onChange={({ target }) => onChange({ query: target.value })}
          onKeyDown={(event) => {
            if (event.nativeEvent.isComposing) return;
            if (event.key === 'ArrowDown' || event.key === 'Enter') {
              event.preventDefault();
              focusFirstCard();
            } else if (event.key === 'Escape' && filter.query !== '') {
              event.preventDefault();
              clearQuery();
            }
          }}
        />
        {filter.query === '' ? (
          <kbd aria-hidden>/</kbd>
        ) : (
          <IconButton label="Clear search" icon="close" onClick={clearQuery} />
        )}
      </div>
      <div className="chip-row">
        <Button
          aria-pressed={isAllSelected}
          onClick={() => onChange({ type: null, tag: null, person: null })}
        >
          All
        </Button>
        <SelectChip
          aria-label="Type"
          icon={filter.type ? TYPE_ICONS[filter.type] : 'shapes-outline'}
          emptyName="Any type"
          options={RECORD_TYPES}
          getOptionName={(type) => TYPE_NAMES[type]}
          value={filter.type}
          onChange={(type) => onChange({ type })}
        />
        <LabelFilter kind="tag" selectedName={filter.tag} onChange={(tag) => onChange({ tag })} />
        <LabelFilter
          kind="person"
          selectedName={filter.person}
          onChange={(person) => onChange({ person })}
        />
      </div>
    </div>
  );
}
