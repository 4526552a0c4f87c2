import { getSettings } from '@/lib/settings/settings';
import type { AuthenticationResult } from '@/services/authentication';

import { createTestContext, type TestContext } from '../../../../dev/node/create-test-context';
import { AppLock } from '../app-lock';

let context: TestContext;
beforeEach(async () => {
  context = await createTestContext();
});

async function startLock(isEnabled: boolean, authenticationResult: AuthenticationResult) {
  context.services.authentication.result = authenticationResult;
  const appLock = new AppLock(context, isEnabled);
  appLock.start();
  await new Promise(setImmediate);
  return appLock;
}

it.each([
  ['success', 'unlocked'],
  ['cancelled', 'locked'],
  ['failed', 'locked'],
  ['unavailable', 'unlocked'],
] as const)('launches to the authentication result %s as %s', async (result, expectedState) => {
  expect((await startLock(true, result)).getState()).toBe(expectedState);
});

it.each([
  [59_999, 'unlocked'],
  [60_000, 'locked'],
  [-1, 'locked'],
] as const)('returns after %i ms in the background as %s', async (elapsedMs, expectedState) => {
  const { authentication, clock, lifecycle } = context.services;
  const appLock = await startLock(true, 'success');
  authentication.result = 'cancelled';
  lifecycle.setState('background');
  clock.setTime(clock.now() + elapsedMs);
  lifecycle.setState('active');
  expect(appLock.getState()).toBe(expectedState);
});

it('covers the content in the app switcher', async () => {
  const appLock = await startLock(true, 'success');
  context.services.lifecycle.setState('inactive');
  expect(appLock.getState()).toBe('covered');
});

it('does not prompt again when a cancelled prompt returns to the app', async () => {
  await startLock(true, 'cancelled');
  context.services.lifecycle.setState('background');
  context.services.lifecycle.setState('active');
  await new Promise(setImmediate);
  expect(context.services.authentication.promptMessages).toHaveLength(1);
});

it('turns on the system’s app switcher protection', async () => {
  const setProtection = jest.spyOn(context.services.system, 'setAppSwitcherProtection');
  await (await startLock(false, 'success')).setEnabled(true);
  expect(setProtection).toHaveBeenCalledWith(true);
});

it.each([
  ['success', true],
  ['cancelled', false],
  ['unavailable', false],
] as const)('after turning on with the result %s, stores %s', async (result, expectedSetting) => {
  await (await startLock(false, result)).setEnabled(true);
  expect((await getSettings(context)).isAppLockEnabled).toBe(expectedSetting);
});

it.each([
  ['success', 'off'],
  ['failed', 'unlocked'],
  ['unavailable', 'off'],
] as const)('after turning off with the result %s, is %s', async (result, expectedState) => {
  const appLock = await startLock(true, 'success');
  context.services.authentication.result = result;
  await appLock.setEnabled(false);
  expect(appLock.getState()).toBe(expectedState);
});

it('has the system hide the app in the app switcher once it is turned on', async () => {
  const appLock = await startLock(false, 'success');
  await appLock.setEnabled(true);
  expect(context.services.system.isAppSwitcherProtected).toBe(true);
});
