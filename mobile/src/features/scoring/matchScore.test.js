import { applyTap, getCurrentSet, getPointAtStake, isSideSwitchDue } from './matchScore';

const SCORING = { setCount: 3, playsAllSets: false, targetPoints: 21, pointCap: null };

function buildScore(sets, rallies = '') {
  return { scoring: SCORING, sets: sets.map(([a, b]) => ({ a, b })), rallies };
}

describe('applyTap', () => {
  it('opens the next set after set point', () => {
    const match = applyTap(buildScore([[20, 18]]), 'a');

    expect(getCurrentSet(match)).toEqual({ index: 1, score: { a: 0, b: 0 } });
  });

  it('reopens the previous set when its last point is undone', () => {
    const match = applyTap(buildScore([[21, 18]], 'a'), 'undo');

    expect(getCurrentSet(match)).toEqual({ index: 0, score: { a: 20, b: 18 } });
  });
});

describe('getPointAtStake', () => {
  it.each([
    [[[20, 19]], 'set'],
    [[[20, 20]], null],
    [
      [
        [21, 10],
        [20, 3],
      ],
      'match',
    ],
    [
      [
        [21, 10],
        [10, 21],
        [14, 13],
      ],
      'match',
    ],
  ])('for sets %j returns %s', (sets, expectedStake) => {
    expect(getPointAtStake(buildScore(sets), 'a')).toBe(expectedStake);
  });
});

describe('isSideSwitchDue', () => {
  it.each([
    ['sand', [[4, 3]], true],
    ['sand', [[3, 2]], false],
    [
      'sand',
      [
        [21, 10],
        [10, 21],
        [3, 2],
      ],
      true,
    ],
    ['indoor', [[4, 3]], false],
    ['indoor', [[21, 10]], true],
    [
      'indoor',
      [
        [21, 10],
        [10, 21],
        [8, 5],
      ],
      true,
    ],
  ])('on %s for sets %j returns %s', (surface, sets, expectedResult) => {
    expect(isSideSwitchDue(buildScore(sets, 'a'), surface)).toBe(expectedResult);
  });
});
