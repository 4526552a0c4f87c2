import type { ReactElement } from 'react';

import { Screen } from '@/components/containers/screen';

export function RestoreScreen(): ReactElement {
  return (
    <Screen kind="back" title="Restore">
      {null}
    </Screen>
  );
}
