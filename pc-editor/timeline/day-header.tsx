import type { ReactElement } from 'react';

import type { DayKey } from '@/lib/dates/local-days';

import { selectDateFormatter } from '../store/selectors';
import { usePageSelector } from '../store/store';

interface DayHeaderProps {
  day: DayKey;
}

export function DayHeader({ day }: DayHeaderProps): ReactElement {
  const formatter = usePageSelector(selectDateFormatter);
  const relativeName = formatter.getRelativeDayName(day);
  return (
    <div className="axis-row day-header">
      <span className="axis-dot" />
      <h2 className="section-label">
        <strong>{relativeName ?? formatter.formatDay(day)}</strong>{' '}
        {relativeName && formatter.formatDay(day)}
      </h2>
    </div>
  );
}
