import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
  type LocalAuthenticationError,
} from 'expo-local-authentication';

import type { AuthenticationService } from '../authentication';

const CANCELLATION_ERRORS: LocalAuthenticationError[] = [
  'user_cancel',
  'system_cancel',
  'app_cancel',
];

// `isEnrolledAsync` considers biometrics only, and is false on a phone that has just a passcode.
async function isAvailable(): Promise<boolean> {
  return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
}

export function createAuthenticationService(): AuthenticationService {
  return {
    isAvailable,

    async authenticate(promptMessage) {
      const result = await authenticateAsync({ promptMessage, requireConfirmation: false });
      if (result.success) return 'success';
      if (CANCELLATION_ERRORS.includes(result.error)) return 'cancelled';
      // `unavailable` opens the app lock, so the error code must not decide it: a busy sensor
      // also gives `not_available`.
      return (await isAvailable()) ? 'failed' : 'unavailable';
    },
  };
}
