import { useRef, useState } from 'react';

/** Wraps `onPress` so that further presses are ignored while the promise it returned is pending. */
export function usePendingPress(onPress) {
  const [isPending, setIsPending] = useState(false);
  // A second press can arrive before the render that disables the control.
  const isPendingRef = useRef(false);

  function updatePending(value) {
    isPendingRef.current = value;
    setIsPending(value);
  }

  function handlePress() {
    if (isPendingRef.current) {
      return;
    }
    const result = onPress?.();
    if (typeof result?.then === 'function') {
      updatePending(true);
      Promise.resolve(result).finally(() => updatePending(false));
    }
  }

  return { isPending, handlePress };
}
