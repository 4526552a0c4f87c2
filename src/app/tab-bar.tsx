import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/primitives/icon';
import { ThemedText } from '@/components/primitives/themed-text';
import { Touchable } from '@/components/primitives/touchable';
import type { TabName } from '@/constants/routes';
import { spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

const TAB_ICONS: Record<TabName, { normal: IconName; selected: IconName }> = {
  Timeline: { normal: 'git-commit-outline', selected: 'git-commit' },
  Calendar: { normal: 'calendar-clear-outline', selected: 'calendar-clear' },
  Stats: { normal: 'stats-chart-outline', selected: 'stats-chart' },
  Settings: { normal: 'options-outline', selected: 'options' },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      role="tablist"
      style={[styles.bar, { backgroundColor: colors.surface, paddingBottom: insets.bottom }]}
    >
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'textPrimary' : 'textSecondary';
        const icons = TAB_ICONS[name as TabName];
        function selectTab(): void {
          // A list that uses `useScrollToTop` listens for this event.
          navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
          if (!isSelected) navigation.navigate(name);
        }
        return (
          <Touchable
            key={key}
            role="tab"
            aria-label={name}
            aria-selected={isSelected}
            onPress={selectTab}
            style={styles.tab}
          >
            <View style={name === 'Timeline' && styles.vertical}>
              <Icon
                name={isSelected ? icons.selected : icons.normal}
                size={24}
                color={colors[color]}
              />
            </View>
            <ThemedText
              variant="caption"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {name}
            </ThemedText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm + 2 },
  vertical: { transform: [{ rotate: '90deg' }] },
});
