import { createId } from '@/lib/create-id';
import { deleteRecord } from '@/lib/records/delete-record';
import { createDefaultContent } from '@/lib/records/record-content';
import { saveRecord } from '@/lib/records/save-record';

import { createTestContext, type TestContext } from '../../../../dev/node/create-test-context';
import {
  dismissBackupReminder,
  formatBackupAge,
  isBackupReminderDue,
  markBackupSaved,
} from '../backup-reminder';

const DAY_MS = 24 * 60 * 60_000;

async function writeMemo(context: TestContext): Promise<string> {
  const { clock, crypto } = context.services;
  const content = { ...createDefaultContent('memo', clock.now()), body: 'Memo' };
  return (await saveRecord(context, { recordId: createId(crypto), baseUpdatedAt: null, content }))
    .id;
}

const ACTIONS = {
  write: writeMemo,
  backup: (context: TestContext) => markBackupSaved(context, context.services.clock.now()),
  dismiss: dismissBackupReminder,
};

describe('isBackupReminderDue', () => {
  // A number is a count of days that pass.
  it.each<{ history: (keyof typeof ACTIONS | number)[]; isDue: boolean }>([
    { history: [400], isDue: false },
    { history: [400, 'write', 29], isDue: false },
    { history: ['write', 31], isDue: true },
    { history: ['write', 31, 'backup'], isDue: false },
    { history: ['write', 'backup', 400], isDue: false },
    { history: ['write', 'backup', 1, 'write', 28], isDue: false },
    { history: ['write', 'backup', 1, 'write', 30], isDue: true },
    { history: ['write', 31, 'dismiss', 400], isDue: false },
    { history: ['write', 31, 'dismiss', 1, 'write', 28], isDue: false },
    { history: ['write', 31, 'dismiss', 1, 'write', 30], isDue: true },
  ])('is $isDue after $history', async ({ history, isDue }) => {
    const context = await createTestContext();
    for (const event of history) {
      if (typeof event === 'number') context.services.clock.advance(event * DAY_MS);
      else await ACTIONS[event](context);
    }

    expect(await isBackupReminderDue(context)).toBe(isDue);
  });

  it('is false when every record has been deleted', async () => {
    const context = await createTestContext();
    await deleteRecord(context, await writeMemo(context));
    context.services.clock.advance(31 * DAY_MS);

    expect(await isBackupReminderDue(context)).toBe(false);
  });
});

describe('formatBackupAge on 17 March 2027', () => {
  it.each([
    [null, 'Never'],
    ['2027-03-18T09:00', 'Today'],
    ['2027-03-17T00:01', 'Today'],
    ['2027-03-16T23:59', 'Yesterday'],
    ['2027-03-14T12:00', '3 days ago'],
    ['2027-02-01T12:00', '44 days ago'],
    ['2026-03-01T12:00', '12 months ago'],
    ['2024-03-01T12:00', '3 years ago'],
  ])('describes %s as %s', (localTime, expectedText) => {
    const lastBackupAt = localTime === null ? null : Date.parse(localTime);

    expect(formatBackupAge(lastBackupAt, '2027-03-17')).toBe(expectedText);
  });
});
