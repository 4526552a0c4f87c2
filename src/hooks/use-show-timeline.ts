import { EMPTY_FILTER, type TimelineFilter } from '@/lib/timeline/timeline-filter';
import { useAppDispatch } from '@/store/store';
import { updateFilter } from '@/store/timeline-filter-slice';

import { useAppNavigation } from './use-app-navigation';

/** Returns a function that goes to the Timeline with only the given filters set. */
export function useShowTimeline(): (filter?: Partial<TimelineFilter>) => void {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  return (filter) => {
    dispatch(updateFilter({ ...EMPTY_FILTER, ...filter }));
    navigation.navigate('Tabs', { screen: 'Timeline' }, { pop: true });
  };
}
