import { openAppContext } from '@/lib/app-context';
import { removeOrphanFiles } from '@/lib/attachments/attachment-files';

import { restartTestContext, type TestContext } from '../../../../dev/node/create-test-context';
import { createTestImage } from '../../../../dev/node/create-test-image';
import { createTestServices } from '../../../../dev/node/create-test-services';
import type { RestoreMode } from '../restore-backup';
import { decryptArchive, encryptArchive, NEW_TIME } from './reference-format';
import {
  addRecords,
  createBackupBytes,
  createPhone,
  listOrphanFiles,
  readData,
  restoreBytes,
} from './test-helpers';

/** Numbers the I/O calls of a restore, and fails those for which `shouldFail` is true. */
class StepInjector {
  readonly stepNames: string[] = [];
  shouldFail: ((stepIndex: number) => boolean) | null = null;

  /** Also wraps the methods of the same names on what a method returns, such as a file handle. */
  wrapMethods(target: object, methodNames: string[]): void {
    const methods = target as Record<string, (...parameters: unknown[]) => Promise<unknown>>;
    for (const name of methodNames.filter((key) => typeof methods[key] === 'function')) {
      const method = methods[name]!.bind(target);
      methods[name] = async (...parameters) => {
        if (this.shouldFail?.(this.stepNames.push(name) - 1)) {
          if (name === 'close') await method();
          throw new Error(`injected failure of ${name}`);
        }
        const result = await method(...parameters);
        if (result instanceof Object) this.wrapMethods(result, methodNames);
        return result;
      };
    }
  }
}

const FILE_METHODS = ['openReader', 'openWriter', 'read', 'write', 'close', 'remove'];
let backupBytes: Uint8Array;

async function createInjectedPhone(injector: StepInjector): Promise<TestContext> {
  const services = createTestServices();
  injector.wrapMethods(services, ['openSqlConnection', 'execute', 'query']);
  injector.wrapMethods(services.files, [...FILE_METHODS, 'getSize', 'getAvailableBytes']);
  injector.wrapMethods(services.photos, ['decodeImage', 'writeJpeg']);
  const phone = { ...(await openAppContext(services)), services };
  await addRecords(phone, [
    { id: 'both', body: 'old #before', files: [{ id: 'old-voice', content: 'old' }] },
    { id: 'phone-only', body: 'stays', files: [{ id: 'phone-voice', content: 'phone' }] },
  ]);
  return phone;
}

async function readState(phone: TestContext) {
  return {
    records: await readData(phone),
    labels: await phone.database.query('SELECT * FROM label_counts'),
    index: await phone.database.query('SELECT rowid, content FROM record_search_index'),
  };
}

/** Restores with failures, then returns the outcome and the state at the next launch. */
async function restoreWithFailures(mode: RestoreMode, shouldFail: (stepIndex: number) => boolean) {
  const injector = new StepInjector();
  const phone = await createInjectedPhone(injector);
  injector.shouldFail = shouldFail;
  const [outcome] = await Promise.allSettled([restoreBytes(phone, backupBytes, mode)]);
  injector.shouldFail = null;

  const nextLaunch = await restartTestContext(phone);
  await removeOrphanFiles(nextLaunch);
  return {
    stepNames: injector.stepNames,
    isRestored: outcome.status === 'fulfilled',
    state: await readState(nextLaunch),
    orphanFiles: await listOrphanFiles(nextLaunch),
  };
}

beforeAll(async () => {
  const photo = { kind: 'photo', content: await createTestImage(40, 30) } as const;
  const checklistItems = [{ id: 'row', text: 'Row', done: true }];
  const source = await createPhone([
    { id: 'both', body: 'new #after', updatedAt: NEW_TIME, files: [{ content: 'new' }] },
    { id: 'backup-only', type: 'todo', checklistItems, files: [photo] },
  ]);
  backupBytes = encryptArchive(decryptArchive(await createBackupBytes(source)).zip);
  // A failed cleanup is logged.
  jest.spyOn(console, 'error').mockImplementation();
});

describe.each(['merge', 'replaceAll'] as const)('%s', (mode) => {
  it.each([
    { fault: 'a failure', isAffected: (index: number, first: number) => index === first },
    // A killed process makes no further call, not even a rollback or a cleanup.
    { fault: 'a kill', isAffected: (index: number, first: number) => index >= first },
  ])(
    'leaves the old data or the new, as reported, after $fault at each step',
    async ({ isAffected }) => {
      const oldState = await readState(await createInjectedPhone(new StepInjector()));
      const { state: newState, stepNames } = await restoreWithFailures(mode, () => false);
      expect(newState).not.toEqual(oldState);
      expect(stepNames).toEqual(
        expect.arrayContaining([...FILE_METHODS, 'writeJpeg', 'execute', 'query']),
      );

      for (const [stepIndex, stepName] of stepNames.entries()) {
        const { isRestored, state, orphanFiles } = await restoreWithFailures(mode, (index) =>
          isAffected(index, stepIndex),
        );

        const step = `${stepIndex}: ${stepName}`;
        expect({ step, state, orphanFiles }).toEqual({
          step,
          state: isRestored ? newState : oldState,
          orphanFiles: [],
        });
      }
    },
    180_000,
  );
});
