import type { ReactElement } from 'react';

import { Screen } from '@/components/containers/screen';

export function TagsAndPeopleScreen(): ReactElement {
  return (
    <Screen kind="back" title="TagsAndPeople">
      {null}
    </Screen>
  );
}
