import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { useAppSelector } from '@/store/store';

interface RefetchableQuery {
  isFetching: boolean;
  isUninitialized: boolean;
  refetch(): unknown;
}

/**
 * Wraps an RTK Query hook's result and refetches it after a change event. A screen that is not
 * visible keeps its data and runs no query until it is focused again.
 */
export function useLiveQuery<Query extends RefetchableQuery>(query: Query): Query {
  const isFocused = useIsFocused();
  const revision = useAppSelector((state) => (isFocused ? state.environment.dataRevision : null));
  const fetchedRevision = useRef(revision);
  const { isFetching, isUninitialized, refetch } = query;

  useEffect(() => {
    // RTK Query ignores a refetch while a fetch is running, so this waits for its end.
    if (revision === null || revision === fetchedRevision.current || isFetching) return;
    fetchedRevision.current = revision;
    if (!isUninitialized) refetch();
  }, [revision, isFetching, isUninitialized, refetch]);

  return query;
}
