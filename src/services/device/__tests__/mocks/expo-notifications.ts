import { EventEmitter } from 'node:events';

import { Platform } from './react-native';

export const AndroidImportance = { NONE: 2, HIGH: 6 };
export const PermissionStatus = { GRANTED: 'granted' };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

interface Request {
  identifier: string;
  trigger: { type?: string; date: number; channelId: string };
}

type Response = { notification: { request: { identifier: string } } };

function createInitialState() {
  return {
    permission: { status: 'granted', granted: true, canAskAgain: true },
    channels: new Map<string, { importance: number }>(),
    fireTimes: new Map<string, number>(),
    deliveredIds: new Set<string>(),
    lastResponse: null as Response | null,
    responseEvents: new EventEmitter(),
  };
}

export const notificationState = createInitialState();

export const setNotificationHandler = jest.fn();

export async function setNotificationChannelAsync(id: string, channel: { importance: number }) {
  // An existing channel keeps the user's settings.
  if (!notificationState.channels.has(id)) notificationState.channels.set(id, channel);
  return notificationState.channels.get(id);
}

export const getPermissionsAsync = async () => notificationState.permission;

export async function requestPermissionsAsync(): Promise<void> {
  const canPrompt = Platform.OS === 'ios' || notificationState.channels.size > 0;
  if (canPrompt) notificationState.permission = createInitialState().permission;
}

export async function scheduleNotificationAsync({ identifier, trigger }: Request): Promise<string> {
  // iOS truncates the date to seconds. A trigger without a type fires at once.
  const fireTime = Platform.OS === 'ios' ? trigger.date - (trigger.date % 1000) : trigger.date;
  if (trigger.type === 'date') notificationState.fireTimes.set(identifier, fireTime);
  else notificationState.deliveredIds.add(identifier);
  return identifier;
}

export const getAllScheduledNotificationsAsync = async () =>
  [...notificationState.fireTimes.keys()].map((identifier) => ({ identifier }));

export const cancelScheduledNotificationAsync = async (id: string) =>
  notificationState.fireTimes.delete(id);

export const dismissNotificationAsync = async (id: string) =>
  notificationState.deliveredIds.delete(id);

export function addNotificationResponseReceivedListener(listener: (response: Response) => void) {
  notificationState.responseEvents.on('response', listener);
  return { remove: () => notificationState.responseEvents.off('response', listener) };
}

export const getLastNotificationResponse = () => notificationState.lastResponse;

export function clearLastNotificationResponse(): void {
  notificationState.lastResponse = null;
}

export function tapNotification(identifier: string): void {
  notificationState.lastResponse = { notification: { request: { identifier } } };
  notificationState.responseEvents.emit('response', notificationState.lastResponse);
}

beforeEach(() => {
  Object.assign(notificationState, createInitialState());
});

export const getPresentedNotificationsAsync = async () =>
  [...notificationState.deliveredIds].map((identifier) => ({ request: { identifier } }));
