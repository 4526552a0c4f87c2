import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { LoadErrorView, LoadingView } from '@/components/composites/status-view';
import { Screen } from '@/components/containers/screen';
import { SCREEN_MARGIN, spacing } from '@/constants/theme';
import { useLiveQuery } from '@/hooks/use-live-query';
import { useGetStatsQuery } from '@/store/stats-queries';

import { ActivityPanel } from './activity-panel';
import { MoodPanel } from './mood-panel';
import { StreakTile } from './streak-tile';
import { TypePanel } from './type-panel';

function StatsContent(): ReactElement {
  const { data: stats, isError, refetch } = useLiveQuery(useGetStatsQuery());
  if (isError) return <LoadErrorView subject="your stats" onRetry={refetch} />;
  if (!stats) return <LoadingView />;
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View style={styles.streaks}>
        <StreakTile title="Current streak" dayCount={stats.currentStreak} />
        <StreakTile title="Longest streak" dayCount={stats.longestStreak} />
      </View>
      <ActivityPanel activities={stats.recentDays} />
      <TypePanel typeCounts={stats.typeCounts} />
      <MoodPanel activities={stats.recentDays} />
    </ScrollView>
  );
}

export function StatsScreen(): ReactElement {
  return (
    <Screen kind="tab" title="Stats">
      <StatsContent />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.lg },
  streaks: { flexDirection: 'row', gap: spacing.sm },
});
