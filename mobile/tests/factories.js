export function buildCity(overrides) {
  return {
    id: 4487042,
    name: 'Raleigh',
    state: 'NC',
    lat: 35.77,
    lng: -78.64,
    timeZone: 'America/New_York',
    ...overrides,
  };
}

export function buildUser(overrides) {
  return {
    id: 'user-1',
    email: 'maya@example.com',
    displayName: 'Maya Brooks',
    username: 'maya',
    photoUrl: null,
    homeCity: buildCity(),
    roles: ['player'],
    roleRequests: [],
    isProfileComplete: true,
    ...overrides,
  };
}

export function buildPage(items, nextCursor = null) {
  return { items, nextCursor };
}
