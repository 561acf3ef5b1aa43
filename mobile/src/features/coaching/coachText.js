import { formatDate, formatTime, moment, toZonedMoment } from '../../utils/dates';

const WEEKDAY_ONLY_DAY_COUNT = 6;

export const SPECIALITY_LABELS = {
  serving: 'Serving',
  passing: 'Passing',
  setting: 'Setting',
  attacking: 'Attacking',
  blocking: 'Blocking',
  defense: 'Defense',
  shot_selection: 'Shot selection',
  strategy: 'Strategy',
  beginners: 'Beginners',
  juniors: 'Juniors',
};

/** Formats a future time as "Today 6:00 PM" or "Tue 6:00 PM", with the date from a week away. */
export function formatUpcomingTime(time, timeZone) {
  const zonedTime = toZonedMoment(time, timeZone);
  const clockTime = formatTime(time, timeZone);
  if (zonedTime.isSame(moment(), 'day')) {
    return `Today ${clockTime}`;
  }
  if (zonedTime.diff(moment(), 'days') < WEEKDAY_ONLY_DAY_COUNT) {
    return `${zonedTime.format('ddd')} ${clockTime}`;
  }
  return `${formatDate(time, timeZone)}, ${clockTime}`;
}

export function formatNextFreeTime({ nextFreeAt, timeZone }) {
  return nextFreeAt ? `Next free: ${formatUpcomingTime(nextFreeAt, timeZone)}` : 'No open times';
}

export function getPriceUnit({ pricePerHourCents }) {
  return pricePerHourCents > 0 ? 'per hour' : null;
}
