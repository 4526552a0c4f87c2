import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/composites/list-row';
import { Icon } from '@/components/primitives/icon';
import { SectionLabel } from '@/components/primitives/section-label';
import { Surface } from '@/components/primitives/surface';
import { ThemedText } from '@/components/primitives/themed-text';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { formatNumber } from '@/lib/format-quantity';
import { truncateText } from '@/lib/markdown/truncate-text';

import type { Notice } from './notice-messages';

const MAX_LISTED_NAME_COUNT = 100;
const MAX_NAME_LENGTH = 200;

interface NoticeRowProps {
  notice: Notice;
}

function NoticeRow({ notice: { title, explanation, sourceNames } }: NoticeRowProps): ReactElement {
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const unlistedCount = sourceNames.length - MAX_LISTED_NAME_COUNT;
  return (
    <View>
      <ListRow
        label={title}
        description={explanation}
        aria-expanded={isExpanded}
        accessory={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View style={[styles.names, { backgroundColor: colors.background }]}>
          {sourceNames.slice(0, MAX_LISTED_NAME_COUNT).map((name) => (
            <ThemedText key={name} variant="numeric" color="textSecondary">
              {truncateText(name, MAX_NAME_LENGTH)}
            </ThemedText>
          ))}
          {unlistedCount > 0 && (
            <ThemedText variant="secondary">and {formatNumber(unlistedCount)} more</ThemedText>
          )}
        </View>
      )}
    </View>
  );
}

interface NoticeListProps {
  heading: string;
  notices: Notice[];
}

/** Each row opens to name the files or lines that it counts. */
export function NoticeList({ heading, notices }: NoticeListProps): ReactElement | null {
  if (notices.length === 0) return null;
  return (
    <View style={styles.section}>
      <SectionLabel text={heading} />
      <Surface style={styles.rows}>
        {notices.map((notice) => (
          <NoticeRow key={notice.title} notice={notice} />
        ))}
      </Surface>
    </View>
  );
}

const styles = StyleSheet.create({
  // The label has its own space above it.
  section: { marginTop: -spacing.sm },
  rows: { paddingVertical: spacing.xs },
  names: {
    gap: spacing.xs,
    marginHorizontal: spacing.md + 2,
    marginBottom: spacing.sm + 2,
    padding: spacing.md,
    borderRadius: radii.md,
  },
});
