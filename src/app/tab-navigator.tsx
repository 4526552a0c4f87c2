import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useState, type ReactElement } from 'react';
import { useStore } from 'react-redux';

import type { TabParamList } from '@/constants/routes';
import { CalendarScreen } from '@/screens/calendar/calendar-screen';
import { SettingsScreen } from '@/screens/settings/settings-screen';
import { StatsScreen } from '@/screens/stats/stats-screen';
import { TimelineScreen } from '@/screens/timeline/timeline-screen';
import { updatePreferences } from '@/store/preferences-slice';
import type { AppStore } from '@/store/store';

import { TabBar } from './tab-bar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  const store = useStore() as AppStore;
  const [initialTab] = useState(() => store.getState().preferences.lastTab);
  return (
    <Tab.Navigator
      initialRouteName={initialTab}
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
      screenOptions={{ headerShown: false }}
      screenListeners={({ route }) => ({
        focus: () => store.dispatch(updatePreferences({ lastTab: route.name })),
      })}
    >
      <Tab.Screen name="Timeline" component={TimelineScreen} />
      <Tab.Screen name="Calendar" component={CalendarScreen} />
      <Tab.Screen name="Stats" component={StatsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
