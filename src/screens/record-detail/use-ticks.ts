import { useState } from 'react';

import { playSelectionHaptic } from '@/components/haptics';
import { useReportFailure } from '@/hooks/use-report-failure';
import type { Checkbox } from '@/lib/markdown/rules/checkbox-rule';
import { RecordConflictError } from '@/lib/records/errors';
import { getRecord } from '@/lib/records/read-records';
import { setBodyCheckbox, setChecklistItemDone } from '@/lib/records/set-checkbox';
import type { ChecklistItem, OpenRecord } from '@/lib/records/types';
import { useAppContext } from '@/store/app-context-provider';

/** A checklist row's id, or a body checkbox's offset. */
type TickKey = string | number;

interface OptimisticTick {
  isChecked: boolean;
  /** The `updatedAt` of a version that has the tick, or null while the write is pending. */
  storedAt: string | null;
}

export interface Ticks {
  isItemDone(item: ChecklistItem): boolean;
  toggleItem(item: ChecklistItem): void;
  isCheckboxChecked(checkbox: Checkbox): boolean;
  toggleCheckbox(checkbox: Checkbox): void;
}

/** Shows a tick at once, and until `record` has caught up with it. A failed write reverts it. */
export function useTicks(record: OpenRecord): Ticks {
  const context = useAppContext();
  const reportFailure = useReportFailure();
  const [ticks, setTicks] = useState<ReadonlyMap<TickKey, OptimisticTick>>(new Map());
  const recordId = record.id;

  function getDisplayedState(key: TickKey, storedState: boolean): boolean {
    const tick = ticks.get(key);
    if (tick === undefined) return storedState;
    const isStored = tick.storedAt !== null && tick.storedAt <= record.updatedAt;
    return isStored ? storedState : tick.isChecked;
  }

  function trackWrite(key: TickKey, isChecked: boolean, write: Promise<void>): void {
    const tick: OptimisticTick = { isChecked, storedAt: null };
    playSelectionHaptic();
    setTicks((current) => new Map(current).set(key, tick));

    function settleTick(storedAt: string): void {
      // A later tap on the same checkbox has replaced this tick, and settles on its own.
      setTicks((current) =>
        current.get(key) === tick ? new Map(current).set(key, { isChecked, storedAt }) : current,
      );
    }
    write
      .then(() => getRecord(context, recordId))
      .then(
        (storedRecord) => settleTick((storedRecord ?? record).updatedAt),
        (error: unknown) => {
          // The version on screen is the valid one, so its state shows again.
          settleTick(record.updatedAt);
          reportFailure(describeTickError(error), error);
        },
      );
  }

  const isItemDone = (item: ChecklistItem): boolean => getDisplayedState(item.id, item.done);
  const isCheckboxChecked = ({ offset, isChecked }: Checkbox): boolean =>
    getDisplayedState(offset, isChecked);

  return {
    isItemDone,
    isCheckboxChecked,
    toggleItem(item) {
      const done = !isItemDone(item);
      trackWrite(item.id, done, setChecklistItemDone(context, { recordId, itemId: item.id, done }));
    },
    toggleCheckbox(checkbox) {
      const { offset } = checkbox;
      const isChecked = !isCheckboxChecked(checkbox);
      const bodyTick = { recordId, displayedBody: record.body, offset, isChecked };
      trackWrite(offset, isChecked, setBodyCheckbox(context, bodyTick));
    },
  };
}

function describeTickError(error: unknown): string {
  return error instanceof RecordConflictError
    ? 'This record just changed, so the tick wasn’t saved.'
    : 'Couldn’t save the tick. Try again.';
}
