export function buildDivisionRating(overrides) {
  return {
    division: 'BB',
    rank: 23,
    rating: 1612,
    matchCount: 20,
    remainingMatchCount: 0,
    ...overrides,
  };
}

export function buildRatedMatch(overrides) {
  return {
    matchId: 'match-1',
    eventId: 'event-1',
    eventName: 'Oak City Sand Open',
    hasWon: true,
    opponentNames: ['Ana Kim', 'Sam Wood'],
    ratingBefore: 1598,
    ratingAfter: 1612,
    playedAt: '2027-04-17T14:05:00Z',
    ...overrides,
  };
}
