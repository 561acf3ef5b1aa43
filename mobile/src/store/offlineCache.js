/**
 * Keeps the latest results of allow-listed endpoints for reading offline.
 *
 * RTK Query drops an unused result on invalidation and after a minute, and its cache keys hold
 * coordinates. This slice is therefore persisted instead of RTK Query's own state.
 */
import { createSlice, isFulfilled, isPlainObject, isRejectedWithValue } from '@reduxjs/toolkit';
import { defaultSerializeQueryArgs } from '@reduxjs/toolkit/query';
import { baseApi } from '../api/baseApi';
import { isConnectionError } from '../api/isConnectionError';

const COORDINATE_NAMES = ['lat', 'lng', 'latitude', 'longitude'];
const PATCH_SAVE_DELAY_MS = 5000;
// The persisted state is one AsyncStorage value, and Android cannot read one above 2 MB.
const MAX_TOTAL_JSON_LENGTH = 1000000;

function limitTotalLength(results) {
  let totalLength = 0;
  return results.filter(({ jsonLength }) => {
    totalLength += jsonLength;
    return totalLength <= MAX_TOTAL_JSON_LENGTH;
  });
}

export const offlineCacheSlice = createSlice({
  name: 'offlineCache',
  // Each result is {endpointName, key, data, jsonLength}, most recent first.
  initialState: { results: [] },
  reducers: {
    resultSaved(state, { payload: { endpointName, key, data, limit } }) {
      const newResult = { endpointName, key, data, jsonLength: JSON.stringify(data).length };
      const results = [newResult, ...state.results.filter((result) => result.key !== key)];
      const surplusResults = results
        .filter((result) => result.endpointName === endpointName)
        .slice(limit);
      state.results = limitTotalLength(
        results.filter((result) => !surplusResults.includes(result)),
      );
    },
  },
});

function omitCoordinates(args) {
  if (!isPlainObject(args)) {
    return args;
  }
  return Object.fromEntries(
    Object.entries(args)
      .filter(([name]) => !COORDINATE_NAMES.includes(name))
      .map(([name, value]) => [name, omitCoordinates(value)]),
  );
}

function describeQuery({ endpointName, originalArgs }) {
  const isPaged = endpointName === 'listPages';
  return {
    isPaged,
    endpointName: isPaged ? originalArgs.endpointName : endpointName,
    key: defaultSerializeQueryArgs({ endpointName, queryArgs: omitCoordinates(originalArgs) }),
  };
}

function keepFirstPage({ pages, pageParams }) {
  return { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
}

function listChangedResults(queries, previousQueries, limitsByEndpoint) {
  return Object.entries(queries).flatMap(([cacheKey, query]) => {
    if (query.data === undefined || query.data === previousQueries[cacheKey]?.data) {
      return [];
    }
    const { endpointName, key, isPaged } = describeQuery(query);
    const limit = limitsByEndpoint[endpointName];
    const data = isPaged ? keepFirstPage(query.data) : query.data;
    return limit ? [{ endpointName, key, data, limit }] : [];
  });
}

function restoreSavedResult(store, cacheKey) {
  const { api, offlineCache } = store.getState();
  const query = api.queries[cacheKey];
  if (!query || query.data !== undefined) {
    return;
  }
  const { key } = describeQuery(query);
  const result = offlineCache.results.find((candidate) => candidate.key === key);
  if (result) {
    store.dispatch(
      baseApi.util.upsertQueryEntries([
        { endpointName: query.endpointName, arg: query.originalArgs, value: result.data },
      ]),
    );
  }
}

/**
 * Saves each new result, and serves it again when its request cannot reach the server.
 * A response is saved at once. Patches, such as live points, are batched for PATCH_SAVE_DELAY_MS.
 */
export function createOfflineCacheMiddleware(limitsByEndpoint) {
  const unsavedResults = new Map();
  let saveTimeoutId = null;

  function takeUnsavedResults() {
    const results = [...unsavedResults.values()];
    unsavedResults.clear();
    clearTimeout(saveTimeoutId);
    saveTimeoutId = null;
    return results;
  }

  function saveResults(store) {
    for (const result of takeUnsavedResults()) {
      store.dispatch(offlineCacheSlice.actions.resultSaved(result));
    }
  }

  return (store) => (next) => (action) => {
    const previousQueries = store.getState().api.queries;
    const returnValue = next(action);
    const { queries } = store.getState().api;
    const changedResults =
      queries === previousQueries
        ? []
        : listChangedResults(queries, previousQueries, limitsByEndpoint);
    changedResults.forEach((result) => unsavedResults.set(result.key, result));

    if (baseApi.util.resetApiState.match(action)) {
      takeUnsavedResults();
    } else if (isRejectedWithValue(action) && isConnectionError(action.payload)) {
      saveResults(store);
      restoreSavedResult(store, action.meta.arg.queryCacheKey);
    } else if (baseApi.internalActions.onFocusLost.match(action)) {
      saveResults(store);
    } else if (changedResults.length > 0 && isFulfilled(action)) {
      saveResults(store);
    } else if (changedResults.length > 0) {
      saveTimeoutId ??= setTimeout(() => saveResults(store), PATCH_SAVE_DELAY_MS);
    }
    return returnValue;
  };
}
