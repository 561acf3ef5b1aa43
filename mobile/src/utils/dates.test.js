import { formatDateTime, formatDuration, formatRelativeDay, formatTimeAgo } from './dates';

const NEW_YORK = 'America/New_York';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-03-10T03:00:00Z') }));

it.each([
  ['2027-03-10T00:00:00Z', 'Tue, Mar 9 · 7:00 PM'],
  ['2027-03-16T23:00:00Z', 'Tue, Mar 16 · 7:00 PM'],
  ['2028-01-01T17:00:00Z', 'Sat, Jan 1, 2028 · 12:00 PM'],
])('formats %s in the given time zone as %s', (value, expected) => {
  expect(formatDateTime(value, NEW_YORK)).toBe(expected);
});

it('counts relative days in the given time zone', () => {
  expect(formatRelativeDay('2027-03-10T15:00:00Z', NEW_YORK)).toBe('Tomorrow');
});

it.each([
  ['2027-03-10T03:00:20Z', 'Just now'],
  ['2027-03-10T02:55:00Z', '5m ago'],
  ['2027-03-08T02:00:00Z', '2d ago'],
])('formats the time since %s as %s', (value, expected) => {
  expect(formatTimeAgo(value)).toBe(expected);
});

it.each([
  [30, '30 min'],
  [60, '1 hr'],
  [90, '1 hr 30 min'],
])('formats %i minutes as %s', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});
