import { openAppContext, type AppContext } from '@/lib/app-context';
import { AppLock } from '@/lib/app-lock/app-lock';
import { logError } from '@/lib/log-error';
import { listDrafts } from '@/lib/records/drafts';
import { getSettings } from '@/lib/settings/settings';
import { TEMPORARY_DIRECTORY } from '@/services/files';
import type { Services } from '@/services/services';
import { DEFAULT_PREFERENCES, loadPreferences, type Preferences } from '@/store/preferences-slice';
import { createAppStore, type AppStore } from '@/store/store';

import { loadFonts } from './fonts';

export type Startup =
  | { status: 'ready'; context: AppContext; store: AppStore; appLock: AppLock }
  | { status: 'failed'; error: unknown; preferences: Preferences };

async function openData(services: Services) {
  const context = await openAppContext(services);
  try {
    const [settings, drafts] = await Promise.all([getSettings(context), listDrafts(context)]);
    const appLock = new AppLock(context, settings.isAppLockEnabled);
    return { context, appLock, hasDraft: drafts.length > 0 };
  } catch (error) {
    await context.database.close();
    throw error;
  }
}

/** Only the database is essential: no other failure keeps users from their records. */
export async function startApp(services: Services): Promise<Startup> {
  const [dataResult, preferencesResult, ...otherResults] = await Promise.allSettled([
    openData(services),
    loadPreferences(),
    loadFonts(),
    // A backup, restore or import that was killed leaves unencrypted files here.
    services.files.remove(TEMPORARY_DIRECTORY),
  ]);
  for (const result of [dataResult, preferencesResult, ...otherResults]) {
    if (result.status === 'rejected') logError('startup step', result.reason);
  }
  const preferences =
    preferencesResult.status === 'fulfilled' ? preferencesResult.value : DEFAULT_PREFERENCES;
  if (dataResult.status === 'rejected') {
    return { status: 'failed', error: dataResult.reason, preferences };
  }
  const { context, appLock, hasDraft } = dataResult.value;
  // The Timeline is the tab that offers a draft back.
  const lastTab = hasDraft ? 'Timeline' : preferences.lastTab;
  const store = createAppStore(context, { ...preferences, lastTab });
  return { status: 'ready', context, store, appLock };
}
