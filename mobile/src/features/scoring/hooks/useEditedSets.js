import { useCallback, useState } from 'react';

/** Tracks whether any SetForm holds a typed score that is not saved. */
export function useEditedSets() {
  const [editedByIndex, setEditedByIndex] = useState({});
  const handleDirtyChange = useCallback(
    (setIndex, isEdited) => setEditedByIndex((current) => ({ ...current, [setIndex]: isEdited })),
    [],
  );
  return { hasEditedSet: Object.values(editedByIndex).includes(true), handleDirtyChange };
}
