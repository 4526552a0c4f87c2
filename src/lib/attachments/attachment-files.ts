import type { AppContext } from '@/lib/app-context';
import { createId } from '@/lib/create-id';
import { logError } from '@/lib/log-error';
import type { AttachmentContent } from '@/lib/records/types';
import type { CryptoService } from '@/services/crypto';

const ATTACHMENT_DIRECTORY = 'attachments';

/** Every file gets a fresh name, so none is ever overwritten. */
export function createAttachmentPath(crypto: CryptoService, extension: string): string {
  return `${ATTACHMENT_DIRECTORY}/${createId(crypto)}.${extension}`;
}

export function listFilePaths(
  attachments: Pick<AttachmentContent, 'filePath' | 'thumbnailPath'>[],
): string[] {
  return attachments.flatMap(({ filePath, thumbnailPath }) =>
    thumbnailPath === null ? [filePath] : [filePath, thumbnailPath],
  );
}

/**
 * Removes those of `paths` that no record, draft or lease has. It follows a commit, so it never
 * rejects: a failure is logged, and `removeOrphanFiles` tries again at the next launch.
 */
export async function removeUnreferencedFiles(context: AppContext, paths: string[]): Promise<void> {
  if (paths.length === 0) return;
  try {
    const rows = await context.database.query<{ path: string }>(
      `SELECT value AS path FROM json_each(?)
       WHERE NOT EXISTS (SELECT 1 FROM attachments WHERE file_path = value)
         AND NOT EXISTS (SELECT 1 FROM attachments WHERE thumbnail_path = value)
         AND NOT EXISTS (SELECT 1 FROM drafts WHERE instr(content, value))`,
      [JSON.stringify(paths)],
    );
    for (const { path } of rows) {
      const isLeased = [...context.leasedPathSets].some((leasedPaths) => leasedPaths.has(path));
      if (!isLeased) await context.services.files.remove(path);
    }
  } catch (error) {
    logError(`removal of ${paths.length} attachment files`, error);
  }
}

/** Keeps the files that an open Editor, a backup or an export needs after their record lost them. */
export class FileLease {
  private readonly paths = new Set<string>();

  constructor(private readonly context: AppContext) {
    context.leasedPathSets.add(this.paths);
  }

  addPaths(paths: string[]): void {
    for (const path of paths) this.paths.add(path);
  }

  /** Removes the leased files that nothing else refers to. It never rejects. */
  release(): Promise<void> {
    this.context.leasedPathSets.delete(this.paths);
    return removeUnreferencedFiles(this.context, [...this.paths]);
  }
}

/** Removes what a crash left behind. Call it at startup only: new files have no row at first. */
export async function removeOrphanFiles(context: AppContext): Promise<void> {
  await removeUnreferencedFiles(context, await context.services.files.list(ATTACHMENT_DIRECTORY));
}
