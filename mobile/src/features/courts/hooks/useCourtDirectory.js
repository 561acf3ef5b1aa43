import { useEffect } from 'react';
import { api } from '../../../api/generatedApi';
import { usePagedList } from '../../../api/usePagedList';

/** Loads every page of the directory, since it is searched, filtered and sorted on the device. */
export function useCourtDirectory(options) {
  const query = usePagedList(api.endpoints.listCourts, {}, options);
  const { hasNextPage, isFetching, error, fetchNextPage } = query;

  useEffect(() => {
    if (hasNextPage && !isFetching && !error) {
      fetchNextPage();
    }
  }, [hasNextPage, isFetching, error, fetchNextPage]);

  return query;
}
