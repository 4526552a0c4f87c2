import { copyRange, type ByteSink } from '@/lib/byte-streams';
import type { CryptoService } from '@/services/crypto';
import type { FileReader } from '@/services/files';

import { BackupFileError } from './errors';
import {
  decodeHeader,
  encodeHeader,
  encodePassword,
  IV_LENGTH,
  KDF_ITERATIONS,
  MAX_HEADER_LENGTH,
  SALT_LENGTH,
  TAG_LENGTH,
  type BackupHeader,
} from './header';
import { assertBackupLimit } from './limits';

/** Writes the header, the ciphertext of what `produce` writes, and the tag. */
export async function writeEncrypted<Result>(
  crypto: CryptoService,
  password: string,
  sink: ByteSink,
  produce: (plaintextSink: ByteSink) => Promise<Result>,
): Promise<Result> {
  const salt = crypto.getRandomBytes(SALT_LENGTH);
  const iv = crypto.getRandomBytes(IV_LENGTH);
  const key = await crypto.deriveKey(encodePassword(password), salt, KDF_ITERATIONS);
  const cipher = crypto.createEncryptor(key, iv);

  await sink(encodeHeader({ salt, iv, kdfIterations: KDF_ITERATIONS }));
  let archiveSize = 0;
  const result = await produce(async (bytes) => {
    archiveSize += bytes.length;
    assertBackupLimit('archiveSize', archiveSize);
    await sink(cipher.update(bytes));
  });
  await sink(await cipher.finish());
  return result;
}

export interface EncryptedLayout {
  header: BackupHeader;
  ciphertextOffset: number;
  tagOffset: number;
}

/** Checks what needs no password. Rejects with `BackupFileError` or `BackupLimitError`. */
export async function readEncryptedLayout(reader: FileReader): Promise<EncryptedLayout> {
  const { header, length } = decodeHeader(await reader.read(0, MAX_HEADER_LENGTH));
  const tagOffset = reader.size - TAG_LENGTH;
  if (tagOffset < length) {
    throw new BackupFileError('undecryptable', `file of ${reader.size} bytes ends before its tag`);
  }
  assertBackupLimit('archiveSize', tagOffset - length);
  return { header, ciphertextOffset: length, tagOffset };
}

/** Passes the plaintext to `sink`. It must not be used unless this resolves: the tag is last. */
export async function readEncrypted(
  crypto: CryptoService,
  password: string,
  reader: FileReader,
  sink: ByteSink,
): Promise<void> {
  const { header, ciphertextOffset, tagOffset } = await readEncryptedLayout(reader);
  const key = await crypto.deriveKey(encodePassword(password), header.salt, header.kdfIterations);
  const cipher = crypto.createDecryptor(key, header.iv, await reader.read(tagOffset, TAG_LENGTH));

  await copyRange(reader, ciphertextOffset, tagOffset, (bytes) => sink(cipher.update(bytes)));
  const lastBytes = await cipher.finish().catch((error: unknown) => {
    throw new BackupFileError('undecryptable', `tag does not match: ${String(error)}`);
  });
  if (lastBytes.length > 0) await sink(lastBytes);
}
