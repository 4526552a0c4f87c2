import { deleteRecord } from '@/lib/records/delete-record';

import type { TestContext } from '../../../../dev/node/create-test-context';
import {
  createBackupBytes,
  createPhone,
  listOrphanFiles,
  readData,
  restoreBytes,
} from './test-helpers';

describe('when PC Link deletes a record between the snapshot and the copy of its file', () => {
  let phone: TestContext;

  beforeEach(async () => {
    phone = await createPhone([{ id: 'memo', files: [{ content: 'sound' }] }]);
  });

  function createBackupDuringDeletion(): Promise<Uint8Array> {
    const { files } = phone.services;
    const getSize = files.getSize.bind(files);
    jest.spyOn(files, 'getSize').mockImplementationOnce(async (path) => {
      await deleteRecord(phone, 'memo');
      return getSize(path);
    });
    return createBackupBytes(phone);
  }

  it('backs up the record with its file', async () => {
    const expectedData = await readData(phone);
    const newPhone = await createPhone();

    await restoreBytes(newPhone, await createBackupDuringDeletion());

    expect(await readData(newPhone)).toEqual(expectedData);
  });

  it('removes the file after the backup', async () => {
    await createBackupDuringDeletion();

    expect(await listOrphanFiles(phone)).toEqual([]);
  });
});
