// Visits every screen with React Native's own components, which the browser preview replaces.
// Each step checks that no text is outside `Text`.
import { fireEvent } from '@testing-library/react-native';

import { createPhoto } from '@/lib/attachments/__tests__/capture-helpers';
import { PASSWORD } from '@/lib/backup/__tests__/reference-format';
import { createBackupBytes } from '@/lib/backup/__tests__/test-helpers';
import { createFile } from '@/lib/import/__tests__/test-files';
import { TYPE_NAMES } from '@/lib/records/display-names';
import { RECORD_TYPES } from '@/lib/records/types';

import type { TestContext } from '../../../dev/node/create-test-context';
import { seedPartialRecords } from '../../../dev/sample-data/seed-records';
import {
  createSeededContext,
  findField,
  findText,
  launchApp,
  openRecord,
  pressControl,
  reportSheetDismissal,
} from './app-driver';

const MARKDOWN_BODY = `# Beds\n\n**Three** for #garden with @ana\n\n- [ ] Dig\n1. Sow\n\n> Start small\n\n| Bed | Crop |\n| - | - |\n| 1 | Beans |\n\nhttps://example.org/sowing`;

let context: TestContext;

beforeEach(async () => {
  context = await createSeededContext([
    { id: 'memo', title: 'Allotment', body: MARKDOWN_BODY },
    { id: 'todo', type: 'todo', checklistItems: [{ id: 'row', text: 'Passport', done: false }] },
    { id: 'schedule', type: 'schedule', endAt: '2027-03-19T10:00:00.000Z', reminderOffsetMin: 0 },
    { id: 'emotion', type: 'emotion', mood: 4 },
    { id: 'capsule', type: 'capsule', body: 'Dear me' },
  ]);
});

async function openSetting(name: string): Promise<void> {
  await launchApp(context);
  await pressControl('tab', 'Settings');
  await pressControl('button', new RegExp(`^${name}`));
}

async function openEditor(typeName: string): Promise<void> {
  await launchApp(await createSeededContext([]));
  await pressControl('button', 'New record');
  await pressControl('button', typeName);
  await reportSheetDismissal('New record');
}

async function typeText(label: string, text: string): Promise<void> {
  fireEvent.changeText(await findField(label), text);
}

describe.each([
  { state: 'with records', createContext: async () => context, timelineText: 'Allotment' },
  {
    state: 'without records',
    createContext: () => createSeededContext([]),
    timelineText: /^No rec/,
  },
])('$state', ({ createContext, timelineText }) => {
  it.each([
    ['Timeline', timelineText],
    ['Calendar', /^Mar.* 2027$/],
    ['Stats', 'Current streak'],
    ['Settings', 'Text size'],
  ])('renders the %s tab', async (tabName, expectedText) => {
    await launchApp(await createContext());
    await pressControl('tab', tabName);
    expect(await findText(expectedText)).toBeOnTheScreen();
  });
});

it.each([
  ['memo', 'Beans'],
  ['todo', '0 of 1 done'],
  ['schedule', 'Ends'],
  ['emotion', 'Good'],
  ['capsule', 'Days'],
])('renders Record Detail for a %s', async (recordId, expectedText) => {
  await launchApp(context);
  await openRecord(context, recordId);
  expect(await findText(expectedText)).toBeOnTheScreen();
});

it.each(RECORD_TYPES)('renders the Editor for a new %s', async (type) => {
  await openEditor(TYPE_NAMES[type]);
  expect(await findField('Body')).toBeOnTheScreen();
});

it('renders the time picker', async () => {
  await openEditor('Schedule');
  await pressControl('button', /^Starts/);
  await pressControl('tab', /^Time,/);
  expect(await findText('Minute')).toBeOnTheScreen();
});

it('renders the photo viewer', async () => {
  const attachments = [await createPhoto(context), await createPhoto(context)];
  await seedPartialRecords(context, [{ id: 'photos', attachments }]);
  await launchApp(context);
  await openRecord(context, 'photos');
  await pressControl('button', 'Photo 2 of 2');
  expect(await findText('2 of 2')).toBeOnTheScreen();
});

it('renders Tags & People', async () => {
  await launchApp(context);
  await pressControl('button', 'Tags & People');
  expect(await findText('People · 1')).toBeOnTheScreen();
});

it('renders PC Link', async () => {
  await openSetting('PC Link');
  expect(await findText('Write with a real keyboard')).toBeOnTheScreen();
});

it('renders each step of a backup', async () => {
  await openSetting('Backup');
  await typeText('Password', PASSWORD);
  await typeText('Confirm password', PASSWORD);
  await pressControl('button', 'Create backup');
  expect(await findText('Now save the file')).toBeOnTheScreen();
});

it('renders each step of a restore', async () => {
  context.services.sharing.queuedFiles.push(createFile('a.nhb', await createBackupBytes(context)));
  await openSetting('Restore');
  await pressControl('button', 'Choose file');
  await typeText('Password', PASSWORD);
  await pressControl('button', 'Continue');
  await pressControl('button', 'Merge');
  expect(await findText('Restore complete')).toBeOnTheScreen();
});

it('renders each step of an import', async () => {
  context.services.sharing.queuedFiles.push(createFile('note.md', 'A note without a date'));
  await openSetting('Import');
  await pressControl('button', 'Choose file');
  await findText('Before you import');
  await pressControl('button', 'Import');
  expect(await findText('Import complete')).toBeOnTheScreen();
});

it('renders each step of an export', async () => {
  await openSetting('Export');
  await findText('Take your records anywhere');
  await pressControl('button', 'Export');
  expect(await findText('Your export is ready')).toBeOnTheScreen();
});
