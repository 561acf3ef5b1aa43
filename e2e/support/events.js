const RALEIGH = { cityId: 4487042, lat: 35.78, lng: -78.64 };
const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

/** Publishes a free single-elimination doubles tournament in Raleigh that starts in a week. */
export async function createEvent(organizer, clock, overrides = {}) {
  const now = await clock.getTime();
  return organizer.api.post('/api/events', {
    type: 'tournament',
    name: 'Spring Open',
    division: 'BB',
    venueText: '100 Test Street',
    cityId: RALEIGH.cityId,
    startAt: new Date(now.getTime() + WEEK_MS).toISOString(),
    format: 'single_elimination',
    capacity: 16,
    ...overrides,
  });
}

export async function findDemoEvent(api, name) {
  const { lat, lng } = RALEIGH;
  const { items } = await api.get('/api/events', { lat, lng, radiusMiles: 50, limit: 100 });
  return items.find((event) => event.name === name);
}
