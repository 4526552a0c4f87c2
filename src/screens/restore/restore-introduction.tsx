import type { ReactElement } from 'react';

import { DetailRow } from '@/components/composites/detail-row';
import { TransferHeading } from '@/components/composites/transfer-heading';
import { Surface } from '@/components/primitives/surface';

export function RestoreIntroduction(): ReactElement {
  return (
    <>
      <TransferHeading
        icon="refresh-outline"
        title="Bring back a backup"
        message="Nothing changes until you’ve seen what’s inside and decided."
      />
      <Surface>
        <DetailRow
          icon="document-outline"
          title="Choose the file"
          description="Its name ends in .nhb"
        />
        <DetailRow
          icon="key-outline"
          title="Enter its password"
          description="The one you set for that backup"
        />
        <DetailRow
          icon="git-merge-outline"
          title="Merge or replace"
          description="Add to what’s here, or start over from it"
        />
      </Surface>
    </>
  );
}
