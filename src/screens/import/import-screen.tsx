import { useState, type ReactElement } from 'react';

import { TransferHeading } from '@/components/composites/transfer-heading';
import { ChooseFileButton } from '@/components/containers/choose-file-button';
import { TransferScreen } from '@/components/containers/transfer-screen';
import { useTemporaryFiles } from '@/hooks/use-temporary-files';
import { useTransferTask } from '@/hooks/use-transfer-task';
import { previewImport, type ImportPreview } from '@/lib/import/preview-import';
import { runImport, type ImportResult, type MoodMapping } from '@/lib/import/run-import';
import type { DateOrder } from '@/lib/import/types';
import type { PickedFile } from '@/services/files';
import { useAppContext } from '@/store/app-context-provider';

import { MoodStep } from './mood-step';
import { listNotices, type Notice } from './notice-messages';
import { PreviewStep } from './preview-step';
import { describeRefusal, type Refusal } from './refusal-messages';
import { RefusalStep } from './refusal-step';
import { ResultStep } from './result-step';
import { SourceGuide } from './source-guide';

type ImportStep =
  | { name: 'choose' }
  | { name: 'refused'; file: PickedFile; refusal: Refusal }
  | { name: 'moods' | 'preview'; preview: ImportPreview }
  | { name: 'done'; result: ImportResult; skipNotices: Notice[] };

/** Throws `error` again unless the file is its cause, so that the task reports it. */
function toRefusedStep(file: PickedFile, error: unknown): ImportStep {
  const refusal = describeRefusal(error);
  if (refusal === null) throw error;
  return { name: 'refused', file, refusal };
}

export function ImportScreen(): ReactElement {
  const context = useAppContext();
  const temporaryFiles = useTemporaryFiles();
  const task = useTransferTask({
    fallbackMessage: 'Couldn’t import. Nothing was changed. Try again.',
  });
  const [step, setStep] = useState<ImportStep>({ name: 'choose' });
  const [moodMapping, setMoodMapping] = useState<MoodMapping>(new Map());

  function readFile(file: PickedFile, dateOrder?: DateOrder): void {
    void task.run((options) =>
      previewImport(context, file, { ...options, dateOrder }).then(
        (preview) =>
          setStep({ name: preview.customMoods.length > 0 ? 'moods' : 'preview', preview }),
        (error: unknown) => setStep(toRefusedStep(file, error)),
      ),
    );
  }

  function startImport(preview: ImportPreview): void {
    void task.run((options) =>
      runImport(context, preview, { ...options, moodMapping }).then(
        (result) => {
          temporaryFiles.removeAll();
          setStep({ name: 'done', result, skipNotices: listNotices(preview.noticeGroups, true) });
        },
        (error: unknown) => setStep(toRefusedStep(preview.file, error)),
      ),
    );
  }

  function discardFile(): void {
    temporaryFiles.removeAll();
    task.clearFailure();
    setMoodMapping(new Map());
    setStep({ name: 'choose' });
  }

  function replaceFile(file: PickedFile): void {
    discardFile();
    temporaryFiles.trackPath(file.path);
    readFile(file);
  }

  switch (step.name) {
    case 'choose':
      return (
        <TransferScreen
          title="Import"
          task={task}
          footer={<ChooseFileButton onPick={replaceFile} />}
        >
          <TransferHeading
            icon="download-outline"
            title="Bring your history along"
            message="Entries keep their dates. You’ll see what’s inside before anything is added."
          />
          <SourceGuide />
        </TransferScreen>
      );
    case 'refused':
      return (
        <RefusalStep
          task={task}
          file={step.file}
          refusal={step.refusal}
          onPick={replaceFile}
          onChooseDateOrder={(dateOrder) => readFile(step.file, dateOrder)}
          onDiscard={discardFile}
        />
      );
    case 'moods':
      return (
        <MoodStep
          preview={step.preview}
          moodMapping={moodMapping}
          onChange={setMoodMapping}
          onContinue={() => setStep({ ...step, name: 'preview' })}
          onDiscard={discardFile}
        />
      );
    case 'preview':
      return (
        <PreviewStep
          task={task}
          preview={step.preview}
          onImport={() => startImport(step.preview)}
          onEditMoods={() => setStep({ ...step, name: 'moods' })}
          onPick={replaceFile}
          onDiscard={discardFile}
        />
      );
    case 'done':
      return <ResultStep result={step.result} skipNotices={step.skipNotices} />;
  }
}
