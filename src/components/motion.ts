import { Easing } from 'react-native-reanimated';

import { motion } from '@/constants/theme';

const easing = Easing.bezier(...motion.bezier);

/** Configurations for `withTiming`, which skips the animation under reduced motion by default. */
export const timings = {
  fast: { duration: motion.durationMs.fast, easing },
  normal: { duration: motion.durationMs.normal, easing },
  slow: { duration: motion.durationMs.slow, easing },
};
