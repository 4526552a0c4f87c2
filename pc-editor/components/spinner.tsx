import type { ReactElement } from 'react';

interface SpinnerProps {
  label: string;
}

export function Spinner({ label }: SpinnerProps): ReactElement {
  return <span className="spinner" role="progressbar" aria-label={label} />;
}
