import type { ReactElement } from 'react';

interface ChecklistProgressProps {
  doneCount: number;
  itemCount: number;
}

export function ChecklistProgress({ doneCount, itemCount }: ChecklistProgressProps): ReactElement {
  return (
    <span className="checklist-progress numeric-text">
      <span className="progress-track">
        <span style={{ transform: `scaleX(${doneCount / itemCount})` }} />
      </span>
      {doneCount} of {itemCount} done
    </span>
  );
}
