import type { ReactElement } from 'react';

import { getCountdown } from '@/lib/dates/countdown';
import { toTimestamp } from '@/lib/dates/timestamps';
import { padNumber } from '@/lib/format-quantity';
import { getCardText, TYPE_NAMES } from '@/lib/records/display-names';
import type { SealedRecord } from '@/lib/records/types';

import { IconButton } from '../components/button';
import { Icon } from '../components/icon';
import { useCurrentTime } from '../hooks/use-current-time';
import { selectClockOffsetMs, selectDateFormatter } from '../store/selectors';
import { usePageSelector } from '../store/store';
import { DeleteButton } from './delete-button';

interface SealedCapsuleProps {
  record: SealedRecord;
  onClose: () => void;
}

export function SealedCapsule({ record, onClose }: SealedCapsuleProps): ReactElement {
  const formatter = usePageSelector(selectDateFormatter);
  const phoneTime = useCurrentTime() + usePageSelector(selectClockOffsetMs);
  const sealTime = toTimestamp(record.createdAt);
  const releaseTime = toTimestamp(record.releaseAt);
  const elapsedFraction = Math.max(0, (phoneTime - sealTime) / (releaseTime - sealTime));
  const { days, hours, minutes, seconds } = getCountdown(releaseTime - phoneTime);

  return (
    <>
      <header className="editor-header">
        <IconButton className="back-button" label="Back" icon="chevron-back" onClick={onClose} />
        <div className="editor-actions">
          <DeleteButton recordId={record.id} />
        </div>
      </header>
      <div className="sealed-capsule" data-type="capsule">
        <div className="capsule-ring">
          <svg viewBox="0 0 100 100" aria-hidden>
            <circle cx="50" cy="50" r="48" />
            <circle
              cx="50"
              cy="50"
              r="48"
              pathLength="1"
              strokeDasharray={`${elapsedFraction} 1`}
            />
          </svg>
          <Icon name="lock-closed" />
        </div>
        <p className="section-label">{TYPE_NAMES.capsule}</p>
        <h2 dir="auto">{getCardText(record).heading}</h2>
        <p className="secondary-text">
          Opens {formatter.formatLongDate(releaseTime)} at {formatter.formatTime(releaseTime)}
        </p>
        <div className="countdown" role="timer">
          {Object.entries({ days, hours, min: minutes, sec: seconds }).map(([unit, value]) => (
            <p key={unit}>
              {padNumber(value)} <span className="section-label">{unit}</span>
            </p>
          ))}
        </div>
      </div>
    </>
  );
}
