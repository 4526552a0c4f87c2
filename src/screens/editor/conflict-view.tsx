import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '@/components/composites/banner';
import { Button } from '@/components/composites/button';
import { SectionLabel } from '@/components/primitives/section-label';
import { Surface } from '@/components/primitives/surface';
import { ThemedText } from '@/components/primitives/themed-text';
import { SCREEN_MARGIN, spacing } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/use-dates';
import { formatCount } from '@/lib/format-quantity';
import { describeErasedAttachments } from '@/lib/records/describe-conflict';
import { MOOD_NAMES, REMINDER_NAMES } from '@/lib/records/display-names';
import type { RecordContent } from '@/lib/records/types';

import type { Conflict, ConflictChoice } from './use-save';

const CONFLICT_MESSAGES: Record<Conflict['kind'], string> = {
  changed: 'This record changed while you were editing. Choose what to keep.',
  deleted: 'This record was deleted while you were editing. Your version is still here.',
  sealed: 'This capsule was sealed while you were editing. Your version is still here.',
};

interface VersionProps {
  label: string;
  content: RecordContent;
  otherContent: RecordContent | null;
}

function Version({ label, content, otherContent }: VersionProps): ReactElement {
  const formatter = useDateFormatter();
  const { title, body, eventAt, endAt, releaseAt, mood, reminderOffsetMin, attachments } = content;
  const facts = [
    formatter.formatDateTime(eventAt),
    endAt && `Ends ${formatter.formatDateTime(endAt)}`,
    releaseAt && `Opens ${formatter.formatDateTime(releaseAt)}`,
    mood && MOOD_NAMES[mood],
    reminderOffsetMin !== null && REMINDER_NAMES[reminderOffsetMin],
    attachments.length > 0 && formatCount(attachments.length, 'attachment'),
  ];
  const rows = content.checklistItems.map(({ done, text }) => `${done ? '✓' : '○'} ${text}`);
  const text = [...rows, body].join('\n').trim();
  const warning = otherContent && describeErasedAttachments(content, otherContent);
  return (
    <>
      <SectionLabel text={label} />
      <Surface>
        <ScrollView
          nestedScrollEnabled
          tabIndex={0}
          style={styles.versionScroller}
          contentContainerStyle={styles.version}
        >
          {title !== '' && <ThemedText variant="itemTitle">{title}</ThemedText>}
          <ThemedText variant="numeric" color="textSecondary">
            {facts.filter(Boolean).join(' · ')}
          </ThemedText>
          {text !== '' && <ThemedText selectable>{text}</ThemedText>}
        </ScrollView>
      </Surface>
      {warning && (
        <ThemedText variant="secondary" color="danger" style={styles.warning}>
          {warning}
        </ThemedText>
      )}
    </>
  );
}

interface ConflictViewProps {
  conflict: Conflict;
  content: RecordContent;
  onChoose(choice: ConflictChoice | null): void;
}

/** Shows both versions in place of the fields. */
export function ConflictView({ conflict, content, onChoose }: ConflictViewProps): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  const savedContent = conflict.kind === 'changed' ? conflict.record : null;
  const choices: { choice: ConflictChoice; label: string }[] =
    conflict.kind === 'changed'
      ? [
          { choice: 'keepBoth', label: 'Keep both' },
          { choice: 'keepMine', label: 'Keep my version' },
          { choice: 'keepSaved', label: 'Keep the saved version' },
        ]
      : [{ choice: 'keepBoth', label: 'Save as a new record' }];
  return (
    <ScrollView contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom }}>
      <Banner icon="git-compare-outline" message={CONFLICT_MESSAGES[conflict.kind]} />
      <Version label="My version" content={content} otherContent={savedContent} />
      {savedContent && (
        <Version label="Saved version" content={savedContent} otherContent={content} />
      )}
      {choices.map(({ choice, label }, index) => (
        <Button
          key={choice}
          label={label}
          variant={index === 0 ? 'primary' : 'secondary'}
          onPress={() => onChoose(choice)}
          style={{ marginTop: index === 0 ? spacing.xl : spacing.sm }}
        />
      ))}
      <Button label="Back to editing" variant="plain" onPress={() => onChoose(null)} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  versionScroller: { maxHeight: 220 },
  version: { gap: spacing.xs, padding: spacing.md + 2 },
  warning: { paddingTop: spacing.sm, paddingHorizontal: spacing.xs },
});
