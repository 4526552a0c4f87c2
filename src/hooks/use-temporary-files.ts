import { useEffect, useRef } from 'react';

import { removeTemporaryPath } from '@/lib/transfer/temporary-files';
import { useAppContext } from '@/store/app-context-provider';

export interface TemporaryFiles {
  /** A path that arrives after the screen has closed is removed at once. */
  trackPath(path: string): void;
  removeAll(): void;
}

/** Removes a screen's picked and decrypted files when it closes. */
export function useTemporaryFiles(): TemporaryFiles {
  const { files } = useAppContext().services;
  const pathsRef = useRef<string[] | null>(null);

  useEffect(() => {
    const paths: string[] = [];
    pathsRef.current = paths;
    return () => {
      pathsRef.current = null;
      for (const path of paths) void removeTemporaryPath(files, path);
    };
  }, [files]);

  return {
    trackPath(path) {
      if (pathsRef.current) pathsRef.current.push(path);
      else void removeTemporaryPath(files, path);
    },
    removeAll() {
      for (const path of pathsRef.current?.splice(0) ?? []) void removeTemporaryPath(files, path);
    },
  };
}
