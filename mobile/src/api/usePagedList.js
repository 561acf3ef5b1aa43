import { useMemo } from 'react';
import { baseApi } from './baseApi';

function getEndpointDefinition(endpointName) {
  let endpointDefinition;
  baseApi.enhanceEndpoints({
    endpoints: {
      [endpointName]: (definition) => {
        endpointDefinition = definition;
      },
    },
  });
  return endpointDefinition;
}

// The generator emits plain queries only. This endpoint turns any of them into an infinite query.
const pagedApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listPages: build.infiniteQuery({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: (lastPage) => lastPage.nextCursor,
      },
      query: ({ queryArg: { endpointName, args }, pageParam }) =>
        getEndpointDefinition(endpointName).query({ ...args, cursor: pageParam }),
      providesTags: (result, error, { endpointName }) =>
        getEndpointDefinition(endpointName).providesTags ?? [],
    }),
  }),
});

/**
 * Reads a generated endpoint that takes `cursor` and returns `{items, nextCursor}`.
 * Returns the infinite query result, with the rows of all loaded pages in `items`.
 */
export function usePagedList(endpoint, args = {}, options = {}) {
  const query = pagedApi.useListPagesInfiniteQuery({ endpointName: endpoint.name, args }, options);
  const pages = query.currentData?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);
  return { ...query, items };
}

/** Returns an action that applies `updatePages` to a draft of the list's cached pages. */
export function updatePagedList(endpoint, args, updatePages) {
  return pagedApi.util.updateQueryData(
    'listPages',
    { endpointName: endpoint.name, args },
    (draft) => {
      updatePages(draft.pages);
    },
  );
}
