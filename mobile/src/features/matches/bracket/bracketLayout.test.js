import { buildBracketMatches, buildMatch } from '../testFactories';
import { computeBracketLayout, groupRounds } from './bracketLayout';

describe('groupRounds', () => {
  it('places the finals after the winners rounds', () => {
    const matches = [
      buildMatch({ section: 'finals', roundName: 'Grand final' }),
      ...buildBracketMatches(4),
    ];

    const roundNames = groupRounds(matches, 'winners').map(({ name }) => name);

    expect(roundNames).toEqual(['Round 1', 'Round 2', 'Grand final']);
  });

  it('omits a round that consists of byes', () => {
    const matches = [
      buildMatch({ section: 'losers', roundNumber: 1, status: 'bye' }),
      buildMatch({ section: 'losers', roundNumber: 2, roundName: 'Losers round 2' }),
    ];

    expect(groupRounds(matches, 'losers').map(({ name }) => name)).toEqual(['Losers round 2']);
  });
});

describe('computeBracketLayout', () => {
  const rounds = groupRounds(buildBracketMatches(4), 'winners');

  it('centres a match between its two sources', () => {
    const [upperSemifinal, lowerSemifinal, final] = computeBracketLayout(rounds).nodes;

    expect(final.y).toBe((upperSemifinal.y + lowerSemifinal.y) / 2);
  });

  it('connects each match to the one that its winner advances to', () => {
    const connectorIds = computeBracketLayout(rounds).connectors.map(({ id }) => id);

    expect(connectorIds).toEqual(['gold-1-0:gold-2-0', 'gold-1-1:gold-2-0']);
  });

  it('places the third-place match below the final', () => {
    const { nodes } = computeBracketLayout(rounds, buildMatch({ section: 'third_place' }));

    const [final, thirdPlace] = nodes.slice(-2);
    expect(thirdPlace.x).toBe(final.x);
    expect(thirdPlace.y).toBeGreaterThan(final.y + final.height);
  });
});
