import type { ReactElement } from 'react';

import { TYPE_ICONS } from '@/constants/type-icons';
import { TYPE_NAMES } from '@/lib/records/display-names';
import type { RecordType } from '@/lib/records/types';

import { Icon } from './icon';

interface TypeBadgeProps {
  type: RecordType;
}

export function TypeBadge({ type }: TypeBadgeProps): ReactElement {
  const name = TYPE_NAMES[type];
  return (
    <span className="type-badge" data-type={type} role="img" aria-label={name} title={name}>
      <Icon name={TYPE_ICONS[type]} />
    </span>
  );
}
