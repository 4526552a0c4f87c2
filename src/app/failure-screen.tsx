import type { ReactElement } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { StatusView } from '@/components/composites/status-view';
import { useTheme } from '@/hooks/use-theme';

interface FailureScreenProps {
  title: string;
  message: string;
  onRetry(): void;
}

/** Replaces the whole app, so it depends on neither the store nor the navigator. */
export function FailureScreen({ title, message, onRetry }: FailureScreenProps): ReactElement {
  const { colors } = useTheme();
  return (
    <SafeAreaView style={{ flex: 1, backgroundColor: colors.background }}>
      <StatusView
        icon="alert-circle-outline"
        title={title}
        message={message}
        action={{ label: 'Try again', onPress: onRetry }}
      />
    </SafeAreaView>
  );
}
