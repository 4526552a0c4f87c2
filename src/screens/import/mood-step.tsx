import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/composites/button';
import { TransferScreen } from '@/components/containers/transfer-screen';
import { ThemedText } from '@/components/primitives/themed-text';
import { spacing } from '@/constants/theme';
import { formatCount } from '@/lib/format-quantity';
import type { ImportPreview } from '@/lib/import/preview-import';
import type { MoodMapping } from '@/lib/import/run-import';

import { MoodMappingRow } from './mood-mapping-row';
import { SourceFileCard } from './source-file-card';

interface MoodStepProps {
  preview: ImportPreview;
  moodMapping: MoodMapping;
  onChange(moodMapping: MoodMapping): void;
  onContinue(): void;
  onDiscard(): void;
}

export function MoodStep({
  preview,
  moodMapping,
  onChange,
  onContinue,
  onDiscard,
}: MoodStepProps): ReactElement {
  const unmappedCount = preview.customMoods.length - moodMapping.size;
  const footer = (
    <Button
      label={unmappedCount > 0 ? `${formatCount(unmappedCount, 'mood')} left to match` : 'Continue'}
      disabled={unmappedCount > 0}
      onPress={onContinue}
    />
  );
  return (
    <TransferScreen title="Import" footer={footer}>
      <SourceFileCard preview={preview} onRemove={onDiscard} />
      <View style={styles.heading}>
        <ThemedText role="heading" variant="title">
          Match your moods
        </ThemedText>
        <ThemedText color="textSecondary">
          Pick the closest face for each. Your word for it stays as a tag.
        </ThemedText>
      </View>
      {preview.customMoods.map((customMood) => (
        <MoodMappingRow
          key={customMood.name}
          customMood={customMood}
          selectedMood={moodMapping.get(customMood.name) ?? null}
          onSelect={(mood) => onChange(new Map(moodMapping).set(customMood.name, mood))}
        />
      ))}
    </TransferScreen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, paddingHorizontal: spacing.xs, paddingTop: spacing.sm },
});
