import type { ReactElement } from 'react';

import { Screen } from '@/components/containers/screen';

export function BackupScreen(): ReactElement {
  return (
    <Screen kind="back" title="Backup">
      {null}
    </Screen>
  );
}
