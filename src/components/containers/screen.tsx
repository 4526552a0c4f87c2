import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/composites/icon-button';
import { ThemedText } from '@/components/primitives/themed-text';
import { SCREEN_MARGIN, spacing } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useTheme } from '@/hooks/use-theme';

import { PcLinkIndicator } from './pc-link-indicator';

interface ScreenProps {
  /** A tab has a large title. A pushed screen has a `back` or `close` button. */
  kind: 'tab' | 'back' | 'close';
  /** A string is drawn as the heading; an element replaces it. */
  title?: string | ReactElement;
  /** Controls at the end of the header. An `IconButton` lines up with the screen margin. */
  actions?: ReactNode;
  children: ReactNode;
}

/**
 * The frame of every screen: background, top and side safe areas, header. A pushed screen adds the
 * bottom inset to its own content, so that it can scroll behind the home indicator.
 */
export function Screen({ kind, title, actions, children }: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  const navigation = useAppNavigation();
  const safeArea = { paddingTop: top, paddingLeft: left, paddingRight: right };
  return (
    <View style={[styles.screen, safeArea, { backgroundColor: colors.background }]}>
      <View style={styles.header}>
        {kind !== 'tab' && (
          <IconButton
            icon={kind === 'back' ? 'chevron-back' : 'close'}
            label={kind === 'back' ? 'Back' : 'Close'}
            onPress={() => navigation.goBack()}
          />
        )}
        <View style={[styles.title, kind === 'tab' && styles.tabTitle]}>
          {typeof title === 'string' ? (
            <ThemedText role="heading" variant={kind === 'tab' ? 'display' : 'title'}>
              {title}
            </ThemedText>
          ) : (
            title
          )}
        </View>
        <PcLinkIndicator />
        {actions}
      </View>
      {children}
    </View>
  );
}

// The space between an icon button's edge and its icon.
const ICON_INSET = 10;

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SCREEN_MARGIN - ICON_INSET,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1, paddingHorizontal: spacing.xs },
  tabTitle: { paddingLeft: ICON_INSET },
});
