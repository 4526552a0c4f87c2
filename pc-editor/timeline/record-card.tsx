import type { ReactElement } from 'react';

import { formatDuration } from '@/lib/format-quantity';
import { describeCard, listCardLabels } from '@/lib/records/describe-card';
import { getCardText, REMINDER_NAMES } from '@/lib/records/display-names';
import type { OpenRecordCard, RecordCardData } from '@/lib/records/types';

import { Photo } from '../attachments/photo';
import { ChecklistProgress } from '../components/checklist-progress';
import { Icon, type IconName } from '../components/icon';
import { MoodFace } from '../components/mood-face';
import { TypeBadge } from '../components/type-badge';
import { selectDateFormatter } from '../store/selectors';
import { usePageSelector } from '../store/store';

interface RecordCardProps {
  card: RecordCardData;
  isSelected: boolean;
  isTabStop: boolean;
  onOpen: (recordId: string) => void;
}

export function RecordCard({ card, isSelected, isTabStop, onOpen }: RecordCardProps): ReactElement {
  const formatter = usePageSelector(selectDateFormatter);
  const { heading, excerpt } = getCardText(card);
  const timeText = formatter.formatTimeRange(card.eventAt, card.sealed ? null : card.endAt);

  return (
    <div className="axis-row" data-type={card.type}>
      <TypeBadge type={card.type} />
      <button
        type="button"
        className={card.sealed ? 'card card-sealed' : 'card'}
        aria-label={describeCard(card, timeText, formatter)}
        aria-current={isSelected}
        tabIndex={isTabStop ? 0 : -1}
        onClick={() => onOpen(card.id)}
      >
        <span className="card-header">
          <strong dir="auto">{heading}</strong>
          {!card.sealed && card.mood !== null && <MoodFace mood={card.mood} />}
          <time className="numeric-text" dateTime={card.eventAt}>
            {timeText}
          </time>
        </span>
        {excerpt !== '' && (
          <span className="card-excerpt secondary-text" dir="auto">
            {excerpt}
          </span>
        )}
        {card.sealed ? (
          <CardBadge icon="lock-closed" text={`Opens ${formatter.formatDate(card.releaseAt)}`} />
        ) : (
          <OpenCardDetails card={card} />
        )}
      </button>
    </div>
  );
}

interface CardBadgeProps {
  icon: IconName;
  text: string;
}

function CardBadge({ icon, text }: CardBadgeProps): ReactElement {
  return (
    <span className="card-badge numeric-text">
      <Icon name={icon} />
      {text}
    </span>
  );
}

interface OpenCardDetailsProps {
  card: OpenRecordCard;
}

function OpenCardDetails({ card }: OpenCardDetailsProps): ReactElement {
  const formatter = usePageSelector(selectDateFormatter);
  const labelText = listCardLabels(card).join(' ');
  return (
    <>
      {card.checklistItemCount > 0 && (
        <ChecklistProgress
          doneCount={card.checklistDoneCount}
          itemCount={card.checklistItemCount}
        />
      )}
      <span className="card-thumbnails">
        {card.thumbnails.map(
          ({ id, thumbnailPath }) => thumbnailPath && <Photo key={id} route={thumbnailPath} />,
        )}
      </span>
      <span className="card-footer">
        {labelText !== '' && <span className="card-labels label-text">{labelText}</span>}
        {card.releaseAt !== null && (
          <CardBadge
            icon="lock-open-outline"
            text={`Opened ${formatter.formatDate(card.releaseAt)}`}
          />
        )}
        {card.reminderOffsetMin !== null && (
          <CardBadge icon="notifications-outline" text={REMINDER_NAMES[card.reminderOffsetMin]} />
        )}
        {card.photoCount > 0 && <CardBadge icon="image-outline" text={String(card.photoCount)} />}
        {card.audioCount > 0 && (
          <CardBadge icon="mic-outline" text={formatDuration(card.audioDurationSec)} />
        )}
      </span>
    </>
  );
}
