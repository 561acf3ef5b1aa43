import { DEFAULT_FILTERS, findCourts } from './courtFilters';
import { buildBookableCourt, buildCourt } from './testFactories';

const NOW = Date.parse('2027-03-05T17:00:00Z');
const RALEIGH = { lat: 35.78, lng: -78.64 };
const COURTS = [
  buildCourt({
    id: 'far',
    name: 'Álamo Park',
    city: 'Charlotte',
    lat: 35.2,
    lng: -80.8,
    amenities: ['lights'],
  }),
  buildBookableCourt({
    id: 'near',
    name: 'Zenith Hall',
    surface: 'indoor',
    amenities: ['lights', 'water'],
    openPeriods: [{ start: '2027-03-05T13:00:00Z', end: '2027-03-06T03:00:00Z' }],
  }),
];

function findCourtIds({ searchText = '', origin = RALEIGH, freeCourtIds, ...filters }) {
  const criteria = {
    filters: { ...DEFAULT_FILTERS, ...filters },
    searchText,
    origin,
    freeCourtIds,
    now: NOW,
  };
  return findCourts(COURTS, criteria).map(({ id }) => id);
}

it.each([
  [{}, ['near', 'far']],
  [{ origin: null }, ['far', 'near']],
  [{ searchText: ' ALAMO ' }, ['far']],
  [{ searchText: 'charlotte' }, ['far']],
  [{ surfaces: ['sand', 'grass'] }, ['far']],
  [{ amenities: ['lights', 'water'] }, ['near']],
  [{ isReservable: true }, ['near']],
  [{ isOpenNow: true }, ['near']],
  [{ hasFreeSlotToday: true, freeCourtIds: ['near'] }, ['near']],
  [{ hasFreeSlotToday: true, freeCourtIds: [] }, []],
  [{ maxDistanceMiles: 10 }, ['near']],
  [{ maxDistanceMiles: 10, origin: null }, ['far', 'near']],
])('finds the courts for %j', (criteria, expectedIds) => {
  expect(findCourtIds(criteria)).toEqual(expectedIds);
});
