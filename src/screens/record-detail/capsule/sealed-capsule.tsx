import { useEffect, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ThemedText } from '@/components/primitives/themed-text';
import { SCREEN_MARGIN, spacing } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/use-dates';
import { useTheme } from '@/hooks/use-theme';
import { toTimestamp } from '@/lib/dates/timestamps';
import { TYPE_NAMES } from '@/lib/records/display-names';
import type { SealedRecord } from '@/lib/records/types';
import { useAppContext } from '@/store/app-context-provider';

import { CapsuleRing } from './capsule-ring';
import { CountdownTiles } from './countdown-tiles';

interface SealedCapsuleProps {
  record: SealedRecord;
}

/** Only counts down. At the release, the change event makes the screen load the open record. */
export function SealedCapsule({ record }: SealedCapsuleProps): ReactElement {
  const { foreground } = useTheme().typeColors.capsule;
  const { bottom } = useSafeAreaInsets();
  const formatter = useDateFormatter();
  const releaseAt = toTimestamp(record.releaseAt);
  const remainingMs = useRemainingMs(releaseAt);
  const sealDurationMs = Math.max(releaseAt - toTimestamp(record.createdAt), remainingMs, 1);

  return (
    <ScrollView
      tabIndex={0}
      alwaysBounceVertical={false}
      contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.xxl }]}
    >
      <View style={styles.spaceAbove} />
      <CapsuleRing elapsedFraction={1 - remainingMs / sealDurationMs} />
      <ThemedText variant="label" style={[styles.typeName, { color: foreground }]}>
        {record.title === '' ? 'Sealed' : TYPE_NAMES.capsule}
      </ThemedText>
      <ThemedText role="heading" selectable variant="display" style={styles.title}>
        {record.title || TYPE_NAMES.capsule}
      </ThemedText>
      <ThemedText color="textSecondary" style={styles.releaseDate}>
        {`Opens ${formatter.formatLongDate(releaseAt)} at ${formatter.formatTime(releaseAt)}`}
      </ThemedText>
      <CountdownTiles remainingMs={remainingMs} />
      <View style={styles.spaceBelow} />
    </ScrollView>
  );
}

/** Updates whenever a whole number of seconds remains, and after the clock was set. */
function useRemainingMs(deadline: number): number {
  const { services, changes } = useAppContext();
  const { clock } = services;
  const [now, setNow] = useState(() => clock.now());
  const remainingMs = Math.max(0, deadline - now);

  useEffect(() => changes.addListener(() => setNow(clock.now())), [changes, clock]);
  useEffect(() => {
    if (remainingMs === 0) return undefined;
    return clock.setTimer(now + (remainingMs % 1000 || 1000), () => setNow(clock.now()));
  }, [clock, now, remainingMs]);

  return remainingMs;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN },
  spaceAbove: { flexGrow: 1 },
  spaceBelow: { flexGrow: 3 },
  typeName: { marginTop: spacing.xxxl, textAlign: 'center' },
  title: { marginTop: spacing.md, textAlign: 'center' },
  releaseDate: { marginTop: spacing.sm, marginBottom: spacing.xxxl, textAlign: 'center' },
});
