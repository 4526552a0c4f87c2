import { createSystemService } from '../system';
import { Platform } from './mocks/react-native';

function createInitialState() {
  return {
    calendar: { firstWeekday: 2 as number | null, uses24hourClock: true },
    keepAwakeTags: new Set<string>(),
    hasSecureFlag: false,
    hasCaptureTag: false,
    blurIntensity: 0,
  };
}

const mockState = createInitialState();

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async (tag: string) => mockState.keepAwakeTags.add(tag),
  deactivateKeepAwake: async (tag: string) => mockState.keepAwakeTags.delete(tag),
}));
jest.mock('expo-linking', () => ({}));
jest.mock('expo-localization', () => ({
  Weekday: { SUNDAY: 1 },
  getCalendars: () => [mockState.calendar],
  getLocales: () => [{ languageTag: 'en-GB' }],
}));
jest.mock('expo-screen-capture', () => {
  function setBlurIntensity(intensity: number) {
    if (jest.requireActual('./mocks/react-native').Platform.OS !== 'ios')
      throw new Error('iOS only');
    mockState.blurIntensity = intensity;
  }
  return {
    enableAppSwitcherProtectionAsync: async (intensity = 0.5) => setBlurIntensity(intensity),
    disableAppSwitcherProtectionAsync: async () => setBlurIntensity(0),
    async preventScreenCaptureAsync() {
      if (!mockState.hasCaptureTag) mockState.hasSecureFlag = true;
      mockState.hasCaptureTag = true;
    },
    async allowScreenCaptureAsync() {
      Object.assign(mockState, { hasSecureFlag: false, hasCaptureTag: false });
    },
  };
});
jest.mock('react-native', () => jest.requireActual('./mocks/react-native'));

const system = createSystemService();

beforeEach(() => {
  Object.assign(mockState, createInitialState());
});

describe('system service', () => {
  it.each([
    [1, 0],
    [2, 1],
    [7, 6],
    [null, 0],
  ])('converts the first weekday %s to %s', (nativeWeekday, firstWeekday) => {
    mockState.calendar.firstWeekday = nativeWeekday;
    expect(system.getLocale()).toEqual({
      languageTag: 'en-GB',
      firstWeekday,
      uses24HourClock: true,
    });
  });

  it('keeps the screen awake for each tag separately', async () => {
    await system.setKeepAwake('backup', true);
    await system.setKeepAwake('pc-link', true);
    await system.setKeepAwake('backup', false);
    expect([...mockState.keepAwakeTags]).toEqual(['pc-link']);
  });

  it.each([
    ['ios', { blurIntensity: 1, hasSecureFlag: false }],
    ['android', { blurIntensity: 0, hasSecureFlag: true }],
  ])('protects the app switcher on %s', async (platformName, expectedState) => {
    Platform.OS = platformName;
    await system.setAppSwitcherProtection(true);
    expect(mockState).toMatchObject(expectedState);
  });

  it.each(['ios', 'android'])('removes the protection on %s', async (platformName) => {
    Platform.OS = platformName;
    await system.setAppSwitcherProtection(true);
    await system.setAppSwitcherProtection(false);
    expect(mockState).toMatchObject({ blurIntensity: 0, hasSecureFlag: false });
  });

  it('protects a recreated Android activity', async () => {
    await system.setAppSwitcherProtection(true);
    mockState.hasSecureFlag = false;
    await system.setAppSwitcherProtection(true);
    expect(mockState.hasSecureFlag).toBe(true);
  });
});
