// A selection is null or the `{startAt, endAt}` of consecutive slots. The server's timestamps are
// UTC in one format, so they compare as strings.

export function isSlotSelected(selection, slot) {
  return selection !== null && selection.startAt <= slot.startAt && slot.endAt <= selection.endAt;
}

/** An adjacent slot extends the selection, a selected one shortens it, and any other replaces it. */
export function toggleSlot(selection, { startAt, endAt }) {
  if (selection?.endAt === startAt) {
    return { ...selection, endAt };
  }
  if (selection?.startAt === endAt) {
    return { ...selection, startAt };
  }
  if (!isSlotSelected(selection, { startAt, endAt })) {
    return { startAt, endAt };
  }
  if (selection.startAt !== startAt) {
    return { ...selection, endAt: startAt };
  }
  return selection.endAt === endAt ? null : { ...selection, startAt: endAt };
}
