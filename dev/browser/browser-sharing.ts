import type { SharingService } from '@/services/sharing';

import type { BrowserFileStore } from './browser-file-store';
import { createElement } from './create-element';

/** A download stands in for both the share sheet and the directory picker. */
export function createBrowserSharing(files: BrowserFileStore): SharingService {
  async function downloadFile(path: string, mimeType: string): Promise<void> {
    const href = URL.createObjectURL(new Blob([files.getBlob(path)], { type: mimeType }));
    createElement('a', { href, download: path.split('/').pop() }).click();
  }

  return {
    pickFile: async () => (await files.pickFiles('', 1))[0] ?? null,
    shareFile: downloadFile,
    async saveToDirectory(path, mimeType) {
      await downloadFile(path, mimeType);
      return true;
    },
  };
}
