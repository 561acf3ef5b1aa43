// Taps that the server has not acknowledged, per match. They are sent in order, one batch at a time.
import { createSlice, nanoid } from '@reduxjs/toolkit';
import { isConnectionError } from '../../api/errorMessages';
import { api } from '../../api/generatedApi';
import { storeMatch } from './matchCache';

const MAX_BATCH_SIZE = 200;

export const tapQueueSlice = createSlice({
  name: 'tapQueues',
  // matchId -> {baseMatch, taps, batch: {writeId, tapCount} | null, isSending, error}
  initialState: {},
  reducers: {
    tapQueued(queues, { payload: { match, tap } }) {
      queues[match.id] ??= {
        baseMatch: match,
        taps: [],
        batch: null,
        isSending: false,
        error: null,
      };
      queues[match.id].taps.push(tap);
    },
    batchStarted(queues, { payload: { matchId, batch } }) {
      Object.assign(queues[matchId], { batch, isSending: true, error: null });
    },
    batchSaved(queues, { payload: match }) {
      const taps = queues[match.id].taps.slice(queues[match.id].batch.tapCount);
      if (taps.length === 0) {
        delete queues[match.id];
      } else {
        Object.assign(queues[match.id], { baseMatch: match, taps, batch: null, isSending: false });
      }
    },
    batchFailed(queues, { payload: { matchId, error } }) {
      Object.assign(queues[matchId], { isSending: false, error });
    },
    tapsDiscarded(queues, { payload: matchId }) {
      delete queues[matchId];
    },
  },
  selectors: {
    selectTapQueue: (queues, matchId) => queues[matchId],
  },
});

export const { tapQueued, tapsDiscarded } = tapQueueSlice.actions;
export const { selectTapQueue } = tapQueueSlice.selectors;
const { batchStarted, batchSaved, batchFailed } = tapQueueSlice.actions;

export function isRetryableError(error) {
  return isConnectionError(error) || error.status >= 500;
}

export const sendQueuedTaps = (matchId) => async (dispatch, getState) => {
  const queue = selectTapQueue(getState(), matchId);
  if (!queue || queue.isSending) {
    return;
  }
  // A retry repeats the same batch and writeId, so the server applies it once.
  const batch = queue.batch ?? {
    writeId: nanoid(),
    tapCount: Math.min(queue.taps.length, MAX_BATCH_SIZE),
  };
  dispatch(batchStarted({ matchId, batch }));
  const addPointsRequest = {
    version: queue.baseMatch.version,
    writeId: batch.writeId,
    taps: queue.taps.slice(0, batch.tapCount),
  };
  const { data: match, error } = await dispatch(
    api.endpoints.addPoints.initiate({ matchId, addPointsRequest }, { track: false }),
  );
  if (!selectTapQueue(getState(), matchId)) {
    // The user signed out while the request was in flight.
    return;
  }
  if (error) {
    dispatch(batchFailed({ matchId, error }));
    return;
  }
  dispatch(storeMatch(match));
  dispatch(batchSaved(match));
  await dispatch(sendQueuedTaps(matchId));
};

export const retryStalledQueues = () => (dispatch, getState) => {
  Object.entries(getState().tapQueues)
    .filter(([, queue]) => queue.error && isRetryableError(queue.error))
    .forEach(([matchId]) => dispatch(sendQueuedTaps(matchId)));
};
