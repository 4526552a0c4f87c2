import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings, openURL } from 'expo-linking';
import { getCalendars, getLocales, Weekday } from 'expo-localization';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { SystemService } from '../system';

const MAX_BLUR_INTENSITY = 1;

async function setIosBlur(isEnabled: boolean): Promise<void> {
  if (isEnabled) await ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
  else await ScreenCapture.disableAppSwitcherProtectionAsync();
}

/** `FLAG_SECURE` blanks the app switcher's preview, and also blocks screenshots. */
async function setAndroidSecureFlag(isEnabled: boolean): Promise<void> {
  // The library skips a repeated `prevent`, although a recreated activity has lost the flag.
  await ScreenCapture.allowScreenCaptureAsync();
  if (isEnabled) await ScreenCapture.preventScreenCaptureAsync();
}

export function createSystemService(): SystemService {
  return {
    getLocale() {
      const [calendar] = getCalendars();
      return {
        languageTag: getLocales()[0].languageTag,
        firstWeekday: (calendar.firstWeekday ?? Weekday.SUNDAY) - Weekday.SUNDAY,
        uses24HourClock: calendar.uses24hourClock === true,
      };
    },

    async openUrl(url) {
      await openURL(url);
    },

    openAppSettings: () => openSettings(),

    setKeepAwake: (tag, isEnabled) =>
      isEnabled ? activateKeepAwakeAsync(tag) : deactivateKeepAwake(tag),

    setAppSwitcherProtection: (isEnabled) =>
      Platform.OS === 'ios' ? setIosBlur(isEnabled) : setAndroidSecureFlag(isEnabled),
  };
}
