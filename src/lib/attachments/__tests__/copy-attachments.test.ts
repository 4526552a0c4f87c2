import { createTestContext } from '../../../../dev/node/create-test-context';
import { listFilePaths } from '../attachment-files';
import { copyAttachments } from '../copy-attachments';
import { createPhoto, listStoredFiles } from './capture-helpers';

it('gives a copy its own id and files with the same bytes', async () => {
  const context = await createTestContext();
  const { files } = context.services;
  const photo = await createPhoto(context);
  const [copy] = await copyAttachments(context, [photo]);
  expect(copy!.id).not.toBe(photo.id);
  expect(await listStoredFiles(context)).toEqual(listFilePaths([photo, copy!]).sort());
  expect(await files.readBytes(copy!.filePath)).toEqual(await files.readBytes(photo.filePath));
});

it('keeps an attachment whose file is missing', async () => {
  const context = await createTestContext();
  const photo = await createPhoto(context);
  await context.services.files.remove(photo.filePath);
  const [copy] = await copyAttachments(context, [photo]);
  expect(await context.services.files.getSize(copy!.filePath)).toBeNull();
});

it('removes the earlier copies when one fails', async () => {
  const context = await createTestContext();
  const { files } = context.services;
  const photo = await createPhoto(context);
  const copyFile = files.copy.bind(files);
  jest
    .spyOn(files, 'copy')
    .mockImplementationOnce(copyFile)
    .mockRejectedValue(new Error('disk full'));
  await expect(copyAttachments(context, [photo])).rejects.toThrow('disk full');
  expect(await listStoredFiles(context)).toEqual(listFilePaths([photo]).sort());
});
