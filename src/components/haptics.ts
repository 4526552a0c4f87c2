import * as Haptics from 'expo-haptics';

import { logError } from '@/lib/log-error';

/** For a tick, a mood or a picker step. */
export function playSelectionHaptic(): void {
  Haptics.selectionAsync().catch((error: unknown) => logError('selection haptic', error));
}

/** For the start and end of a recording. */
export function playImpactHaptic(): void {
  Haptics.impactAsync().catch((error: unknown) => logError('impact haptic', error));
}
