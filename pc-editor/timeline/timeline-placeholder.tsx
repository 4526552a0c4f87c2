import type { ReactElement } from 'react';

import { TypeBadge } from '../components/type-badge';

const PLACEHOLDER_TYPES = ['idea', 'memo', 'emotion'] as const;

/** Three blank cards on the time axis. */
export function TimelinePlaceholder(): ReactElement {
  return (
    <div className="timeline-placeholder" aria-hidden>
      {PLACEHOLDER_TYPES.map((type) => (
        <div key={type} className="axis-row">
          <TypeBadge type={type} />
          <span className="placeholder-card" />
        </div>
      ))}
    </div>
  );
}
