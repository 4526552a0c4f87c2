import type { ReactElement } from 'react';

import { Screen } from '@/components/containers/screen';

export function CalendarScreen(): ReactElement {
  return (
    <Screen kind="tab" title="Calendar">
      {null}
    </Screen>
  );
}
