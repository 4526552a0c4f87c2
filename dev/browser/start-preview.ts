import { openAppContext } from '@/lib/app-context';
import type { Services } from '@/services/services';
import type { SqlConnection } from '@/services/sql';

import { createDemoRecords, type DemoContext } from '../sample-data/create-demo-records';
import { generateRecords } from '../sample-data/generate-records';
import { completeRecord, seedRecords, type SeedRecord } from '../sample-data/seed-records';
import { BlobStore } from './blob-store';
import { openBrowserSqlConnection } from './browser-sql';
import { createBrowserServices, type BrowserServices } from './create-browser-services';
import { applyPhoneSettings, restorePhone, storePhone, type PhoneSettings } from './phone-settings';
import { showHomeScreen, showNotificationBanners } from './phone-shell';

/** `window.preview`: how tests and the browser's console control the phone. */
interface Preview {
  services: BrowserServices;
  configure(settings: PhoneSettings): void;
  /** Writes to the database directly, without a change event. */
  addRecords(records: Partial<SeedRecord>[]): Promise<void>;
  /** Starts the app, which a page opened with `?closed` does not do by itself. */
  launch(): Promise<void>;
}

declare global {
  interface Window {
    preview: Preview;
  }
}

const STORAGE_NAME = 'daystrand-preview';

/** Each tab has its own copy of the database, so the newest tab replaces the one before it. */
async function openDefaultStore(): Promise<BlobStore> {
  await new Promise((onAcquired) => {
    navigator.locks
      .request(STORAGE_NAME, { steal: true }, () => new Promise(() => onAcquired(undefined)))
      .catch(() => location.replace('/other-tab.html'));
  });
  return BlobStore.openPersistent(STORAGE_NAME);
}

async function writeSeedRecords(
  services: BrowserServices,
  connection: SqlConnection,
  createRecords: (context: DemoContext) => Iterable<SeedRecord> | Promise<SeedRecord[]>,
): Promise<void> {
  const openSqlConnection = async () => connection;
  const context = { ...(await openAppContext({ ...services, openSqlConnection })), services };
  await seedRecords(context, await createRecords(context));
}

export async function startPreview(renderApp: (services: Services) => void): Promise<void> {
  const url = new URL(location.href);
  const isDemo = url.searchParams.get('sample') === 'demo';
  const recordCount = Number(url.searchParams.get('recordCount'));
  const isSample = isDemo || recordCount > 0;
  const store = isSample ? new BlobStore() : await openDefaultStore();
  const connection = await openBrowserSqlConnection(store);
  const services = createBrowserServices(store, connection);

  const phoneKey = isSample ? `${STORAGE_NAME}-sample` : STORAGE_NAME;
  applyPhoneSettings(services, { notifications: isSample ? 'granted' : 'undetermined' });
  let settings = restorePhone(phoneKey, services);
  services.notifier.changes.addListener(() => storePhone(phoneKey, services, settings));

  function configure(changes: PhoneSettings): void {
    settings = { ...settings, ...changes, network: { ...settings.network, ...changes.network } };
    applyPhoneSettings(services, changes);
    storePhone(phoneKey, services, settings);
  }

  function addRecords(records: Partial<SeedRecord>[]): Promise<void> {
    return writeSeedRecords(services, connection, (context) =>
      records.map((fields) => completeRecord(context, fields)),
    );
  }

  let isLaunched = false;
  async function launch(): Promise<void> {
    if (isLaunched) return;
    isLaunched = true;
    hideHomeScreen();
    url.searchParams.delete('closed');
    history.replaceState(null, '', url);
    if (isDemo) await writeSeedRecords(services, connection, createDemoRecords);
    if (recordCount > 0) {
      const records = generateRecords(recordCount, services.clock.now());
      await writeSeedRecords(services, connection, () => records);
    }
    renderApp(services);
  }

  const hideHomeScreen = showHomeScreen(launch);
  showNotificationBanners(services.notifier, (recordId) => {
    services.notifier.tap(recordId);
    void launch();
  });
  window.preview = { services, configure, addRecords, launch };
  if (!url.searchParams.has('closed')) await launch();
}
