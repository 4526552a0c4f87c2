import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Surface } from '@/components/primitives/surface';
import { ThemedText } from '@/components/primitives/themed-text';
import { spacing } from '@/constants/theme';
import type { StopReason } from '@/lib/pc-link/controller';

import { LinkIllustration } from './link-illustration';
import { Notice, type NoticeProps } from './notice';
import { useIsNetworkMissing } from './use-is-network-missing';

const STOP_NOTICES: Record<StopReason, NoticeProps> = {
  background: {
    icon: 'time-outline',
    message: 'PC Link stopped because Daystrand was in the background for more than 5 minutes.',
  },
  networkChanged: {
    icon: 'swap-horizontal',
    message: 'PC Link stopped because this phone’s network changed.',
  },
  failed: {
    icon: 'alert-circle-outline',
    message: 'PC Link couldn’t use the network. Check your Wi-Fi, then turn it on again.',
  },
};

interface OffViewProps {
  stopReason: StopReason | null;
}

export function OffView({ stopReason }: OffViewProps): ReactElement {
  const isNetworkMissing = useIsNetworkMissing();
  return (
    <>
      {stopReason && <Notice {...STOP_NOTICES[stopReason]} />}
      {isNetworkMissing && <Notice icon="wifi" message="Connect to Wi-Fi or turn on tethering" />}
      <Surface style={styles.introduction}>
        <LinkIllustration />
        <ThemedText variant="title" style={styles.text}>
          Write with a real keyboard
        </ThemedText>
        <ThemedText color="textSecondary" style={styles.text}>
          Read and edit your records in any browser on the same Wi-Fi or hotspot. There is nothing
          to install.
        </ThemedText>
      </Surface>
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: spacing.sm, padding: spacing.xxl },
  text: { textAlign: 'center' },
});
