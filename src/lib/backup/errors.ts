import { ZipError } from '@/lib/zip/zip-format';

export class BackupFileError extends Error {
  constructor(
    /**
     * `undecryptable` is a wrong password or a damaged file, which AES-GCM cannot tell apart.
     * `invalidContent` is a file that decrypts but does not follow the format.
     */
    readonly code: 'notBackup' | 'newerVersion' | 'undecryptable' | 'invalidContent',
    message: string,
  ) {
    super(message);
  }
}

/** The tag has matched by now, so a fault in the zip or the JSON was there when it was written. */
export function toContentError(error: unknown): unknown {
  const isContentFault = error instanceof ZipError || error instanceof SyntaxError;
  return isContentFault ? new BackupFileError('invalidContent', error.message) : error;
}
