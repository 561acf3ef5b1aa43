// The app's copy of the set rules in server/cutshot/rules/scoring.py. Both run against
// server/tests/rules/set_score_cases.json.
import * as yup from 'yup';

const DECIDING_SET_POINTS = 15;
const MAX_SET_POINTS = 99;
const WINNING_MARGIN = 2;

export function isDecidingSet(scoring, setIndex) {
  return !scoring.playsAllSets && setIndex > 0 && setIndex === scoring.setCount - 1;
}

export function getSetTarget(scoring, setIndex) {
  return isDecidingSet(scoring, setIndex)
    ? Math.min(DECIDING_SET_POINTS, scoring.targetPoints)
    : scoring.targetPoints;
}

/** Returns `{code, message}` when `score` is not a completed set, else null. */
function findSetViolation(scoring, setIndex, score) {
  const target = getSetTarget(scoring, setIndex);
  const cap = scoring.pointCap ?? MAX_SET_POINTS;
  const highPoints = Math.max(score.a, score.b);
  const lowPoints = Math.min(score.a, score.b);
  const winningPoints = Math.min(Math.max(target, lowPoints + WINNING_MARGIN), cap);

  if (highPoints > cap) {
    return { code: 'set_cap_exceeded', message: `This set stops at ${cap}.` };
  }
  if (highPoints < target) {
    return { code: 'set_target_not_reached', message: `This set is played to ${target}.` };
  }
  if (highPoints < winningPoints || highPoints === lowPoints) {
    return { code: 'set_margin_too_small', message: 'A set has to be won by 2 points.' };
  }
  if (highPoints > winningPoints) {
    const message = `This set would have ended at ${winningPoints}–${lowPoints}.`;
    return { code: 'set_margin_too_large', message };
  }
  return null;
}

export function isSetComplete(scoring, setIndex, score) {
  return findSetViolation(scoring, setIndex, score) === null;
}

const MISSING_POINTS_MESSAGE = 'Enter both scores as whole numbers.';

const pointsSchema = yup
  .number()
  .typeError(MISSING_POINTS_MESSAGE)
  .required(MISSING_POINTS_MESSAGE)
  .integer(MISSING_POINTS_MESSAGE)
  .min(0, MISSING_POINTS_MESSAGE);

/** A violation is reported on the path `score`, with the server's error code as its type. */
export function createSetScoreSchema(scoring, setIndex) {
  return yup.object({ a: pointsSchema, b: pointsSchema }).test((score, { createError }) => {
    const violation = findSetViolation(scoring, setIndex, score);
    return (
      violation === null ||
      createError({ path: 'score', type: violation.code, message: violation.message })
    );
  });
}
