import { useState, type ReactElement } from 'react';

import { Button } from '@/components/composites/button';
import { useReportFailure } from '@/hooks/use-report-failure';
import type { PickedFile } from '@/services/files';
import { useAppContext } from '@/store/app-context-provider';

interface ChooseFileButtonProps {
  /** The receiver removes the private copy: see `useTemporaryFiles`. */
  onPick(file: PickedFile): void;
}

export function ChooseFileButton({ onPick }: ChooseFileButtonProps): ReactElement {
  const { sharing } = useAppContext().services;
  const reportFailure = useReportFailure();
  // The system copies the file after the picker closes, which takes seconds for a large one.
  const [isPicking, setIsPicking] = useState(false);

  async function pickFile(): Promise<void> {
    setIsPicking(true);
    const file = await sharing.pickFile().catch((error: unknown) => {
      reportFailure('Couldn’t open that file. Check that the phone has space for a copy.', error);
      return null;
    });
    setIsPicking(false);
    if (file) onPick(file);
  }

  return <Button label="Choose file" isBusy={isPicking} onPress={() => void pickFile()} />;
}
