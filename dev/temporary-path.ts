import { TEMPORARY_DIRECTORY } from '@/services/files';

/** Returns an unused path for picker or recorder output, with the extension of `fileName`. */
export function createTemporaryPath(fileName: string): string {
  const extension = /\.\w+$/.exec(fileName)?.[0] ?? '';
  return `${TEMPORARY_DIRECTORY}/${Math.random().toString(36).slice(2)}${extension}`;
}
