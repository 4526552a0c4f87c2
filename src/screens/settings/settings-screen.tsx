import type { ReactElement } from 'react';

import { Screen } from '@/components/containers/screen';

export function SettingsScreen(): ReactElement {
  return (
    <Screen kind="tab" title="Settings">
      {null}
    </Screen>
  );
}
