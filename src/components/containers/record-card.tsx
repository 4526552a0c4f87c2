import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AxisRow } from '@/components/composites/axis-row';
import { MoodFace } from '@/components/primitives/mood-face';
import { ThemedText } from '@/components/primitives/themed-text';
import { Touchable } from '@/components/primitives/touchable';
import { TypeBadge } from '@/components/primitives/type-badge';
import { radii, spacing } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useDateFormatter } from '@/hooks/use-dates';
import { useTheme } from '@/hooks/use-theme';
import { describeCardIcons } from '@/lib/records/describe-card';
import { getCardText } from '@/lib/records/display-names';
import type { RecordCardData } from '@/lib/records/types';

import { CardBadge, OpenCardDetails } from './record-card-details';

interface RecordCardProps {
  card: RecordCardData;
  /** Replaces the event time, where a list shows the record under another day than its own. */
  timeText?: string;
}

/** A record on the time axis. Tapping it opens Record Detail. */
export const RecordCard = memo(function RecordCard({
  card,
  timeText,
}: RecordCardProps): ReactElement {
  const { colors, typeColors } = useTheme();
  const navigation = useAppNavigation();
  const formatter = useDateFormatter();
  const { heading, excerpt } = getCardText(card);
  const time = timeText ?? formatter.formatTimeRange(card.eventAt, card.sealed ? null : card.endAt);
  const backgroundColor = card.sealed ? typeColors.capsule.tint : colors.surface;

  return (
    <AxisRow marker={<TypeBadge type={card.type} />} markerOffset={spacing.sm}>
      <Touchable
        testID="record-card"
        accessibilityHint={describeCardIcons(card)}
        onPress={() => navigation.navigate('RecordDetail', { recordId: card.id })}
        style={[styles.card, { backgroundColor }]}
      >
        <View style={styles.header}>
          <View style={styles.heading}>
            <ThemedText variant="itemTitle" numberOfLines={2} style={styles.headingText}>
              {heading}
            </ThemedText>
            {!card.sealed && card.mood !== null && (
              <MoodFace mood={card.mood} size={22} color={typeColors.emotion.foreground} />
            )}
          </View>
          <ThemedText variant="numeric" color="textSecondary" style={styles.time}>
            {time}
          </ThemedText>
        </View>
        {excerpt !== '' && (
          <ThemedText variant="secondary" color="textSecondary" numberOfLines={3}>
            {excerpt}
          </ThemedText>
        )}
        {card.sealed ? (
          <CardBadge
            icon="lock-closed"
            text={`Opens ${formatter.formatDate(card.releaseAt)}`}
            color={typeColors.capsule.foreground}
          />
        ) : (
          <OpenCardDetails card={card} />
        )}
      </Touchable>
    </AxisRow>
  );
});

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs + 2,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.md + 2,
    paddingVertical: spacing.md + 1,
    borderRadius: radii.lg,
  },
  // The time moves to its own line when it would leave the heading less than half the width.
  header: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  heading: { flexGrow: 1, flexBasis: '52%', flexDirection: 'row', gap: spacing.sm },
  headingText: { flexShrink: 1 },
  time: { flexShrink: 1, paddingTop: 2 },
});
