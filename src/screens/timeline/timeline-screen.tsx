import type { ReactElement } from 'react';

import { Screen } from '@/components/containers/screen';

export function TimelineScreen(): ReactElement {
  return (
    <Screen kind="tab" title="Timeline">
      {null}
    </Screen>
  );
}
