import { useIsFocused } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import type { RootStackParamList } from '@/constants/routes';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useAppLock } from '@/hooks/use-app-lock';
import { createTheme, ThemeContext } from '@/hooks/use-theme';
import { useAppSelector } from '@/store/store';

import { PhotoPage } from './photo-page';
import { useViewerGestures } from './use-viewer-gestures';
import { ViewerControls } from './viewer-controls';
import { getFittedSize } from './zoom-geometry';

/** Light icons for the dark viewer, unless the lock screen or another screen covers it. */
function ViewerStatusBar(): ReactElement | null {
  const isFocused = useIsFocused();
  const { isHidden } = useAppLock();
  return isFocused && !isHidden ? <StatusBar style="light" /> : null;
}

/** It is dark in both themes, so that nothing around a photo outshines it. */
export function PhotoViewerScreen({
  route,
  navigation,
}: NativeStackScreenProps<RootStackParamList, 'PhotoViewer'>): ReactElement {
  const { photos, initialIndex } = route.params;
  const fontStep = useAppSelector((state) => state.preferences.fontStep);
  const theme = createTheme('dark', fontStep);
  const { width, height } = useSafeAreaFrame();
  const [index, setIndex] = useState(initialIndex);
  const viewport = { width, height };
  const close = (): void => navigation.goBack();
  const getLabel = (photoIndex: number): string => `Photo ${photoIndex + 1} of ${photos.length}`;
  const { gesture, pagerStyle, zoomStyle, showPage } = useViewerGestures({
    index,
    photoCount: photos.length,
    viewport,
    photoSize: getFittedSize(photos[index]!, viewport),
    onIndexChange: setIndex,
    onClose: close,
  });

  useAnnouncement(getLabel(index));
  // iOS's back swipe would compete with paging.
  useLayoutEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

  return (
    <ThemeContext value={theme}>
      <ViewerStatusBar />
      <View
        onAccessibilityEscape={close}
        style={[styles.screen, { backgroundColor: theme.colors.background }]}
      >
        <GestureDetector gesture={gesture}>
          <View testID="photo-viewer" collapsable={false} style={styles.fill}>
            <Animated.View style={[styles.pager, { width: width * photos.length }, pagerStyle]}>
              {photos.map(
                (photo, photoIndex) =>
                  // Only the neighbors are decoded in advance: each takes up to 16 MB.
                  Math.abs(photoIndex - index) <= 1 && (
                    <View
                      key={photo.id}
                      aria-hidden={photoIndex !== index}
                      style={[styles.page, { left: photoIndex * width, width }]}
                    >
                      <Animated.View style={[styles.fill, zoomStyle]}>
                        <PhotoPage path={photo.filePath} label={getLabel(photoIndex)} />
                      </Animated.View>
                    </View>
                  ),
              )}
            </Animated.View>
          </View>
        </GestureDetector>
        <ViewerControls
          index={index}
          photoCount={photos.length}
          onSelectIndex={showPage}
          onClose={close}
        />
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  // Every touch belongs to the viewer's gestures, also on a missing photo's scrollable message.
  pager: { flex: 1, pointerEvents: 'none' },
  page: { position: 'absolute', top: 0, bottom: 0, overflow: 'hidden' },
});
