import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState, type ReactElement } from 'react';

import type { RootStackParamList } from '@/constants/routes';
import { useTheme } from '@/hooks/use-theme';
import { BackupScreen } from '@/screens/backup/backup-screen';
import { EditorScreen } from '@/screens/editor/editor-screen';
import { ExportScreen } from '@/screens/export/export-screen';
import { ImportScreen } from '@/screens/import/import-screen';
import { PcLinkScreen } from '@/screens/pc-link/pc-link-screen';
import { PhotoViewerScreen } from '@/screens/photo-viewer/photo-viewer-screen';
import { RecordDetailScreen } from '@/screens/record-detail/record-detail-screen';
import { RestoreScreen } from '@/screens/restore/restore-screen';
import { TagsAndPeopleScreen } from '@/screens/tags-and-people/tags-and-people-screen';
import { useAppContext } from '@/store/app-context-provider';

import { TabNavigator } from './tab-navigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** Every screen is a card, never a native modal, so that sheets and the app lock can cover it. */
export function RootNavigator(): ReactElement {
  const { colors, colorScheme } = useTheme();
  const { notifier } = useAppContext().services;
  const navigation = useNavigationContainerRef<RootStackParamList>();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady) return;
    return notifier.addResponseListener((recordId) => {
      navigation.dispatch(StackActions.push('RecordDetail', { recordId }));
    });
  }, [isReady, navigation, notifier]);

  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
  const navigationTheme = {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: colors.background },
  };
  return (
    <NavigationContainer
      ref={navigation}
      onReady={() => setIsReady(true)}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Editor" component={EditorScreen} />
        <Stack.Screen name="RecordDetail" component={RecordDetailScreen} />
        <Stack.Screen
          name="PhotoViewer"
          component={PhotoViewerScreen}
          options={{ animation: 'fade' }}
        />
        <Stack.Screen name="TagsAndPeople" component={TagsAndPeopleScreen} />
        <Stack.Screen name="PcLink" component={PcLinkScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="Restore" component={RestoreScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
