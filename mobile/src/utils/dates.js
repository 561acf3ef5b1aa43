// This build holds the zone rules of five years around its release: 60 kB instead of 750 kB.
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';

export { moment };

const RELATIVE_DAY_LABELS = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

export function getDeviceTimeZone() {
  return moment.tz.guess();
}

/** Returns `value` as a moment in `timeZone`, or in the device's zone if that is omitted. */
export function toZonedMoment(value, timeZone) {
  return timeZone ? moment.tz(value, timeZone) : moment(value);
}

export function formatIsoDate(value, timeZone) {
  return toZonedMoment(value, timeZone).format('YYYY-MM-DD');
}

export function formatDate(value, timeZone) {
  const date = toZonedMoment(value, timeZone);
  return date.format(date.year() === moment().year() ? 'ddd, MMM D' : 'ddd, MMM D, YYYY');
}

export function formatTime(value, timeZone) {
  return toZonedMoment(value, timeZone).format('h:mm A');
}

export function formatDateTime(value, timeZone) {
  return `${formatDate(value, timeZone)} · ${formatTime(value, timeZone)}`;
}

export function formatTimeRange(start, end, timeZone) {
  return `${formatTime(start, timeZone)} – ${formatTime(end, timeZone)}`;
}

export function formatRelativeDay(value, timeZone) {
  const today = formatIsoDate(Date.now(), timeZone);
  const dayOffset = moment.utc(formatIsoDate(value, timeZone)).diff(moment.utc(today), 'days');
  return RELATIVE_DAY_LABELS[dayOffset] ?? formatDate(value, timeZone);
}

export function formatTimeAgo(value) {
  const elapsed = moment.duration(moment().diff(value));
  if (elapsed.asMinutes() < 1) {
    return 'Just now';
  }
  if (elapsed.asHours() < 1) {
    return `${elapsed.minutes()}m ago`;
  }
  if (elapsed.asDays() < 1) {
    return `${elapsed.hours()}h ago`;
  }
  return elapsed.asDays() < 7 ? `${elapsed.days()}d ago` : formatDate(value);
}

export function formatDuration(totalMinutes) {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} hr` : `${hours} hr ${minutes} min`;
}
