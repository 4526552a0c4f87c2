import type { SystemService } from '@/services/system';

import { logError } from './log-error';

/** Never rejects: a screen that may sleep is no reason to fail the work that `tag` names. */
export function setKeepAwake(
  system: SystemService,
  tag: string,
  isEnabled: boolean,
): Promise<void> {
  return system
    .setKeepAwake(tag, isEnabled)
    .catch((error: unknown) => logError(`setting keep-awake tag ${tag} to ${isEnabled}`, error));
}
