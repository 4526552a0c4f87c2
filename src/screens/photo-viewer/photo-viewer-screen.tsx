import type { ReactElement } from 'react';

import { Screen } from '@/components/containers/screen';

export function PhotoViewerScreen(): ReactElement {
  return (
    <Screen kind="back" title="PhotoViewer">
      {null}
    </Screen>
  );
}
