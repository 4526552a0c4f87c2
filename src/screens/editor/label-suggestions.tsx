import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/composites/chip';
import { SCREEN_MARGIN, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { completeLabel, type PartialLabel } from '@/lib/editing/label-completion';
import { formatNumber } from '@/lib/format-quantity';
import { LABEL_MARKERS } from '@/lib/records/display-names';
import { useListLabelCountsQuery } from '@/store/record-queries';

import { runCommand, type UpdateEditor } from './editor-state';

const MAX_SUGGESTION_COUNT = 8;

interface LabelSuggestionsProps {
  partialLabel: PartialLabel;
  update: UpdateEditor;
}

/** Existing tags or people that start with what is being typed. */
export function LabelSuggestions({
  partialLabel,
  update,
}: LabelSuggestionsProps): ReactElement | null {
  const { colors } = useTheme();
  const { kind, prefix } = partialLabel;
  const { data = [] } = useListLabelCountsQuery({ kind, prefix, limit: MAX_SUGGESTION_COUNT });
  // Until the query returns, `data` belongs to the previous prefix.
  const labels = data.filter((label) => label.kind === kind && label.name.startsWith(prefix));
  if (labels.length === 0) return null;

  function complete(name: string): void {
    update((state) => runCommand(state, ({ text }) => completeLabel(text, partialLabel, name)));
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={styles.chips}
    >
      {labels.map(({ name, recordCount }) => (
        <Chip
          key={name}
          label={LABEL_MARKERS[kind] + name}
          detail={formatNumber(recordCount)}
          color="link"
          onPress={() => complete(name)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { gap: spacing.xs + 2, paddingHorizontal: SCREEN_MARGIN, paddingVertical: spacing.sm },
});
