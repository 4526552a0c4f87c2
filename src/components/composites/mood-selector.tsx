import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { playSelectionHaptic } from '@/components/haptics';
import { MoodFace } from '@/components/primitives/mood-face';
import { ThemedText } from '@/components/primitives/themed-text';
import { Touchable } from '@/components/primitives/touchable';
import { fontFamilies, radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { MOOD_NAMES } from '@/lib/records/display-names';
import { MOODS, type Mood } from '@/lib/records/types';

// Above this scale, the `control` variant no longer fits five names into 320 points.
const MAX_CONTROL_FONT_SCALE = 1.2;

interface MoodSelectorProps {
  /** The group's accessible name. */
  label: string;
  value: Mood | null;
  onChange(mood: Mood): void;
}

export function MoodSelector({ label, value, onChange }: MoodSelectorProps): ReactElement {
  const { colors, typeColors, fontScale } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {MOODS.map((mood) => {
        const isSelected = mood === value;
        const color = isSelected ? typeColors.emotion.foreground : colors.textSecondary;
        const backgroundColor = isSelected ? typeColors.emotion.tint : colors.surface;
        return (
          <Touchable
            key={mood}
            role="radio"
            aria-label={MOOD_NAMES[mood]}
            aria-checked={isSelected}
            onPress={() => {
              playSelectionHaptic();
              onChange(mood);
            }}
            style={[styles.option, { backgroundColor }]}
          >
            <MoodFace mood={mood} size={42} color={color} />
            <ThemedText
              variant={fontScale > MAX_CONTROL_FONT_SCALE ? 'caption' : 'control'}
              maxFontSizeMultiplier={1}
              style={[{ color }, isSelected && styles.selectedName]}
            >
              {MOOD_NAMES[mood]}
            </ThemedText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs + 1 },
  option: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs + 2,
    paddingVertical: spacing.md,
    borderRadius: radii.lg,
  },
  selectedName: { fontFamily: fontFamilies.bold },
});
