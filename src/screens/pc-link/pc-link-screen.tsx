import type { ReactElement } from 'react';

import { Screen } from '@/components/containers/screen';

export function PcLinkScreen(): ReactElement {
  return (
    <Screen kind="back" title="PcLink">
      {null}
    </Screen>
  );
}
