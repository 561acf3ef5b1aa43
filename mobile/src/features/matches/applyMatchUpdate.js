import { api } from '../../api/generatedApi';

function selectCachedData(state, endpointName, args) {
  return api.endpoints[endpointName].select(args)(state).data;
}

function refetchQuery(endpointName, args) {
  return api.endpoints[endpointName].initiate(args, { subscribe: false, forceRefetch: true });
}

/** Replaces the elements of `items` whose `key` matches, and leaves the others' identity intact. */
function upsertItems(items, changedItems, key) {
  for (const changedItem of changedItems) {
    const index = items.findIndex((item) => item[key] === changedItem[key]);
    items[index === -1 ? items.length : index] = changedItem;
  }
}

function patchDraw(draw, update) {
  upsertItems(draw.matches, update.matches, 'id');
  upsertItems(draw.pools, update.pools, 'index');
  draw.version = update.version;
  draw.summary = update.summary ?? draw.summary;
  draw.playoffStatus = update.playoffStatus ?? draw.playoffStatus;
  draw.canRedraw &&= update.matches.every(({ status }) => ['scheduled', 'bye'].includes(status));
}

function updateDraw(update) {
  return async (dispatch, getState) => {
    const args = { eventId: update.eventId };
    // A response that is in flight may predate `update`, so compare versions after it has arrived.
    await dispatch(api.util.getRunningQueryThunk('getDraw', args));
    const draw = selectCachedData(getState(), 'getDraw', args);
    if (!draw || update.version <= draw.version) {
      return;
    }
    if (update.version === draw.version + 1) {
      dispatch(api.util.updateQueryData('getDraw', args, (draft) => patchDraw(draft, update)));
    } else {
      dispatch(refetchQuery('getDraw', args));
    }
  };
}

function updateMatchDetail(match) {
  return async (dispatch, getState) => {
    const args = { matchId: match.id };
    await dispatch(api.util.getRunningQueryThunk('getMatch', args));
    const cachedMatch = selectCachedData(getState(), 'getMatch', args)?.match;
    if (!cachedMatch || match.version < cachedMatch.version) {
      return;
    }
    dispatch(api.util.updateQueryData('getMatch', args, (draft) => ({ ...draft, match })));
    // Anything but a live score can change the lineups, permissions, stakes and change log too.
    if (match.status !== 'live' || cachedMatch.status === 'final') {
      dispatch(refetchQuery('getMatch', args));
    }
  };
}

/** Returns a thunk that applies the payload of a `match:update` socket event to the query cache. */
export function applyMatchUpdate(update) {
  return (dispatch) => {
    dispatch(updateDraw(update));
    update.matches.forEach((match) => dispatch(updateMatchDetail(match)));
  };
}
