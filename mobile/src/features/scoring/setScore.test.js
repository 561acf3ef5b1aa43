import cases from '../../../../server/tests/rules/set_score_cases.json';
import { createSetScoreSchema } from './setScore';

const SCORING = { setCount: 3, playsAllSets: false, targetPoints: 21, pointCap: null };

function getViolation(schema, score) {
  return schema.validate(score).then(
    () => null,
    (error) => error.type,
  );
}

describe('createSetScoreSchema', () => {
  it.each(cases)('$description', async ({ scoring, setIndex, a, b, violation }) => {
    expect(await getViolation(createSetScoreSchema(scoring, setIndex), { a, b })).toBe(violation);
  });

  it('reads typed text with spaces and leading zeros', async () => {
    const score = await createSetScoreSchema(SCORING, 0).validate({ a: ' 21', b: '09' });

    expect(score).toEqual({ a: 21, b: 9 });
  });
});
