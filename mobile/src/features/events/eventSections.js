import { formatIsoDate, moment } from '../../utils/dates';

function getSectionTitle({ status, startAt, timeZone }) {
  const today = moment.utc(formatIsoDate(Date.now(), timeZone));
  const day = moment.utc(formatIsoDate(startAt, timeZone));
  const dayOffset = day.diff(today, 'days');
  const weekOffset = day.diff(today.clone().startOf('isoWeek'), 'weeks');

  if (status === 'in_progress') {
    return 'Happening now';
  }
  if (dayOffset <= 1) {
    return dayOffset === 1 ? 'Tomorrow' : 'Today';
  }
  if (weekOffset === 0) {
    return day.isoWeekday() >= 6 ? 'This weekend' : 'This week';
  }
  if (weekOffset === 1) {
    return 'Next week';
  }
  if (day.isSame(today, 'month')) {
    return 'Later this month';
  }
  return day.format(day.isSame(today, 'year') ? 'MMMM' : 'MMMM YYYY');
}

/**
 * Returns list rows: `{id, title, eventCount}` for a heading, then `{id, event}` for its events.
 * While `hasNextPage`, the last section may be incomplete, so its `eventCount` is null.
 */
export function buildSectionRows(events, hasNextPage) {
  const eventsByTitle = new Map();
  // An event is in progress from its first score, which can precede its start time.
  const runningEvents = events.filter((event) => event.status === 'in_progress');
  const upcomingEvents = events.filter((event) => event.status !== 'in_progress');
  for (const event of [...runningEvents, ...upcomingEvents]) {
    const title = getSectionTitle(event);
    eventsByTitle.set(title, [...(eventsByTitle.get(title) ?? []), event]);
  }
  return [...eventsByTitle].flatMap(([title, sectionEvents], index) => {
    const isIncomplete = hasNextPage && index === eventsByTitle.size - 1;
    return [
      { id: title, title, eventCount: isIncomplete ? null : sectionEvents.length },
      ...sectionEvents.map((event) => ({ id: event.id, event })),
    ];
  });
}
