import { findNextMatch, findSideOf, isPlayable, isUnfinished } from '../matchState';
import { getTreeOf, groupRounds } from './bracketLayout';

// A selection is {stage, tree, roundIndex}. The round at `roundIndex` is the leftmost column, which
// keeps the later rounds of a large bracket close together.

const MAX_OPENING_MATCH_COUNT = 8;

function isCompactRound({ matches }) {
  return matches.length <= MAX_OPENING_MATCH_COUNT;
}

export function isBracketMatch({ stage }) {
  return stage === 'gold' || stage === 'silver';
}

export function filterByStage(matches, stage) {
  return matches.filter((match) => match.stage === stage);
}

/** Selects a tree from its first round, skipping finished rounds that are many screens tall. */
export function selectTree(matches, stage, tree) {
  const roundIndex = groupRounds(filterByStage(matches, stage), tree).findIndex(
    (round) => isCompactRound(round) || round.matches.some(isUnfinished),
  );
  return { stage, tree, roundIndex };
}

/** Selects the tree that contains `match`, with as many earlier rounds as stay compact. */
export function selectMatch(matches, match) {
  const tree = getTreeOf(match);
  const rounds = groupRounds(filterByStage(matches, match.stage), tree);
  const matchRoundIndex =
    match.section === 'third_place'
      ? rounds.length - 1
      : rounds.findIndex((round) => round.matches.includes(match));
  return {
    stage: match.stage,
    tree,
    roundIndex: Math.min(matchRoundIndex, rounds.findIndex(isCompactRound)),
    focusRequest: { matchId: match.id },
  };
}

/** Returns the next bracket match of `registrationId`, or its last one once it has none left. */
export function findCurrentMatch(matches, registrationId) {
  const ownMatches = matches.filter(
    (match) => isBracketMatch(match) && isPlayable(match) && findSideOf(match, registrationId),
  );
  return findNextMatch(ownMatches, registrationId) ?? ownMatches.at(-1);
}

export function isSelectionValid(matches, { stage, tree, roundIndex }) {
  return groupRounds(filterByStage(matches, stage), tree)[roundIndex] !== undefined;
}
