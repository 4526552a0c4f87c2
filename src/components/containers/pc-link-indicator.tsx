import { useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/composites/icon-button';
import { radii } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useTheme } from '@/hooks/use-theme';
import { usePcLinkState } from '@/store/pc-link-provider';

/** Shows in a screen's header that the phone is serving its records. */
export function PcLinkIndicator(): ReactElement | null {
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const route = useRoute();
  const { status } = usePcLinkState();
  if (status !== 'on' || route.name === 'PcLink') return null;
  return (
    <View>
      <IconButton
        icon="desktop-outline"
        iconSize={21}
        label="PC Link is on"
        onPress={() => navigation.navigate('PcLink')}
      />
      <View
        style={[styles.dot, { backgroundColor: colors.success, borderColor: colors.background }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    top: 7,
    right: 6,
    width: 12,
    height: 12,
    borderWidth: 2,
    borderRadius: radii.pill,
    pointerEvents: 'none',
  },
});
