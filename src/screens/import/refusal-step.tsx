import type { ReactElement } from 'react';

import { Button } from '@/components/composites/button';
import { FileCard } from '@/components/composites/file-card';
import { TransferHeading } from '@/components/composites/transfer-heading';
import { ChooseFileButton } from '@/components/containers/choose-file-button';
import { TransferScreen } from '@/components/containers/transfer-screen';
import { useDateFormatter } from '@/hooks/use-dates';
import type { TransferTask } from '@/hooks/use-transfer-task';
import { parseDate } from '@/lib/import/parse-date';
import type { DateOrder } from '@/lib/import/types';
import type { PickedFile } from '@/services/files';

import type { Refusal } from './refusal-messages';

const DATE_ORDER_NAMES: [DateOrder, string][] = [
  ['dayFirst', 'Day first'],
  ['monthFirst', 'Month first'],
];

interface RefusalStepProps {
  task: TransferTask;
  file: PickedFile;
  refusal: Refusal;
  onPick(file: PickedFile): void;
  onChooseDateOrder(dateOrder: DateOrder): void;
  onDiscard(): void;
}

export function RefusalStep({
  task,
  file,
  refusal: { title, message, ambiguousDate },
  onPick,
  onChooseDateOrder,
  onDiscard,
}: RefusalStepProps): ReactElement {
  const formatter = useDateFormatter();

  function renderOrderButtons(dateText: string): ReactElement[] {
    return DATE_ORDER_NAMES.map(([order, name]) => {
      const date = parseDate(dateText, order, '12:00');
      const label = date ? `${name}: ${formatter.formatDate(date.isoString)}` : name;
      return (
        <Button
          key={order}
          label={label}
          variant="secondary"
          onPress={() => onChooseDateOrder(order)}
        />
      );
    });
  }

  return (
    <TransferScreen
      title="Import"
      task={task}
      footer={
        ambiguousDate ? renderOrderButtons(ambiguousDate) : <ChooseFileButton onPick={onPick} />
      }
    >
      <TransferHeading
        icon={ambiguousDate ? 'calendar-outline' : 'alert-circle-outline'}
        iconColor={ambiguousDate ? 'warning' : 'danger'}
        title={title}
        message={message}
      />
      <FileCard
        icon="document-outline"
        name={file.name}
        detail="Nothing imported"
        onRemove={onDiscard}
      />
    </TransferScreen>
  );
}
