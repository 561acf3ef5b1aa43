import { buildSearchArgs } from './discoverFilters';
import { DEFAULT_FILTERS } from './discoverFiltersSlice';

const getLocalMidnight = (day) => new Date(2027, 2, day).toISOString();

afterEach(() => jest.useRealTimers());

// March 2, 2027 is a Tuesday.
it.each([
  [{ dateRange: 'today' }, 2, 2, 3],
  [{ dateRange: 'weekend' }, 2, 6, 8],
  [{ dateRange: 'weekend' }, 7, 7, 8],
  [{ dateRange: 'week' }, 2, 2, 9],
  [{ dateRange: 'custom', startDate: '2027-03-10', endDate: '2027-03-10' }, 2, 10, 11],
])('converts %j on March %i to local midnights', (filters, today, firstDay, endDay) => {
  jest.useFakeTimers({ now: new Date(2027, 2, today, 15) });

  expect(buildSearchArgs({ ...DEFAULT_FILTERS, ...filters }, {})).toMatchObject({
    startFrom: getLocalMidnight(firstDay),
    startBefore: getLocalMidnight(endDay),
  });
});
