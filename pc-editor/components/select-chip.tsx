import type { AriaAttributes, ReactElement } from 'react';

import { Icon, type IconName } from './icon';

interface SelectChipProps<Value> extends AriaAttributes {
  icon: IconName;
  /** The name of the option that stands for null. */
  emptyName: string;
  options: readonly Value[];
  getOptionName: (option: Value) => string;
  value: Value | null;
  onChange: (value: Value | null) => void;
}

/** A native select in the shape of a chip. */
export function SelectChip<Value extends string | number>({
  icon,
  emptyName,
  options,
  getOptionName,
  value,
  onChange,
  ...ariaAttributes
}: SelectChipProps<Value>): ReactElement {
  return (
    <span className="select-chip" data-empty={value === null}>
      <Icon name={icon} />
      <select
        className="button button-secondary"
        value={value ?? ''}
        onChange={({ target }) =>
          onChange(options.find((option) => String(option) === target.value) ?? null)
        }
        {...ariaAttributes}
      >
        <option value="">{emptyName}</option>
        {options.map((option) => (
          <option key={option} value={option}>
            {getOptionName(option)}
          </option>
        ))}
      </select>
    </span>
  );
}
