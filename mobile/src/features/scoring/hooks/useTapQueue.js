import { useDispatch, useSelector, useStore } from 'react-redux';
import { storeMatch } from '../matchCache';
import { applyTap, canApplyTap } from '../matchScore';
import { selectTapQueue, sendQueuedTaps, tapQueued, tapsDiscarded } from '../tapQueueSlice';

function applyQueue(savedMatch, queue) {
  return queue ? queue.taps.reduce(applyTap, queue.baseMatch) : savedMatch;
}

/** Returns `savedMatch` with the unacknowledged taps applied, and the actions on those taps. */
export function useTapQueue(savedMatch) {
  const dispatch = useDispatch();
  const store = useStore();
  const matchId = savedMatch.id;
  const queue = useSelector((state) => selectTapQueue(state, matchId));

  function queueTaps(baseMatch, taps) {
    for (const tap of taps) {
      // Read the store, not `queue`: two taps can arrive before the next render.
      const currentMatch = applyQueue(baseMatch, selectTapQueue(store.getState(), matchId));
      if (canApplyTap(currentMatch, tap)) {
        dispatch(tapQueued({ match: baseMatch, tap }));
      }
    }
    dispatch(sendQueuedTaps(matchId));
  }

  function discardTaps() {
    if (queue.error.details?.match) {
      dispatch(storeMatch(queue.error.details.match));
    }
    dispatch(tapsDiscarded(matchId));
  }

  function reapplyTaps() {
    discardTaps();
    queueTaps(queue.error.details.match, queue.taps);
  }

  return {
    match: applyQueue(savedMatch, queue),
    pendingTapCount: queue?.taps.length ?? 0,
    error: queue?.error ?? null,
    addTap: (tap) => queueTaps(savedMatch, [tap]),
    discardTaps,
    reapplyTaps,
  };
}
