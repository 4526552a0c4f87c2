import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { DetailRow } from '@/components/composites/detail-row';
import { Surface } from '@/components/primitives/surface';
import { ThemedText } from '@/components/primitives/themed-text';
import { spacing } from '@/constants/theme';
import { formatBytes, formatNumber } from '@/lib/format-quantity';
import { MAX_IMPORT_RECORD_COUNT, MAX_TEXT_BYTES } from '@/lib/import/limits';

import { FORMAT_NAMES } from './format-names';

/** The files that can be imported, and the limits. */
export function SourceGuide(): ReactElement {
  return (
    <>
      <Surface style={styles.sources}>
        <DetailRow
          icon="book-outline"
          title={FORMAT_NAMES.dayOne}
          description="The JSON export, or its zip with photos"
        />
        <DetailRow icon="happy-outline" title={FORMAT_NAMES.daylio} description="The CSV export" />
        <DetailRow
          icon="bulb-outline"
          title={FORMAT_NAMES.googleKeep}
          description="The zip from Google Takeout"
        />
        <DetailRow
          icon="document-text-outline"
          title={FORMAT_NAMES.markdown}
          description="One file, a zip, or a Daystrand export"
        />
      </Surface>
      <ThemedText variant="secondary" color="textSecondary" style={styles.limits}>
        Up to {formatNumber(MAX_IMPORT_RECORD_COUNT)} records and {formatBytes(MAX_TEXT_BYTES)} of
        text at a time.
      </ThemedText>
    </>
  );
}

const styles = StyleSheet.create({
  sources: { paddingVertical: spacing.xs },
  limits: { paddingHorizontal: spacing.xs, textAlign: 'center' },
});
