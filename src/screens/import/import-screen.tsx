import type { ReactElement } from 'react';

import { Screen } from '@/components/containers/screen';

export function ImportScreen(): ReactElement {
  return (
    <Screen kind="back" title="Import">
      {null}
    </Screen>
  );
}
