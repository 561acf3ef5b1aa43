import { nanoid } from '@reduxjs/toolkit';
import * as yup from 'yup';

import { getDefaultScoring } from '../events/eventText';
import { createSetScoreSchema } from '../scoring/setScore';

const MAX_SET_COUNT = 5;

/** `sides` maps a registration id to 'a' or 'b'. `writeId` makes a retried request idempotent. */
export function buildPickupValues(surface) {
  return {
    writeId: nanoid(),
    sides: {},
    scoring: { ...getDefaultScoring(surface), setCount: 1 },
    sets: Array.from({ length: MAX_SET_COUNT }, () => ({ a: '', b: '' })),
  };
}

function listSideIds(sides, side) {
  return Object.keys(sides).filter((registrationId) => sides[registrationId] === side);
}

/** Returns the first set, and the later ones up to the last that has any points. */
function listPlayedSets({ sets, scoring }) {
  const lastIndex = sets.slice(0, scoring.setCount).findLastIndex(({ a, b }) => a || b);
  return sets.slice(0, Math.max(lastIndex, 0) + 1);
}

export const pickupMatchSchema = yup.object({
  sides: yup
    .mixed()
    .test('sides', 'Put at least one player on each side.', (sides) =>
      ['a', 'b'].every((side) => listSideIds(sides, side).length > 0),
    ),
  sets: yup.mixed().test('scores', (_sets, { parent, createError }) => {
    for (const [setIndex, score] of listPlayedSets(parent).entries()) {
      try {
        createSetScoreSchema(parent.scoring, setIndex).validateSync(score);
      } catch (error) {
        return createError({ path: 'score', message: `Set ${setIndex + 1}: ${error.message}` });
      }
    }
    return true;
  }),
});

export function buildPickupRequest(values) {
  return {
    writeId: values.writeId,
    sideA: listSideIds(values.sides, 'a'),
    sideB: listSideIds(values.sides, 'b'),
    scoring: values.scoring,
    sets: listPlayedSets(values).map(({ a, b }) => ({ a: Number(a), b: Number(b) })),
  };
}
