import { useState, type ReactElement } from 'react';

import { EMPTY_FILTER } from '@/lib/timeline/timeline-filter';

import { Button, IconButton } from '../components/button';
import { useDebouncedValue } from '../hooks/use-debounced-value';
import { FilterBar } from './filter-bar';
import { TimelineList } from './timeline-list';

const SEARCH_DELAY_MS = 120;

interface TimelinePaneProps {
  onOpenRecord: (recordId: string) => void;
  onNewRecord: () => void;
  onShowShortcuts: () => void;
  onSignOut: () => void;
}

export function TimelinePane({
  onOpenRecord,
  onNewRecord,
  onShowShortcuts,
  onSignOut,
}: TimelinePaneProps): ReactElement {
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const query = useDebouncedValue(filter.query.trim(), SEARCH_DELAY_MS);

  return (
    <nav className="timeline-pane" aria-label="Timeline">
      <header>
        <h1>Daystrand</h1>
        <IconButton
          label="Keyboard shortcuts"
          icon="help-circle-outline"
          onClick={onShowShortcuts}
        />
        <IconButton label="Sign out" icon="log-out-outline" onClick={onSignOut} />
        <Button variant="primary" icon="add" aria-keyshortcuts="N" onClick={onNewRecord}>
          New
        </Button>
      </header>
      <FilterBar filter={filter} onChange={(fields) => setFilter({ ...filter, ...fields })} />
      <TimelineList
        filter={{ ...filter, query }}
        onOpenRecord={onOpenRecord}
        onClearFilter={() => setFilter(EMPTY_FILTER)}
      />
    </nav>
  );
}
