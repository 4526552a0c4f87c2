import type { ReactElement } from 'react';

import { Screen } from '@/components/containers/screen';

export function StatsScreen(): ReactElement {
  return (
    <Screen kind="tab" title="Stats">
      {null}
    </Screen>
  );
}
