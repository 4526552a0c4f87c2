import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '@/components/composites/segmented-control';
import { Surface } from '@/components/primitives/surface';
import { ThemedText } from '@/components/primitives/themed-text';
import { Touchable } from '@/components/primitives/touchable';
import { FONT_STEPS, MIN_TOUCH_SIZE, radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { updatePreferences } from '@/store/preferences-slice';
import { useAppDispatch, useAppSelector } from '@/store/store';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function AppearancePanel(): ReactElement {
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const { theme, fontStep } = useAppSelector((state) => state.preferences);
  return (
    <Surface style={styles.panel}>
      <SegmentedControl
        label="Theme"
        options={THEME_OPTIONS}
        value={theme}
        onChange={(value) => dispatch(updatePreferences({ theme: value }))}
      />
      <View style={styles.textSize}>
        <ThemedText variant="rowTitle">Text size</ThemedText>
        <View role="radiogroup" aria-label="Text size" style={styles.steps}>
          {FONT_STEPS.map((step) => (
            <Touchable
              key={step}
              role="radio"
              aria-label={`Text size ${step}`}
              aria-checked={step === fontStep}
              onPress={() => dispatch(updatePreferences({ fontStep: step }))}
              style={[styles.step, step === fontStep && { backgroundColor: colors.accent }]}
            >
              <ThemedText
                allowFontScaling={false}
                color={step === fontStep ? 'onAccent' : 'textPrimary'}
                style={{ fontSize: 10 + step * 2.5, lineHeight: 28 }}
              >
                A
              </ThemedText>
            </Touchable>
          ))}
        </View>
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  panel: { padding: spacing.md + 2, gap: spacing.md },
  textSize: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.lg,
    rowGap: spacing.xs,
  },
  steps: { flexGrow: 1, flexDirection: 'row', justifyContent: 'space-between' },
  step: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
  },
});
