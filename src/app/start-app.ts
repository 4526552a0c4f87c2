import { openAppContext, type AppContext } from '@/lib/app-context';
import { AppLock } from '@/lib/app-lock/app-lock';
import { removeOrphanFiles } from '@/lib/attachments/attachment-files';
import { describeNotice } from '@/lib/attachments/describe-notice';
import { recoverPendingPhotos } from '@/lib/attachments/pending-photos';
import { formatCount } from '@/lib/format-quantity';
import { logError } from '@/lib/log-error';
import { listDrafts } from '@/lib/records/drafts';
import { getSettings } from '@/lib/settings/settings';
import { TEMPORARY_DIRECTORY } from '@/services/files';
import type { Services } from '@/services/services';
import { DEFAULT_PREFERENCES, loadPreferences, type Preferences } from '@/store/preferences-slice';
import { createAppStore, type AppStore } from '@/store/store';
import { showToast } from '@/store/toast-slice';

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

/** Deals with the files that the previous process left behind. */
async function recoverFiles(context: AppContext, store: AppStore): Promise<void> {
  await removeOrphanFiles(context).catch((error: unknown) =>
    logError('orphan file removal', error),
  );
  const { photoCount, notices } = await recoverPendingPhotos(context);
  const messages = notices.map(describeNotice);
  if (photoCount > 0) {
    messages.unshift(`${formatCount(photoCount, 'photo')} kept in a draft on your timeline.`);
  }
  if (messages.length > 0) store.dispatch(showToast(messages.join(' ')));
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
  recoverFiles(context, store).catch((error: unknown) => logError('photo recovery', error));
  return { status: 'ready', context, store, appLock };
}
