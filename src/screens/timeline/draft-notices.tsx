import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Banner } from '@/components/composites/banner';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useLiveQuery } from '@/hooks/use-live-query';
import { TYPE_NAMES } from '@/lib/records/display-names';
import { useListDraftsQuery } from '@/store/record-queries';

interface DraftNoticesProps {
  style: StyleProp<ViewStyle>;
}

/** Offers each draft back. It is discarded in the Editor, where the user sees what goes. */
export function DraftNotices({ style }: DraftNoticesProps): ReactElement {
  const navigation = useAppNavigation();
  const { data: drafts = [] } = useLiveQuery(useListDraftsQuery());
  return (
    <>
      {drafts.map(({ recordId, content: { type, title } }) => (
        <Banner
          key={recordId}
          icon="create-outline"
          iconColor="link"
          message={`You have an unsaved ${TYPE_NAMES[type].toLowerCase()}${title && `: “${title}”`}.`}
          action={{
            label: 'Continue writing',
            onPress: () => navigation.navigate('Editor', { mode: 'draft', recordId }),
          }}
          style={style}
        />
      ))}
    </>
  );
}
