import type { ReactElement } from 'react';

import { formatDuration } from '@/lib/format-quantity';
import { listCardLabels } from '@/lib/records/describe-card';
import { getCardText, MOOD_NAMES, REMINDER_NAMES, TYPE_NAMES } from '@/lib/records/display-names';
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
        aria-description={TYPE_NAMES[card.type]}
        aria-current={isSelected}
        tabIndex={isTabStop ? 0 : -1}
        onClick={() => onOpen(card.id)}
      >
        <span className="card-header">
          <strong dir="auto">{heading}</strong>
          {!card.sealed && card.mood !== null && (
            <MoodFace mood={card.mood} label={`Mood: ${MOOD_NAMES[card.mood]}`} />
          )}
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
  /** What the icon means, where `text` does not say it. */
  iconLabel?: string;
}

function CardBadge({ icon, text, iconLabel }: CardBadgeProps): ReactElement {
  return (
    <span className="card-badge numeric-text">
      <Icon name={icon} />
      <span className="visually-hidden">{iconLabel}</span>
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
          <CardBadge
            icon="notifications-outline"
            iconLabel="Reminder"
            text={REMINDER_NAMES[card.reminderOffsetMin]}
          />
        )}
        {card.photoCount > 0 && (
          <CardBadge icon="image-outline" iconLabel="Photos" text={String(card.photoCount)} />
        )}
        {card.audioCount > 0 && (
          <CardBadge
            icon="mic-outline"
            iconLabel="Voice memos"
            text={formatDuration(card.audioDurationSec)}
          />
        )}
      </span>
    </>
  );
}
