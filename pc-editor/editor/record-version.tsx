import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';

import { countAttachments, describeAttachmentCounts } from '@/lib/attachments/attachment-counts';
import type { DateFormatter } from '@/lib/dates/date-formatter';
import { describeErasedAttachments } from '@/lib/records/describe-conflict';
import { MOOD_NAMES, REMINDER_NAMES } from '@/lib/records/display-names';
import type { RecordContent } from '@/lib/records/types';

import { selectDateFormatter } from '../store/selectors';
import { usePageSelector } from '../store/store';
import { formatAsMarkdown } from './format-as-markdown';

interface RecordVersionProps {
  name: string;
  content: RecordContent;
  otherContent: RecordContent;
  children: ReactNode;
}

function listFacts(content: RecordContent, formatter: DateFormatter): string[] {
  const { eventAt, endAt, releaseAt, reminderOffsetMin, mood, attachments } = content;
  return [
    formatter.formatDateTime(eventAt),
    endAt !== null && `Ends ${formatter.formatDateTime(endAt)}`,
    releaseAt !== null && `Opens ${formatter.formatDateTime(releaseAt)}`,
    reminderOffsetMin !== null && `Reminder: ${REMINDER_NAMES[reminderOffsetMin]}`,
    mood !== null && `Mood: ${MOOD_NAMES[mood]}`,
    ...describeAttachmentCounts(countAttachments(attachments)),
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
