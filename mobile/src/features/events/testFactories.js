import { DEFAULT_DRAW_OPTIONS } from '../organizer/eventForm';

const DAY_MS = 24 * 60 * 60 * 1000;

/** Returns an open doubles tournament, as GET /api/events/{id} does, that starts in 20 days. */
export function buildEvent(overrides = {}) {
  return {
    id: 'e1',
    version: 1,
    type: 'tournament',
    status: 'open',
    name: 'Spring Open',
    description: '',
    division: 'BB',
    skillLevel: 'intermediate',
    category: 'coed',
    surface: 'sand',
    courtId: 'c1',
    cityId: null,
    venueText: 'Jaycee Park',
    city: 'Raleigh',
    lat: 35.8,
    lng: -78.66,
    timeZone: 'America/New_York',
    courtCount: 2,
    startAt: `${new Date(Date.now() + 20 * DAY_MS).toISOString().slice(0, 10)}T14:00:00Z`,
    recurrence: null,
    format: 'single_elimination',
    drawOptions: DEFAULT_DRAW_OPTIONS,
    drawPublishedAt: null,
    teamSize: 2,
    registersTeams: true,
    capacity: 16,
    reservedCount: 13,
    remainingCapacity: 3,
    waitlistCount: 0,
    feeCents: 6000,
    paymentMode: 'in_app',
    rescheduledAt: null,
    completedAt: null,
    organizer: { id: 'o1', displayName: 'Omar Haddad', username: 'omar', photoUrl: null },
    isOrganizer: false,
    isFollowing: false,
    averageRating: 1540,
    ...overrides,
  };
}
