const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];
// Far enough ahead for a refund, and for every slot of the day to be in the future.
const BOOKING_DAY_INDEX = 5;

/** Adds an indoor court that takes bookings of one hour at $40, from 9 AM to 1 PM. */
export function createCourt(admin, overrides) {
  return admin.api.post('/api/courts', {
    surface: 'indoor',
    lat: 35.79,
    lng: -78.6,
    address: '410 Depot Street',
    city: 'Raleigh',
    state: 'NC',
    timeZone: 'America/New_York',
    hours: Object.fromEntries(WEEKDAYS.map((weekday) => [weekday, ['09:00', '13:00']])),
    isReservable: true,
    slotMinutes: 60,
    pricePerSlotCents: 4000,
    ...overrides,
  });
}

/** Returns the link to the slot picker on a future date, and that date's slots. */
export async function getBookingDay(user, court) {
  const { days } = await user.api.get(`/api/courts/${court.id}/availability`);
  const { date } = days[BOOKING_DAY_INDEX];
  const slots = await user.api.get(`/api/courts/${court.id}/slots`, { date });
  return { link: `courts/${court.id}/slots/${date}`, slots };
}

export function holdSlot(user, court, { startAt, endAt }) {
  return user.api.post('/api/bookings', { courtId: court.id, startAt, endAt });
}
