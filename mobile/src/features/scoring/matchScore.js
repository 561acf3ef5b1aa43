// Derives what the scoreboard shows from a match's `sets`, `rallies` and `scoring`.
import { countSetsWon, getSide, SIDES } from '../matches/matchState';
import { getSetTarget, isDecidingSet, isSetComplete } from './setScore';

const EMPTY_SET = { a: 0, b: 0 };
const INDOOR_DECIDING_SET_SWITCH_POINTS = 8;

export function getSideName(match, side) {
  return getSide(match, side).name;
}

function getCompletedSets({ sets, scoring }) {
  return sets.filter((score, setIndex) => isSetComplete(scoring, setIndex, score));
}

function countCompletedSetsWon(match, side) {
  return countSetsWon(getCompletedSets(match), side);
}

export function isMatchDecided(match) {
  const { setCount, playsAllSets } = match.scoring;
  return playsAllSets
    ? getCompletedSets(match).length === setCount
    : SIDES.some((side) => countCompletedSetsWon(match, side) > setCount / 2);
}

/** Returns the side with more sets, or null when they are level. */
function getLeadingSide(match) {
  const lead = countCompletedSetsWon(match, 'a') - countCompletedSetsWon(match, 'b');
  if (lead === 0) {
    return null;
  }
  return lead > 0 ? 'a' : 'b';
}

/** Returns the set in progress, or the last set of a decided match. */
export function getCurrentSet(match) {
  const index = getCompletedSets(match).length - (isMatchDecided(match) ? 1 : 0);
  return { index, score: match.sets[index] ?? EMPTY_SET };
}

function addPoint(match, side) {
  const { index, score } = getCurrentSet(match);
  const sets = [...match.sets.slice(0, index), { ...score, [side]: score[side] + 1 }];
  return { ...match, sets, rallies: match.rallies + side };
}

function undoPoint(match) {
  const side = match.rallies.at(-1);
  const lastSet = match.sets.at(-1);
  const score = { ...lastSet, [side]: lastSet[side] - 1 };
  const sets = [...match.sets.slice(0, -1), ...(score.a + score.b > 0 ? [score] : [])];
  return { ...match, sets, rallies: match.rallies.slice(0, -1) };
}

/** `tap` is 'a', 'b' or 'undo'. */
export function canApplyTap(match, tap) {
  return tap === 'undo' ? match.rallies.length > 0 : !isMatchDecided(match);
}

export function applyTap(match, tap) {
  return tap === 'undo' ? undoPoint(match) : addPoint(match, tap);
}

/** Returns the winners of the current set's rallies that were scored by tapping, oldest first. */
export function getCurrentRallies(match) {
  const { score } = getCurrentSet(match);
  return [...match.rallies.slice(Math.max(0, match.rallies.length - score.a - score.b))];
}

/** Returns 'match' or 'set' when the next point of `side` would win that, else null. */
export function getPointAtStake(match, side) {
  if (isMatchDecided(match)) {
    return null;
  }
  const nextMatch = addPoint(match, side);
  if (isMatchDecided(nextMatch) && getLeadingSide(nextMatch) === side) {
    return 'match';
  }
  return countCompletedSetsWon(nextMatch, side) > countCompletedSetsWon(match, side) ? 'set' : null;
}

/** Outdoors: every 7 points, or 5 in a set to 15. Indoors: between sets, and at 8 in the decider. */
export function isSideSwitchDue(match, surface) {
  if (isMatchDecided(match)) {
    return false;
  }
  const { index, score } = getCurrentSet(match);
  const pointCount = score.a + score.b;
  if (surface !== 'indoor') {
    const interval = getSetTarget(match.scoring, index) > 15 ? 7 : 5;
    return pointCount > 0 && pointCount % interval === 0;
  }
  if (pointCount === 0) {
    return index > 0;
  }
  return (
    isDecidingSet(match.scoring, index) &&
    score[match.rallies.at(-1)] === INDOOR_DECIDING_SET_SWITCH_POINTS &&
    Math.min(score.a, score.b) < INDOOR_DECIDING_SET_SWITCH_POINTS
  );
}

/** Formats sets as "21–18, 9–7", with the points of `firstSide` first. */
export function formatSets(sets, firstSide = 'a') {
  return sets.map(({ a, b }) => (firstSide === 'a' ? `${a}–${b}` : `${b}–${a}`)).join(', ');
}

/** Formats the score as "Block Party 21–18, 9–7 Net Gains". */
export function formatMatchScore(match) {
  return `${match.sideA.name} ${formatSets(match.sets) || '0–0'} ${match.sideB.name}`;
}

/** Formats a decided match as "Block Party wins 21–18, 21–16". */
export function formatResult(match) {
  const winnerSide = getLeadingSide(match);
  return winnerSide
    ? `${getSideName(match, winnerSide)} wins ${formatSets(match.sets, winnerSide)}`
    : `Sets split ${formatSets(match.sets)}`;
}
