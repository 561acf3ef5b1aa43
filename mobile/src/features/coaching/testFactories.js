import { buildUser } from '../../../tests/factories';

const TIME_ZONE = 'America/New_York';

export const COACH_USER = { id: 'coach-1', displayName: 'Renee Cole', roles: ['player', 'coach'] };
export const SESSION_START = '2031-03-07T15:00:00Z';

export function buildCoach(overrides) {
  return {
    user: buildUser(COACH_USER),
    certification: 'Beach level 2',
    isCertified: true,
    bio: 'Lots of reps.',
    specialities: ['serving'],
    surfaces: ['sand'],
    locationName: 'Lakeside Sand Courts',
    city: { id: 1, name: 'Raleigh', state: 'NC' },
    timeZone: TIME_ZONE,
    pricePerHourCents: 5500,
    paymentMode: 'in_app',
    offersTrial: true,
    nextFreeAt: SESSION_START,
    isBookable: true,
    isTrialAvailable: true,
    ...overrides,
  };
}

export function buildHub(profileOverrides) {
  const availability = {
    windows: [{ weekday: 0, startMinute: 16 * 60, endMinute: 18 * 60 }],
    blockedDates: [],
  };
  return {
    profile: buildCoach({ availability, ...profileOverrides }),
    requestCount: 1,
    upcomingCount: 2,
    playerCount: 3,
    earnedCents: 22000,
  };
}

export function buildSession(overrides) {
  return {
    id: 'session-1',
    coach: buildUser(COACH_USER),
    player: buildUser({ displayName: 'Maya Brooks' }),
    startAt: SESSION_START,
    endAt: '2031-03-07T16:00:00Z',
    timeZone: TIME_ZONE,
    locationName: 'Lakeside Sand Courts',
    isTrial: false,
    status: 'confirmed',
    amountCents: 5500,
    paymentMode: 'in_app',
    paymentStatus: 'paid',
    paymentDueAt: null,
    responseDueAt: '2031-03-03T15:00:00Z',
    cancellationCause: null,
    hasNote: false,
    note: null,
    isCancellable: true,
    refundDeadline: '2031-03-05T15:00:00Z',
    refundableCents: 5500,
    ...overrides,
  };
}

/** Returns progress with one note for each of `serveScores`. Every other skill scores 3. */
export function buildProgress(serveScores) {
  const notes = serveScores.map((serve, index) => ({
    sessionId: `past-session-${index}`,
    sessionStartAt: `2027-01-0${index + 1}T15:00:00Z`,
    text: `Note ${index + 1}`,
    skills: { serve, passing: 3, setting: 3, attack: 3, block: 3, defense: 3 },
  }));
  return {
    coach: buildUser(COACH_USER),
    player: buildUser(),
    noteCount: notes.length,
    firstNote: notes[0] ?? null,
    recentNotes: notes,
  };
}
