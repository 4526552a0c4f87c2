// The first line of a backup file, and the password's encoding. See docs/backup-format.md.
import { Buffer } from 'buffer';
import { z } from 'zod';

import { tryParseJson } from '@/lib/parse-json';
import { countCharacters } from '@/lib/records/limits';

import { BackupFileError } from './errors';
import { MAX_KDF_ITERATIONS, MIN_PASSWORD_LENGTH } from './limits';

export const SALT_LENGTH = 16;
export const IV_LENGTH = 12;
export const TAG_LENGTH = 16;
export const KDF_ITERATIONS = 200_000;
export const MAX_HEADER_LENGTH = 4096;

const FORMAT_NAME = 'nhb';
const FORMAT_VERSION = 1;
const NEWLINE = 0x0a;
// A flipped bit spoils at most one of these, so a damaged backup is still recognized as one.
const HEADER_FRAGMENT = /"format":\s*"nhb"|"kdfIterations":/;
const HEADER_START = `{"format":"${FORMAT_NAME}"`;
const FORMAT_NAME_WITH_ONE_ERROR = /^(?:.hb|n.b|nh.)$/;
// One flipped bit turns the digit 1 into these, so no version of the format ever has them.
const RESERVED_VERSIONS = [3, 5, 9];

export interface BackupHeader {
  salt: Uint8Array;
  iv: Uint8Array;
  kdfIterations: number;
}

function createBytesSchema(byteCount: number) {
  return (
    z
      .base64()
      // Decoding ignores the unused bits of the last character, so it would miss a flip there.
      .refine((text) => Buffer.from(text, 'base64').toString('base64') === text)
      .transform((text) => new Uint8Array(Buffer.from(text, 'base64')))
      .refine((bytes) => bytes.length === byteCount, { error: `must be ${byteCount} bytes` })
  );
}

const identitySchema = z.object({ format: z.string(), version: z.number().optional() });
const headerSchema = z.object({
  format: z.literal(FORMAT_NAME),
  version: z.literal(FORMAT_VERSION),
  salt: createBytesSchema(SALT_LENGTH),
  iv: createBytesSchema(IV_LENGTH),
  kdfIterations: z.int().min(1).max(MAX_KDF_ITERATIONS),
});

export function encodeHeader({ salt, iv, kdfIterations }: BackupHeader): Uint8Array {
  const json = JSON.stringify({
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    salt: Buffer.from(salt).toString('base64'),
    iv: Buffer.from(iv).toString('base64'),
    kdfIterations,
  });
  return new TextEncoder().encode(`${json}\n`);
}

/** Also true for a header that is truncated or has a flipped bit. */
function resemblesHeader(line: string, format: string | undefined): boolean {
  if (format !== undefined) return FORMAT_NAME_WITH_ONE_ERROR.test(format);
  return HEADER_FRAGMENT.test(line) || (line !== '' && HEADER_START.startsWith(line));
}

/** Parses the first bytes of a file. `length` includes the newline. Throws `BackupFileError`. */
export function decodeHeader(firstBytes: Uint8Array): { header: BackupHeader; length: number } {
  const length = firstBytes.indexOf(NEWLINE) + 1;
  const line = new TextDecoder().decode(length > 0 ? firstBytes.subarray(0, length) : firstBytes);
  const json = tryParseJson(line);

  const { format, version = 0 } = identitySchema.safeParse(json).data ?? {};
  if (!resemblesHeader(line, format)) {
    throw new BackupFileError('notBackup', `file has no ${FORMAT_NAME} header`);
  }
  if (format === FORMAT_NAME && version > FORMAT_VERSION && !RESERVED_VERSIONS.includes(version)) {
    const message = `version ${version} exceeds supported version ${FORMAT_VERSION}`;
    throw new BackupFileError('newerVersion', message);
  }
  const { data: header, error } = headerSchema.safeParse(json);
  if (error) throw new BackupFileError('undecryptable', `invalid header: ${error.message}`);
  if (length === 0) throw new BackupFileError('undecryptable', 'header has no newline');
  return { header, length };
}

/** Keyboards differ in whether they compose accents, so both forms give the same key. */
export function encodePassword(password: string): Uint8Array {
  return new TextEncoder().encode(password.normalize('NFC'));
}

export function isPasswordLongEnough(password: string): boolean {
  return countCharacters(password.normalize('NFC')) >= MIN_PASSWORD_LENGTH;
}
