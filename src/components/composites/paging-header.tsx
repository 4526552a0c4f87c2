import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/primitives/icon';
import { ThemedText } from '@/components/primitives/themed-text';
import { Touchable } from '@/components/primitives/touchable';
import { MIN_TOUCH_SIZE, spacing } from '@/constants/theme';

import { IconButton } from './icon-button';

interface PagingHeaderProps {
  title: string;
  /** What a page is, such as `month`. It names the buttons. */
  pageName: string;
  /** Makes the title a button. */
  titleAction?: { label: string; onPress(): void };
  hasPrevious: boolean;
  hasNext: boolean;
  onStep(direction: -1 | 1): void;
}

export function PagingHeader({
  title,
  pageName,
  titleAction,
  hasPrevious,
  hasNext,
  onStep,
}: PagingHeaderProps): ReactElement {
  const titleText = (
    <ThemedText variant="itemTitle" style={styles.titleText}>
      {title}
    </ThemedText>
  );
  return (
    <View style={styles.header}>
      {titleAction ? (
        <Touchable
          aria-label={`${title}, ${titleAction.label}`}
          onPress={titleAction.onPress}
          style={styles.title}
        >
          {titleText}
          <Icon name="chevron-down" size={16} />
        </Touchable>
      ) : (
        <View style={styles.title}>{titleText}</View>
      )}
      <IconButton
        icon="chevron-back"
        iconSize={20}
        label={`Previous ${pageName}`}
        disabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      <IconButton
        icon="chevron-forward"
        iconSize={20}
        label={`Next ${pageName}`}
        disabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  title: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.xs,
  },
  titleText: { flexShrink: 1 },
});
