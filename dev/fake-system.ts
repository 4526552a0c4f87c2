import type { LocaleSettings, SystemService } from '@/services/system';

/** Records what the app asks of the operating system. */
export class FakeSystem implements SystemService {
  locale: LocaleSettings = { languageTag: 'en-GB', firstWeekday: 1, uses24HourClock: true };
  readonly openedUrls: string[] = [];
  appSettingsOpenCount = 0;
  readonly keepAwakeTags = new Set<string>();
  isAppSwitcherProtected = false;

  getLocale(): LocaleSettings {
    return this.locale;
  }

  async openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
  }

  async openAppSettings(): Promise<void> {
    this.appSettingsOpenCount += 1;
  }

  async setKeepAwake(tag: string, isEnabled: boolean): Promise<void> {
    if (isEnabled) this.keepAwakeTags.add(tag);
    else this.keepAwakeTags.delete(tag);
  }

  async setAppSwitcherProtection(isEnabled: boolean): Promise<void> {
    this.isAppSwitcherProtected = isEnabled;
  }
}
