import { WEEKDAY_LABELS } from './courtText';

export function buildHours(dailyHours = ['08:00', '22:00'], exceptions = {}) {
  const entries = Object.keys(WEEKDAY_LABELS).map((weekday) => [weekday, dailyHours]);
  return { ...Object.fromEntries(entries), ...exceptions };
}

/** Returns a public sand court in Raleigh with no other known fact. */
export function buildCourt(overrides) {
  return {
    id: 'c1',
    name: 'Millpond Park',
    surface: 'sand',
    lat: 35.83,
    lng: -78.6,
    address: '1720 Millpond Lane',
    city: 'Raleigh',
    state: 'NC',
    timeZone: 'America/New_York',
    photoUrls: [],
    description: null,
    courtCount: null,
    phone: null,
    website: null,
    hours: null,
    hoursNote: null,
    openPeriods: [],
    amenities: [],
    isReservable: false,
    isBookable: false,
    slotMinutes: null,
    pricePerSlotCents: null,
    isRetired: false,
    ...overrides,
  };
}

export function buildBookableCourt(overrides) {
  return buildCourt({
    hours: buildHours(),
    isReservable: true,
    isBookable: true,
    slotMinutes: 60,
    pricePerSlotCents: 4000,
    ...overrides,
  });
}

export function buildAdminBooking(overrides) {
  return {
    id: 'b1',
    startAt: '2030-03-05T23:00:00Z',
    endAt: '2030-03-06T00:00:00Z',
    amountCents: 4000,
    status: 'confirmed',
    user: { id: 'u2', displayName: 'Theo Lane', username: 'theo', photoUrl: null },
    ...overrides,
  };
}
