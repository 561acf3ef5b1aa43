import { moment } from '../../utils/dates';

const MINUTES_PER_DAY = 24 * 60;
const STEP_MINUTES = 30;
const MAX_WINDOWS_PER_DAY = 4;

// The index is the API's weekday.
export const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];

function formatMinute(minuteOfDay) {
  return moment.utc(0).add(minuteOfDay, 'minutes').format('h:mm A');
}

export function formatWindow({ startMinute, endMinute }) {
  return `${formatMinute(startMinute)} – ${formatMinute(endMinute)}`;
}

export function buildStartOptions() {
  return Array.from({ length: MINUTES_PER_DAY / STEP_MINUTES }, (_, index) => ({
    value: index * STEP_MINUTES,
    label: formatMinute(index * STEP_MINUTES),
  }));
}

export function buildEndOptions(startMinute) {
  return buildStartOptions()
    .filter(({ value }) => value >= startMinute)
    .map(({ value }) => ({
      value: value + STEP_MINUTES,
      label: formatMinute(value + STEP_MINUTES),
    }));
}

function mergeWindows(windows) {
  const sortedWindows = [...windows].sort(
    (first, second) => first.weekday - second.weekday || first.startMinute - second.startMinute,
  );
  const mergedWindows = [];
  for (const window of sortedWindows) {
    const previous = mergedWindows.at(-1);
    if (previous?.weekday === window.weekday && window.startMinute <= previous.endMinute) {
      previous.endMinute = Math.max(previous.endMinute, window.endMinute);
    } else {
      mergedWindows.push({ ...window });
    }
  }
  return mergedWindows;
}

/** Adds one window on each of `weekdays`, merging those that overlap or touch. */
export function addWindows(windows, { weekdays, startMinute, endMinute }) {
  const newWindows = weekdays.map((weekday) => ({ weekday, startMinute, endMinute }));
  return mergeWindows([...windows, ...newWindows]);
}

/** Returns the message for a day that has too many windows, or null. */
export function findWindowLimitError(windows) {
  const fullDayName = WEEKDAY_NAMES.find(
    (_, weekday) =>
      windows.filter((window) => window.weekday === weekday).length > MAX_WINDOWS_PER_DAY,
  );
  return fullDayName ? `${fullDayName} already has ${MAX_WINDOWS_PER_DAY} sets of hours.` : null;
}

export function summarizeWindows(windows) {
  const dayNames = WEEKDAY_NAMES.filter((_, weekday) =>
    windows.some((window) => window.weekday === weekday),
  );
  if (dayNames.length === 0) {
    return 'No hours yet';
  }
  return dayNames.length === WEEKDAY_NAMES.length
    ? 'Every day'
    : dayNames.map((name) => name.slice(0, 3)).join(', ');
}
