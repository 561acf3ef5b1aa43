export function buildSide(name, overrides) {
  return {
    registrationId: name,
    name,
    seed: null,
    isBye: false,
    sourceMatchId: null,
    ...overrides,
  };
}

export function buildMatch(overrides) {
  return {
    id: 'match-1',
    eventId: 'event-1',
    version: 1,
    stage: 'gold',
    section: 'winners',
    poolIndex: null,
    dateIndex: 0,
    number: 1,
    roundNumber: 1,
    slotIndex: 0,
    roundName: 'Final',
    name: 'Final',
    status: 'scheduled',
    isIfNecessary: false,
    outcome: null,
    winnerSide: null,
    sideA: buildSide('Block Party'),
    sideB: buildSide('Net Gains'),
    sets: [],
    rallies: '',
    scoring: { setCount: 3, playsAllSets: false, targetPoints: 21, pointCap: null },
    courtNumber: 3,
    scheduledAt: '2027-04-17T14:05:00Z',
    refereeRegistrationId: null,
    refereeName: null,
    ...overrides,
  };
}

/** Returns the matches of an unplayed bracket whose entries are named 'Team 1' to 'Team <entryCount>'. */
export function buildBracketMatches(entryCount, overrides) {
  const createId = (roundNumber, slotIndex) =>
    `${overrides?.stage ?? 'gold'}-${roundNumber}-${slotIndex}`;
  const createSide = (roundNumber, index) =>
    roundNumber === 1
      ? buildSide(`Team ${index + 1}`)
      : buildSide('To be decided', {
          registrationId: null,
          sourceMatchId: createId(roundNumber - 1, index),
        });

  return Array.from({ length: Math.log2(entryCount) }, (_, index) => index + 1).flatMap(
    (roundNumber) =>
      Array.from({ length: entryCount / 2 ** roundNumber }, (_, slotIndex) =>
        buildMatch({
          id: createId(roundNumber, slotIndex),
          name: `Match ${roundNumber}.${slotIndex + 1}`,
          roundName: `Round ${roundNumber}`,
          roundNumber,
          slotIndex,
          sideA: createSide(roundNumber, 2 * slotIndex),
          sideB: createSide(roundNumber, 2 * slotIndex + 1),
          ...overrides,
        }),
      ),
  );
}

export function buildEntry(name, overrides) {
  return {
    registrationId: name,
    name,
    teamId: null,
    seed: null,
    finalRank: null,
    isWithdrawn: false,
    playerIds: [],
    ...overrides,
  };
}

export function buildDraw(overrides) {
  return {
    eventId: 'event-1',
    version: 1,
    format: 'single_elimination',
    isPublished: true,
    canRedraw: true,
    timeZone: 'America/New_York',
    courtCount: 4,
    summary: null,
    playoffStatus: 'none',
    entries: [],
    pools: [],
    dates: [],
    matches: [],
    ...overrides,
  };
}

export function buildMatchUpdate(overrides) {
  return {
    eventId: 'event-1',
    version: 2,
    matches: [],
    pools: [],
    summary: null,
    playoffStatus: null,
    ...overrides,
  };
}

export function buildLineup(overrides) {
  return {
    players: [],
    candidates: [],
    canEdit: false,
    size: 2,
    allowsSubstitutes: false,
    ...overrides,
  };
}

export function buildMatchDetail(overrides) {
  return {
    match: buildMatch(),
    eventName: 'Oak City Sand Open',
    eventType: 'tournament',
    timeZone: 'America/New_York',
    division: 'BB',
    surface: 'sand',
    viewerSide: null,
    isOrganizer: false,
    canScore: false,
    canCorrect: false,
    lineupA: buildLineup(),
    lineupB: buildLineup(),
    stakes: null,
    changes: [],
    ...overrides,
  };
}
