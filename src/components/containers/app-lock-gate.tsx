import { useEffect, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { StatusView } from '@/components/composites/status-view';
import { useAppLock } from '@/hooks/use-app-lock';
import { useReportFailure } from '@/hooks/use-report-failure';
import { useTheme } from '@/hooks/use-theme';

function LockScreen(): ReactElement {
  const { appLock } = useAppLock();
  const reportFailure = useReportFailure();

  useEffect(() => {
    Keyboard.dismiss();
    if (Platform.OS !== 'android') return;
    // Back would otherwise act on the hidden screens.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);

  function unlock(): void {
    appLock.unlock().catch((error: unknown) => reportFailure('Couldn’t unlock. Try again.', error));
  }

  return (
    <StatusView
      icon="lock-closed"
      title="Daystrand is locked"
      note="Your days, for your eyes."
      action={{ label: 'Unlock', onPress: unlock }}
    />
  );
}

interface AppLockGateProps {
  children: ReactNode;
}

/**
 * Covers its children while the app is locked. They stay mounted, so nothing typed is lost.
 * A modal is a window of its own and needs its own gate.
 */
export function AppLockGate({ children }: AppLockGateProps): ReactElement {
  const { colors } = useTheme();
  const { state, isHidden } = useAppLock();
  return (
    <>
      <View
        collapsable={false}
        aria-hidden={isHidden}
        style={[styles.content, isHidden && styles.hidden]}
      >
        {children}
      </View>
      {isHidden && (
        <SafeAreaView style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}>
          {state === 'locked' ? (
            <LockScreen />
          ) : (
            <StatusView icon="lock-closed" title="Daystrand" />
          )}
        </SafeAreaView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
