import dayjs from 'dayjs';
import { useState, type AriaAttributes, type ReactElement } from 'react';

import { toDayKey } from '@/lib/dates/local-days';
import type { TimeShortcut } from '@/lib/dates/time-shortcuts';
import { toIsoString } from '@/lib/dates/timestamps';
import { MAX_YEAR, MIN_YEAR } from '@/lib/records/limits';

import { Button } from '../components/button';
import type { IconName } from '../components/icon';
import { PopoverButton } from '../components/popover-button';
import { selectClockOffsetMs, selectDateFormatter } from '../store/selectors';
import { usePageSelector } from '../store/store';

interface DateTimeFieldProps {
  label: string;
  isLabelVisible?: boolean;
  icon: IconName;
  value: string | null;
  /** For the end of a range: the chip omits the day if it is the start's. */
  rangeStart?: string;
  getShortcuts: (now: number) => TimeShortcut[];
  errorAttributes?: AriaAttributes;
  onChange: (value: string) => void;
  onClear?: () => void;
}

export function DateTimeField(props: DateTimeFieldProps): ReactElement {
  const { label, isLabelVisible, icon, value, rangeStart, errorAttributes } = props;
  const formatter = usePageSelector(selectDateFormatter);

  function formatValue(time: string): string {
    const isOnStartDay = rangeStart !== undefined && toDayKey(rangeStart) === toDayKey(time);
    return isOnStartDay ? formatter.formatTime(time) : formatter.formatDateTime(time);
  }

  const valueText = value === null ? 'No end time' : formatValue(value);
  return (
    <PopoverButton
      icon={icon}
      aria-label={`${label}: ${valueText}`}
      data-empty={value === null}
      panelLabel={label}
      renderPanel={(closePanel) => <DateTimePanel {...props} onDone={closePanel} />}
      {...errorAttributes}
    >
      {isLabelVisible ? `${label} ${valueText}` : valueText}
    </PopoverButton>
  );
}

interface DateTimePanelProps extends DateTimeFieldProps {
  onDone: () => void;
}

function DateTimePanel({
  label,
  value,
  rangeStart,
  getShortcuts,
  onChange,
  onClear,
  onDone,
}: DateTimePanelProps): ReactElement {
  const clockOffsetMs = usePageSelector(selectClockOffsetMs);
  const [shortcuts] = useState(() => getShortcuts(Date.now() + clockOffsetMs));

  function commitValue(input: HTMLInputElement): void {
    // The value is incomplete or out of range until the user has typed the whole year.
    if (input.validity.valid) onChange(dayjs(input.value).toISOString());
  }

  return (
    <>
      <label className="date-time-label">
        <span className="section-label">{label}</span>
        <input
          type="datetime-local"
          className="text-field"
          required
          autoFocus
          min={`${MIN_YEAR}-01-02T00:00`}
          max={`${MAX_YEAR}-12-30T23:59`}
          defaultValue={dayjs(value ?? rangeStart).format('YYYY-MM-DDTHH:mm')}
          onChange={({ target }) => commitValue(target)}
          onKeyDown={(event) => {
            if (event.key !== 'Enter') return;
            event.preventDefault();
            if (event.currentTarget.reportValidity()) onDone();
          }}
        />
      </label>
      <div className="chip-row" onClick={onDone}>
        {shortcuts.map((shortcut) => (
          <Button key={shortcut.label} onClick={() => onChange(toIsoString(shortcut.value))}>
            {shortcut.label}
          </Button>
        ))}
        {onClear && value !== null && <Button onClick={onClear}>No end time</Button>}
      </div>
    </>
  );
}
