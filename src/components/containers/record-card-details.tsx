import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChecklistProgress } from '@/components/composites/checklist-progress';
import { Icon, type IconName } from '@/components/primitives/icon';
import { ThemedText } from '@/components/primitives/themed-text';
import { spacing } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/use-dates';
import { useTheme } from '@/hooks/use-theme';
import { formatDuration } from '@/lib/format-quantity';
import { listCardLabels } from '@/lib/records/describe-card';
import { REMINDER_NAMES } from '@/lib/records/display-names';
import type { OpenRecordCard } from '@/lib/records/types';

import { AttachmentImage } from './attachment-image';

interface CardBadgeProps {
  icon: IconName;
  text: string;
  color?: string;
}

export function CardBadge({ icon, text, color }: CardBadgeProps): ReactElement {
  const { colors } = useTheme();
  const textColor = color ?? colors.textSecondary;
  return (
    <View style={styles.badge}>
      <Icon name={icon} size={14} color={textColor} />
      <ThemedText variant="numeric" style={[styles.shrinking, { color: textColor }]}>
        {text}
      </ThemedText>
    </View>
  );
}

interface OpenCardDetailsProps {
  card: OpenRecordCard;
}

/** The parts of a card below its text: progress, thumbnails, tags and badges. */
export function OpenCardDetails({ card }: OpenCardDetailsProps): ReactElement {
  const formatter = useDateFormatter();
  const labels = listCardLabels(card);
  const badges: CardBadgeProps[] = [];
  if (card.releaseAt !== null) {
    const text = `Opened ${formatter.formatDate(card.releaseAt)}`;
    badges.push({ icon: 'lock-open-outline', text });
  }
  if (card.reminderOffsetMin !== null) {
    badges.push({ icon: 'notifications-outline', text: REMINDER_NAMES[card.reminderOffsetMin] });
  }
  if (card.photoCount > 0) badges.push({ icon: 'image-outline', text: String(card.photoCount) });
  if (card.audioCount > 0) {
    badges.push({ icon: 'mic-outline', text: formatDuration(card.audioDurationSec) });
  }

  return (
    <>
      {card.checklistItemCount > 0 && (
        <ChecklistProgress
          doneCount={card.checklistDoneCount}
          itemCount={card.checklistItemCount}
        />
      )}
      {card.thumbnails.length > 0 && (
        <View style={styles.thumbnails}>
          {card.thumbnails.map(({ thumbnailPath }, index) => (
            <AttachmentImage key={index} path={thumbnailPath} style={styles.thumbnail} />
          ))}
        </View>
      )}
      {labels.length + badges.length > 0 && (
        <View style={styles.footer}>
          {labels.length > 0 && (
            <ThemedText variant="secondary" color="link" numberOfLines={2} style={styles.labels}>
              {labels.join('  ')}
            </ThemedText>
          )}
          {badges.map((badge) => (
            <CardBadge key={badge.icon} {...badge} />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, flexShrink: 1 },
  shrinking: { flexShrink: 1 },
  thumbnails: { flexDirection: 'row', gap: spacing.xs + 2, paddingVertical: 2 },
  thumbnail: { width: '31.5%', aspectRatio: 1.4 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm + 2,
    rowGap: spacing.xs,
  },
  labels: { flexGrow: 1, flexShrink: 1 },
});
