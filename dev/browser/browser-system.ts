import type { LocaleSettings } from '@/services/system';

import { FakeSystem } from '../fake-system';

// TypeScript's library lacks `getWeekInfo`, and so do some browsers.
type LocaleWithWeekInfo = Intl.Locale & { getWeekInfo?(): { firstDay: number } };

function readBrowserLocale(): LocaleSettings {
  const { locale, hour12 } = new Intl.DateTimeFormat(undefined, {
    hour: 'numeric',
  }).resolvedOptions();
  const weekInfo = (new Intl.Locale(locale) as LocaleWithWeekInfo).getWeekInfo?.();
  return {
    languageTag: locale,
    firstWeekday: (weekInfo?.firstDay ?? 1) % 7,
    uses24HourClock: !hour12,
  };
}

export class BrowserSystem extends FakeSystem {
  override locale = readBrowserLocale();
  /** Tests turn this off and read `openedUrls`, so that no request leaves the machine. */
  shouldOpenTabs = true;

  override async openUrl(url: string): Promise<void> {
    await super.openUrl(url);
    if (this.shouldOpenTabs) window.open(url, '_blank', 'noopener');
  }
}
