import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/composites/button';
import { MoodFace } from '@/components/primitives/mood-face';
import { ThemedText } from '@/components/primitives/themed-text';
import { spacing } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useTheme } from '@/hooks/use-theme';
import { formatCount } from '@/lib/format-quantity';
import { MOOD_NAMES } from '@/lib/records/display-names';
import { MOODS } from '@/lib/records/types';
import { getTypicalMood, listMoodPoints } from '@/lib/stats/mood-series';
import type { DayActivity } from '@/lib/stats/recent-days';

import { MoodChart } from './mood-chart';
import { StatsPanel } from './stats-panel';

function EmptyMood(): ReactElement {
  const { typeColors } = useTheme();
  const navigation = useAppNavigation();
  return (
    <View style={styles.empty}>
      <View style={styles.faces}>
        {MOODS.map((mood) => (
          <MoodFace key={mood} mood={mood} size={30} color={typeColors.emotion.foreground} />
        ))}
      </View>
      <ThemedText variant="handwriting" color="textSecondary" style={styles.note}>
        No moods in these weeks.{'\n'}How does today feel?
      </ThemedText>
      <Button
        label="Log a mood"
        variant="secondary"
        size="small"
        onPress={() => navigation.navigate('Editor', { mode: 'create', type: 'emotion' })}
      />
    </View>
  );
}

interface MoodPanelProps {
  activities: DayActivity[];
}

export function MoodPanel({ activities }: MoodPanelProps): ReactElement {
  const points = listMoodPoints(activities);
  const typicalMood = getTypicalMood(points);
  return (
    <StatsPanel title="Mood · last 12 weeks">
      {typicalMood === null ? (
        <EmptyMood />
      ) : (
        <>
          <MoodChart days={activities.map(({ day }) => day)} points={points} />
          <ThemedText variant="secondary" color="textSecondary">
            {MOOD_NAMES[typicalMood]} on average, over {formatCount(points.length, 'day')}.
          </ThemedText>
        </>
      )}
    </StatsPanel>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  faces: { flexDirection: 'row', gap: spacing.md },
  note: { textAlign: 'center' },
});
