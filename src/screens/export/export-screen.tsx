import type { ReactElement } from 'react';

import { Screen } from '@/components/containers/screen';

export function ExportScreen(): ReactElement {
  return (
    <Screen kind="back" title="Export">
      {null}
    </Screen>
  );
}
