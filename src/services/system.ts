export interface LocaleSettings {
  /** BCP 47, such as `en-GB`. */
  languageTag: string;
  /** 0 is Sunday and 6 is Saturday, as in `Date.getDay`. */
  firstWeekday: number;
  uses24HourClock: boolean;
}

export interface SystemService {
  getLocale(): LocaleSettings;
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<void>;
  /** The screen stays on while any `tag` is enabled. */
  setKeepAwake(tag: string, isEnabled: boolean): Promise<void>;
  /** Hides the app's content in the app switcher. */
  setAppSwitcherProtection(isEnabled: boolean): Promise<void>;
}
