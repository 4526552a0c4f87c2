import type { AuthenticationResult } from '@/services/authentication';
import type { LifecycleState } from '@/services/lifecycle';
import type { NotifierPermissions } from '@/services/notifier';

import type { NetworkState } from '../fake-network';
import type { FakeNotification } from '../fake-notifier';
import type { SqlFault } from '../sql-fault-injector';
import type { BrowserServices } from './create-browser-services';

/** The state of the phone around the app. An absent field stays as it is. */
export interface PhoneSettings extends Partial<NotifierPermissions> {
  /** Milliseconds or an ISO string. The clock runs on from there. */
  now?: number | string;
  /** The user's answer to the notification and exact alarm prompts. */
  promptResponse?: 'granted' | 'denied';
  isCameraAllowed?: boolean;
  isMicrophoneAllowed?: boolean;
  authentication?: AuthenticationResult;
  network?: Partial<NetworkState>;
  availableBytes?: number;
  shouldOpenTabs?: boolean;
  lifecycle?: LifecycleState;
  sqlFault?: SqlFault | null;
}

export function applyPhoneSettings(services: BrowserServices, settings: PhoneSettings): void {
  const { audio, authentication, files, notifier, photos, system } = services;
  notifier.permissions = {
    notifications: settings.notifications ?? notifier.permissions.notifications,
    exactAlarms: settings.exactAlarms ?? notifier.permissions.exactAlarms,
  };
  notifier.promptResponse = settings.promptResponse ?? notifier.promptResponse;
  photos.isCameraAllowed = settings.isCameraAllowed ?? photos.isCameraAllowed;
  audio.isMicrophoneAllowed = settings.isMicrophoneAllowed ?? audio.isMicrophoneAllowed;
  authentication.result = settings.authentication ?? authentication.result;
  files.availableBytes = settings.availableBytes ?? files.availableBytes;
  system.shouldOpenTabs = settings.shouldOpenTabs ?? system.shouldOpenTabs;
  if (settings.sqlFault !== undefined) services.sqlFaults.setFault(settings.sqlFault);

  // These notify the app, so they come after the state that it then reads.
  if (settings.now !== undefined) services.clock.setTime(new Date(settings.now).getTime());
  if (settings.network) services.network.setState(settings.network);
  if (settings.lifecycle) services.lifecycle.setState(settings.lifecycle);
}

/** What outlives the app's process. */
interface StoredPhone {
  settings: PhoneSettings;
  clockOffsetMs: number;
  pending: FakeNotification[];
  delivered: FakeNotification[];
}

/** `lifecycle` and `sqlFault` concern one run of the app, so they are left out. */
export function storePhone(key: string, services: BrowserServices, settings: PhoneSettings): void {
  const { clock, notifier } = services;
  const { now, lifecycle, sqlFault, ...durableSettings } = settings;
  const phone: StoredPhone = {
    settings: { ...durableSettings, ...notifier.permissions },
    clockOffsetMs: clock.now() - Date.now(),
    pending: [...notifier.pending.values()],
    delivered: [...notifier.delivered.values()],
  };
  localStorage.setItem(key, JSON.stringify(phone));
}

/** Returns the settings that it applied; none on the first visit. */
export function restorePhone(key: string, services: BrowserServices): PhoneSettings {
  const json = localStorage.getItem(key);
  if (json === null) return {};
  const { settings, clockOffsetMs, pending, delivered } = JSON.parse(json) as StoredPhone;
  applyPhoneSettings(services, { ...settings, now: Date.now() + clockOffsetMs });
  for (const notification of pending) services.notifier.addPending(notification);
  for (const notification of delivered) {
    services.notifier.delivered.set(notification.id, notification);
  }
  return settings;
}
