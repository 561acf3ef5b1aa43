import { formatDailyHours, getOpenStatus } from './courtText';
import { buildCourt, buildHours } from './testFactories';

// 6 PM to 2 AM in New York, on a Friday and a Saturday.
const LATE_COURT = buildCourt({
  hours: buildHours(['18:00', '02:00']),
  openPeriods: [
    { start: '2027-03-05T23:00:00Z', end: '2027-03-06T07:00:00Z' },
    { start: '2027-03-06T23:00:00Z', end: '2027-03-07T07:00:00Z' },
  ],
});

it.each([
  ['2027-03-04T23:00:00Z', { isOpen: false, label: 'Closed', detail: 'until Fri 6 PM' }],
  ['2027-03-06T06:59:00Z', { isOpen: true, label: 'Open', detail: 'until 2 AM' }],
  ['2027-03-06T07:00:00Z', { isOpen: false, label: 'Closed', detail: 'until 6 PM' }],
  ['2027-03-20T07:00:00Z', { isOpen: null, label: 'Check hours' }],
])('returns the open status at %s', (now, expectedStatus) => {
  expect(getOpenStatus(LATE_COURT, Date.parse(now))).toEqual(expectedStatus);
});

it.each([
  [null, 'Hours not listed'],
  ['Dawn to dusk', 'Dawn to dusk'],
])('does not report unknown hours as closed, with hoursNote=%s', (hoursNote, label) => {
  expect(getOpenStatus(buildCourt({ hoursNote }), 0)).toEqual({ isOpen: null, label });
});

it.each([
  [['06:30', '22:00'], '6:30 AM – 10 PM'],
  [['00:00', '00:00'], 'Open 24 hours'],
  [null, 'Closed'],
])('formats the daily hours %j', (dailyHours, expectedText) => {
  expect(formatDailyHours(dailyHours)).toBe(expectedText);
});
