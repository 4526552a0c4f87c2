import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';

import type { DateFormatter } from '@/lib/dates/date-formatter';
import { formatCount } from '@/lib/format-quantity';
import { describeErasedAttachments } from '@/lib/records/describe-conflict';
import { MOOD_NAMES, REMINDER_NAMES } from '@/lib/records/display-names';
import type { RecordContent } from '@/lib/records/types';

import { formatAsMarkdown } from '../components/download-draft-button';
import { selectDateFormatter } from '../store/selectors';
import { usePageSelector } from '../store/store';

interface RecordVersionProps {
  name: string;
  content: RecordContent;
  otherContent: RecordContent;
  children: ReactNode;
}

function listFacts(content: RecordContent, formatter: DateFormatter): string[] {
  const { eventAt, endAt, releaseAt, reminderOffsetMin, mood, attachments } = content;
  const photoCount = attachments.filter(({ kind }) => kind === 'photo').length;
  const audioCount = attachments.length - photoCount;
  return [
    formatter.formatDateTime(eventAt),
    endAt !== null && `Ends ${formatter.formatDateTime(endAt)}`,
    releaseAt !== null && `Opens ${formatter.formatDateTime(releaseAt)}`,
    reminderOffsetMin !== null && `Reminder: ${REMINDER_NAMES[reminderOffsetMin]}`,
    mood !== null && `Mood: ${MOOD_NAMES[mood]}`,
    photoCount > 0 && formatCount(photoCount, 'photo'),
    audioCount > 0 && formatCount(audioCount, 'voice memo'),
  ].filter((fact) => fact !== false);
}

function renderDifferences(lines: string[], otherLines: string[]): ReactElement[] {
  const otherLineSet = new Set(otherLines);
  return lines.map((line, index) => (
    <div key={index} dir="auto">
      {otherLineSet.has(line) ? line : <mark>{line}</mark>}
    </div>
  ));
}

/** One side of a conflict, with the lines that the other side lacks highlighted. */
export function RecordVersion({
  name,
  content,
  otherContent,
  children,
}: RecordVersionProps): ReactElement {
  const formatter = usePageSelector(selectDateFormatter);
  const textRef = useRef<HTMLDivElement>(null);
  const warning = describeErasedAttachments(content, otherContent);

  useEffect(() => {
    textRef.current?.querySelector('mark')?.scrollIntoView({ block: 'nearest' });
  }, []);

  return (
    <section className="record-version" aria-label={name}>
      <h3 className="section-label">{name}</h3>
      <div className="version-facts numeric-text">
        {renderDifferences(listFacts(content, formatter), listFacts(otherContent, formatter))}
      </div>
      <div ref={textRef} className="version-text" tabIndex={0}>
        {renderDifferences(
          formatAsMarkdown(content).split(/\r?\n/),
          formatAsMarkdown(otherContent).split(/\r?\n/),
        )}
      </div>
      <p className="field-error">{warning}</p>
      {children}
    </section>
  );
}
