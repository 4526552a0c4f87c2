import { openAppContext, type AppContext } from '@/lib/app-context';
import { logError } from '@/lib/log-error';
import { TEMPORARY_DIRECTORY } from '@/services/files';
import type { Services } from '@/services/services';
import { DEFAULT_PREFERENCES, loadPreferences, type Preferences } from '@/store/preferences-slice';
import { createAppStore, type AppStore } from '@/store/store';

import { loadFonts } from './fonts';

export type Startup =
  | { status: 'ready'; context: AppContext; store: AppStore }
  | { status: 'failed'; error: unknown; preferences: Preferences };

/** Only the database is essential: no other failure keeps users from their records. */
export async function startApp(services: Services): Promise<Startup> {
  const [contextResult, preferencesResult, ...otherResults] = await Promise.allSettled([
    openAppContext(services),
    loadPreferences(),
    loadFonts(),
    // A backup, restore or import that was killed leaves unencrypted files here.
    services.files.remove(TEMPORARY_DIRECTORY),
  ]);
  for (const result of [contextResult, preferencesResult, ...otherResults]) {
    if (result.status === 'rejected') logError('startup step', result.reason);
  }
  const preferences =
    preferencesResult.status === 'fulfilled' ? preferencesResult.value : DEFAULT_PREFERENCES;
  if (contextResult.status === 'rejected') {
    return { status: 'failed', error: contextResult.reason, preferences };
  }
  const context = contextResult.value;
  return { status: 'ready', context, store: createAppStore(context, preferences) };
}
