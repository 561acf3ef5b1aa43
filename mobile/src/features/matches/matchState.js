export const SIDES = ['a', 'b'];

export function getSide(match, side) {
  return side === 'a' ? match.sideA : match.sideB;
}

export function getOpposingSide(side) {
  return side === 'a' ? 'b' : 'a';
}

/** Returns 'a' or 'b' if `registrationId` plays in `match`, otherwise null. */
export function findSideOf(match, registrationId) {
  if (!registrationId) {
    return null;
  }
  return SIDES.find((side) => getSide(match, side).registrationId === registrationId) ?? null;
}

/** Whether `match` is or will be played, unlike a bye or a void match. */
export function isPlayable(match) {
  return match.status !== 'bye' && match.status !== 'void';
}

export function isUnfinished(match) {
  return match.status === 'scheduled' || match.status === 'live';
}

/** Whether `registrationId` has a score in `matches`. A forfeit has none. */
export function hasPlayed(matches, registrationId) {
  return matches.some((match) => match.sets.length > 0 && findSideOf(match, registrationId));
}

export function countSetsWon(sets, side) {
  return sets.filter((set) => set[side] > set[getOpposingSide(side)]).length;
}

export function compareByStartTime(first, second) {
  const timeDifference = new Date(first.scheduledAt) - new Date(second.scheduledAt);
  return timeDifference || first.number - second.number;
}

export function findNextMatch(matches, registrationId) {
  return matches
    .filter((match) => isUnfinished(match) && findSideOf(match, registrationId))
    .sort(compareByStartTime)[0];
}
