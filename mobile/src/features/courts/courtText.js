import { formatDuration, formatIsoDate, moment, toZonedMoment } from '../../utils/dates';
import { formatPrice } from '../../utils/money';

export const AMENITY_OPTIONS = [
  { value: 'lights', label: 'Lights', icon: 'lightbulb-on-outline' },
  { value: 'nets', label: 'Nets provided', icon: 'grid' },
  { value: 'parking', label: 'Parking', icon: 'parking' },
  { value: 'restrooms', label: 'Restrooms', icon: 'human-male-female' },
  { value: 'water', label: 'Water', icon: 'water-outline' },
];

export const WEEKDAY_LABELS = {
  mon: 'Monday',
  tue: 'Tuesday',
  wed: 'Wednesday',
  thu: 'Thursday',
  fri: 'Friday',
  sat: 'Saturday',
  sun: 'Sunday',
};

export function listAmenities(court) {
  return AMENITY_OPTIONS.filter(({ value }) => court.amenities.includes(value));
}

export function formatAddress(court) {
  return [court.address, court.city].filter(Boolean).join(', ');
}

function formatShortTime(time) {
  return time.format(time.minutes() === 0 ? 'h A' : 'h:mm A');
}

export function formatDailyHours(dailyHours) {
  if (!dailyHours) {
    return 'Closed';
  }
  if (dailyHours[0] === '00:00' && dailyHours[1] === '00:00') {
    return 'Open 24 hours';
  }
  return dailyHours.map((clockTime) => formatShortTime(moment.utc(clockTime, 'HH:mm'))).join(' – ');
}

/** Returns `{isOpen, label, detail}` at `now`. `isOpen` is null when it is not known. */
export function getOpenStatus({ hours, hoursNote, openPeriods, timeZone }, now) {
  if (!hours) {
    return { isOpen: null, label: hoursNote ?? 'Hours not listed' };
  }
  const period = openPeriods.find(({ end }) => Date.parse(end) > now);
  if (!period) {
    // Periods that have all ended come from an old cached response.
    return openPeriods.length > 0
      ? { isOpen: null, label: 'Check hours' }
      : { isOpen: false, label: 'Closed' };
  }
  const start = toZonedMoment(period.start, timeZone);
  const end = toZonedMoment(period.end, timeZone);
  if (start.isAfter(now)) {
    const opensToday = formatIsoDate(start, timeZone) === formatIsoDate(now, timeZone);
    const weekday = opensToday ? '' : start.format('ddd ');
    return { isOpen: false, label: 'Closed', detail: `until ${weekday}${formatShortTime(start)}` };
  }
  const detail = end.diff(now, 'hours') >= 24 ? '24 hours' : `until ${formatShortTime(end)}`;
  return { isOpen: true, label: 'Open', detail };
}

export function getAccessBadge(court, { showsPrice = false } = {}) {
  if (!court.isReservable) {
    return { label: 'Open play', tone: 'success' };
  }
  const price = showsPrice && court.isBookable ? ` · ${formatPrice(court.pricePerSlotCents)}` : '';
  return { label: `Reservable${price}`, tone: 'accent' };
}

export function formatSlotUnit(slotMinutes) {
  return slotMinutes === 60 ? 'per hour' : `per ${formatDuration(slotMinutes)}`;
}
