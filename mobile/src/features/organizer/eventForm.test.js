import { buildEvent } from '../events/testFactories';
import {
  buildDefaultValues,
  buildDuplicateValues,
  buildEditValues,
  buildEventInput,
} from './eventForm';
import { findCapacityError } from './eventSchema';

const CHICAGO = { id: 2, name: 'Chicago', timeZone: 'America/Chicago' };

afterEach(() => jest.useRealTimers());

it('reads the start in the time zone of the venue', () => {
  const values = { ...buildDefaultValues(CHICAGO), date: '2027-07-10', time: '09:00' };

  expect(buildEventInput(values).startAt).toBe('2027-07-10T14:00:00.000Z');
});

it('keeps the seconds of an unchanged start', () => {
  const event = buildEvent({ startAt: '2027-07-10T14:00:30Z' });

  expect(buildEventInput(buildEditValues(event, CHICAGO), event).startAt).toBe(event.startAt);
});

it('moves the duplicate of a past event to the next date with its weekday and local time', () => {
  jest.useFakeTimers({ now: new Date('2027-03-17T12:00:00Z') });

  const values = buildDuplicateValues(buildEvent({ startAt: '2027-02-06T14:00:00Z' }), CHICAGO);

  expect(values).toMatchObject({ date: '2027-03-20', time: '09:00' });
});

it.each([
  ['league', '33'],
  ['tournament', '257'],
  ['tournament', '2.5'],
  ['pickup', ''],
])('rejects for a %s the capacity "%s"', (type, capacity) => {
  expect(findCapacityError({ ...buildDefaultValues(CHICAGO), type, capacity })).toMatch(/^Enter/);
});
