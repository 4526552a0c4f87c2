import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import { createAuthenticationService } from '../authentication';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1, BIOMETRIC_STRONG: 3 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

const authentication = createAuthenticationService();

describe('authentication service', () => {
  it.each([
    ['NONE', false],
    ['SECRET', true],
    ['BIOMETRIC_STRONG', true],
  ] as const)('at security level %s, availability is %s', async (level, isAvailable) => {
    jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel[level]);
    expect(await authentication.isAvailable()).toBe(isAvailable);
  });

  it('succeeds when the prompt does', async () => {
    jest.mocked(authenticateAsync).mockResolvedValue({ success: true });
    expect(await authentication.authenticate('Unlock')).toBe('success');
  });

  it.each([
    ['user_cancel', 'cancelled'],
    ['system_cancel', 'cancelled'],
    ['app_cancel', 'cancelled'],
    ['lockout', 'failed'],
    ['not_available', 'failed'],
    ['not_enrolled', 'failed'],
  ] as const)('with a passcode, maps %s to %s', async (error, expectedResult) => {
    jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.SECRET);
    jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error });
    expect(await authentication.authenticate('Unlock')).toBe(expectedResult);
  });

  it.each(['not_enrolled', 'passcode_not_set'] as const)(
    'without a passcode, maps %s to unavailable',
    async (error) => {
      jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.NONE);
      jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error });
      expect(await authentication.authenticate('Unlock')).toBe('unavailable');
    },
  );
});
