import { createContext, useCallback, useContext, useEffect, useId, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';

const ModalQueueContext = createContext(null);

/** Mounts one modal at a time: iOS drops a modal that is presented while a sibling is still up. */
export function ModalQueueProvider({ children }) {
  const [requestedIds, setRequestedIds] = useState([]);
  const [mountedId, setMountedId] = useState(null);
  const latestId = requestedIds.at(-1) ?? null;

  if (mountedId === null && latestId !== null) {
    setMountedId(latestId);
  }

  const queue = useMemo(
    () => ({ latestId, mountedId, setRequestedIds, setMountedId }),
    [latestId, mountedId],
  );
  return <ModalQueueContext value={queue}>{children}</ModalQueueContext>;
}

/** Requests the queue while `visible`. Call `release` when the modal has left the screen. */
export function useModalQueue(visible) {
  const id = useId();
  const { latestId, mountedId, setRequestedIds, setMountedId } = useContext(ModalQueueContext);

  const release = useCallback(
    () => setMountedId((currentId) => (currentId === id ? null : currentId)),
    [id, setMountedId],
  );

  useEffect(() => {
    if (!visible) {
      return undefined;
    }
    // A keyboard that belongs to the view behind would cover the modal.
    Keyboard.dismiss();
    setRequestedIds((ids) => [...ids, id]);
    return () => setRequestedIds((ids) => ids.filter((otherId) => otherId !== id));
  }, [visible, id, setRequestedIds]);

  useEffect(() => release, [release]);

  return { isMounted: mountedId === id, isPresented: mountedId === id && latestId === id, release };
}
