import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { timings } from '@/components/motion';
import { radii } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

const THUMB_TRAVEL = 18;

interface SwitchIndicatorProps {
  isOn: boolean;
}

/** The picture of a switch. The row around it is the control. */
export function SwitchIndicator({ isOn }: SwitchIndicatorProps): ReactElement {
  const { colors } = useTheme();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, timings.fast) }],
  }));
  const trackColor = isOn ? colors.accent : colors.controlBackground;
  const thumbColor = isOn ? colors.onAccent : colors.textSecondary;
  return (
    <View style={[styles.track, { backgroundColor: trackColor }]}>
      <Animated.View style={[styles.thumb, { backgroundColor: thumbColor }, thumbPosition]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 46, padding: 3, borderRadius: radii.pill },
  thumb: { width: 22, height: 22, borderRadius: radii.pill },
});
