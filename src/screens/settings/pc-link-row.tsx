import type { ReactElement } from 'react';

import { ListRow } from '@/components/composites/list-row';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { usePcLinkState } from '@/store/pc-link-provider';

export function PcLinkRow(): ReactElement {
  const navigation = useAppNavigation();
  const isOn = usePcLinkState().status === 'on';
  return (
    <ListRow
      icon="desktop-outline"
      label="PC Link"
      value={isOn ? 'On' : 'Off'}
      valueColor={isOn ? 'success' : 'textSecondary'}
      onPress={() => navigation.navigate('PcLink')}
    />
  );
}
