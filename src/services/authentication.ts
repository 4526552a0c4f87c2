/** `unavailable` means that the phone has neither a passcode nor biometrics. */
export type AuthenticationResult = 'success' | 'cancelled' | 'failed' | 'unavailable';

export interface AuthenticationService {
  /** Returns whether the phone has a passcode or biometrics. */
  isAvailable(): Promise<boolean>;
  /** Shows the system's biometric or passcode prompt. */
  authenticate(promptMessage: string): Promise<AuthenticationResult>;
}
