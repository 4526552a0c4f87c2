import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SwitchRow } from '@/components/composites/list-row';
import { LoadingView } from '@/components/composites/status-view';
import { Screen } from '@/components/containers/screen';
import { Surface } from '@/components/primitives/surface';
import { ThemedText } from '@/components/primitives/themed-text';
import { SCREEN_MARGIN, spacing } from '@/constants/theme';
import { usePcLinkController, usePcLinkState } from '@/store/pc-link-provider';

import { ConnectionSteps } from './connection-steps';
import { OffView } from './off-view';

export function PcLinkScreen(): ReactElement {
  const controller = usePcLinkController();
  const state = usePcLinkState();
  const { bottom } = useSafeAreaInsets();
  return (
    <Screen kind="back" title="PC Link">
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.lg }]}>
        <Surface>
          <SwitchRow
            icon="desktop-outline"
            label="Edit from a PC"
            isOn={state.status !== 'off'}
            onChange={(isOn) => void (isOn ? controller.start() : controller.stop())}
          />
        </Surface>
        {state.status === 'off' && <OffView stopReason={state.stopReason} />}
        {state.status === 'starting' && <LoadingView />}
        {state.status === 'on' && <ConnectionSteps info={state} />}
        {state.status !== 'starting' && (
          <View style={styles.notes}>
            <ThemedText variant="secondary" color="textSecondary">
              Your records travel only inside this Wi-Fi network, without encryption. Use a network
              you trust.
            </ThemedText>
            <ThemedText variant="secondary" color="textSecondary">
              PC Link keeps the screen on, and stops when you leave the app for more than 5 minutes.
            </ThemedText>
          </View>
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: SCREEN_MARGIN },
  notes: { gap: spacing.sm, paddingHorizontal: spacing.xs },
});
