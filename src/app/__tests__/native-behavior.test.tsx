// Faults that only a phone shows.
import { act, screen, waitFor } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

import { updateSetting } from '@/lib/settings/settings';

import {
  createSeededContext,
  findField,
  findText,
  launchApp,
  openRecord,
  pressControl,
  WAIT_OPTIONS,
} from './app-driver';

it('closes a sheet when a notification opens another record', async () => {
  const context = await createSeededContext([
    { id: 'first', title: 'First' },
    { id: 'second', title: 'Second' },
  ]);
  await launchApp(context);
  await openRecord(context, 'first');
  await pressControl('button', 'Delete');
  const findSheet = () =>
    screen.queryByText('Delete this record?', { includeHiddenElements: true });
  expect(findSheet()).not.toBeNull();

  await openRecord(context, 'second');
  await waitFor(() => expect(findSheet()).toBeNull(), WAIT_OPTIONS);
});

it('opens no share sheet above the lock screen', async () => {
  const context = await createSeededContext([{ title: 'Private' }]);
  const { authentication, clock, lifecycle, sharing } = context.services;
  const shareFile = jest.spyOn(sharing, 'shareFile');
  await updateSetting(context, 'isAppLockEnabled', true);
  await launchApp(context);
  await pressControl('tab', 'Settings');
  await pressControl('button', 'Export');
  await findText('Take your records anywhere');
  await pressControl('button', 'Export');

  authentication.result = 'cancelled';
  act(() => {
    lifecycle.setState('background');
    clock.advance(60_000);
    lifecycle.setState('active');
  });
  await screen.findByText('Your export is ready', { includeHiddenElements: true }, WAIT_OPTIONS);
  expect(shareFile).not.toHaveBeenCalled();
});

it('focuses the body natively when the Editor opens', async () => {
  const context = await createSeededContext([{ id: 'memo', body: 'Text' }]);
  await launchApp(context);
  await openRecord(context, 'memo');
  await pressControl('button', 'Edit');
  expect(await findField('Body')).toHaveProp('autoFocus', true);
});

it('puts no transform on the Svg of a capsule, which would apply it twice', async () => {
  const context = await createSeededContext([{ id: 'capsule', type: 'capsule', body: 'Dear me' }]);
  await launchApp(context);
  await openRecord(context, 'capsule');
  await findText('Days');
  expect(StyleSheet.flatten(screen.UNSAFE_getByType(Svg).props.style)?.transform).toBeUndefined();
});
