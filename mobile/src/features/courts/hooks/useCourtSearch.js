import { useMemo, useState } from 'react';
import { useListCourtIdsFreeTodayQuery } from '../../../api/generatedApi';
import { DEFAULT_FILTERS, findCourts } from '../courtFilters';
import { useCourtDirectory } from './useCourtDirectory';
import { useCurrentTime } from './useCurrentTime';

/** Holds the search text and filters. `query` has the state of whichever request they wait for. */
export function useCourtSearch(origin) {
  const [searchText, setSearchText] = useState('');
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const now = useCurrentTime();
  const directory = useCourtDirectory();
  const freeToday = useListCourtIdsFreeTodayQuery(undefined, { skip: !filters.hasFreeSlotToday });
  const freeCourtIds = freeToday.currentData;

  const courts = useMemo(
    () => findCourts(directory.items, { filters, searchText, origin, freeCourtIds, now }),
    [directory.items, filters, searchText, origin, freeCourtIds, now],
  );

  function refetch() {
    return Promise.all([directory.refetch(), filters.hasFreeSlotToday && freeToday.refetch()]);
  }

  function clearSearch() {
    setSearchText('');
    setFilters(DEFAULT_FILTERS);
  }

  const pendingQuery = filters.hasFreeSlotToday && !freeCourtIds ? freeToday : directory;
  const query = { ...pendingQuery, refetch };
  return { query, courts, now, searchText, setSearchText, filters, setFilters, clearSearch };
}
