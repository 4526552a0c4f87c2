import { createTestImage } from '../create-test-image';
import { createTestServices, restartTestServices } from '../create-test-services';

it('keeps only committed rows across a restart', async () => {
  const services = createTestServices();
  const connection = await services.openSqlConnection();
  await connection.execute('CREATE TABLE t (n); INSERT INTO t VALUES (1)');
  await connection.execute('BEGIN; INSERT INTO t VALUES (2)');

  const reopened = await (await restartTestServices(services)).openSqlConnection();

  expect(await reopened.query('SELECT n FROM t', [])).toEqual([{ n: 1 }]);
});

it('refuses to overwrite a file', async () => {
  const { files } = createTestServices();
  await files.writeBytes('a/first', Uint8Array.of(1));
  await files.writeBytes('a/second', Uint8Array.of(2));

  await expect(files.move('a/first', 'a/second')).rejects.toThrow('a/second already exists');
});

it('writes a picked photo at the requested size', async () => {
  const { photos } = createTestServices();
  photos.queuedFiles.push({ name: 'photo.jpg', bytes: await createTestImage(40, 20) });
  const [photo] = await photos.pickFromLibrary(1);

  await (
    await photos.decodeImage(photo!.path)
  ).writeJpeg('small.jpg', { width: 8, height: 4 }, 0.8);

  expect(await photos.decodeImage('small.jpg')).toMatchObject({ width: 8, height: 4 });
});
