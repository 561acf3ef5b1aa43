import { buildSectionRows } from './eventSections';
import { buildEvent } from './testFactories';

// A Tuesday, 10:00 in New York.
beforeEach(() => jest.useFakeTimers({ now: new Date('2027-03-02T15:00:00Z') }));
afterEach(() => jest.useRealTimers());

it.each([
  ['2027-03-03T03:00:00Z', 'open', 'Today'],
  ['2027-03-03T15:00:00Z', 'open', 'Tomorrow'],
  ['2027-03-05T15:00:00Z', 'open', 'This week'],
  ['2027-03-07T15:00:00Z', 'open', 'This weekend'],
  ['2027-03-08T15:00:00Z', 'open', 'Next week'],
  ['2027-03-15T15:00:00Z', 'open', 'Later this month'],
  ['2027-04-10T15:00:00Z', 'open', 'April'],
  ['2028-03-10T15:00:00Z', 'open', 'March 2028'],
  ['2027-02-01T15:00:00Z', 'in_progress', 'Happening now'],
])('lists a start of %s with status %s under "%s"', (startAt, status, expectedTitle) => {
  expect(buildSectionRows([buildEvent({ startAt, status })], false)[0].title).toBe(expectedTitle);
});

it('omits the count of a section that may continue on the next page', () => {
  const events = [buildEvent({ id: 'e1', status: 'in_progress' }), buildEvent({ id: 'e2' })];

  const headings = buildSectionRows(events, true).filter((row) => row.title);

  expect(headings.map((heading) => heading.eventCount)).toEqual([1, null]);
});

it('lists an event that began early above those with an earlier start time', () => {
  const events = [buildEvent({ id: 'e1' }), buildEvent({ id: 'e2', status: 'in_progress' })];

  expect(buildSectionRows(events, false)[0].title).toBe('Happening now');
});
