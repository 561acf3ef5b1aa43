const DAY_MS = 24 * 60 * 60 * 1000;
const CHARLOTTE_CITY_ID = 4460243;

/** Creates a single-elimination tournament of walk-up teams, 'Team 1' upward, and returns its draw. */
export async function publishGuestDraw(organizerApi, { name, entryCount, currentTime }) {
  const event = await organizerApi.post('/api/events', {
    type: 'tournament',
    name,
    division: 'BB',
    format: 'single_elimination',
    venueText: 'Riverside Sand Courts',
    cityId: CHARLOTTE_CITY_ID,
    courtCount: 8,
    capacity: entryCount,
    startAt: new Date(currentTime.getTime() + 90 * DAY_MS).toISOString(),
  });
  const names = Array.from({ length: entryCount }, (_, index) => `Team ${index + 1}`);
  await organizerApi.post(`/api/events/${event.id}/guest-registrations`, {
    names: names.join('\n'),
  });
  return organizerApi.put(`/api/events/${event.id}/draw`, {});
}
