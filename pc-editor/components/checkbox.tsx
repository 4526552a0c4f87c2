import type { ReactElement } from 'react';

import { Icon } from './icon';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({ label, isChecked, onChange }: CheckboxProps): ReactElement {
  return (
    <button
      type="button"
      className="checkbox"
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onClick={() => onChange(!isChecked)}
    >
      {isChecked && <Icon name="checkmark" />}
    </button>
  );
}
