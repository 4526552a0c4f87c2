import type { ReactElement } from 'react';

import { Screen } from '@/components/containers/screen';

export function EditorScreen(): ReactElement {
  return (
    <Screen kind="back" title="Editor">
      {null}
    </Screen>
  );
}
