import type { ReactElement } from 'react';

import { Screen } from '@/components/containers/screen';

export function RecordDetailScreen(): ReactElement {
  return (
    <Screen kind="back" title="RecordDetail">
      {null}
    </Screen>
  );
}
