import { formatRelativeDay, formatTime, toZonedMoment } from '../../utils/dates';

/** Returns, for example, "Today, 6:00 – 8:00 PM". */
export function formatShortPeriod({ startAt, endAt }, timeZone) {
  const [start, end] = [startAt, endAt].map((time) => toZonedMoment(time, timeZone));
  const startText = start.format(start.format('A') === end.format('A') ? 'h:mm' : 'h:mm A');
  return `${formatRelativeDay(startAt, timeZone)}, ${startText} – ${formatTime(endAt, timeZone)}`;
}

/** Returns the abbreviation of `timeZone` at `time`, or null if the device's clock agrees with it. */
export function getForeignZoneName(time, timeZone) {
  const courtTime = toZonedMoment(time, timeZone);
  return courtTime.utcOffset() === toZonedMoment(time).utcOffset() ? null : courtTime.zoneAbbr();
}
