import * as yup from 'yup';
import { formatMoneyInput, parseMoney } from '../../utils/money';
import { WEEKDAY_LABELS } from './courtText';

const WEEKDAYS = Object.keys(WEEKDAY_LABELS);
const DEFAULT_DAILY_HOURS = ['08:00', '22:00'];
const DEFAULT_SLOT_MINUTES = 60;
const MIN_PRICE_CENTS = 50;
const MAX_PRICE_CENTS = 100_000;
const COORDINATES_PATTERN = /^\(?\s*(-?\d+(?:\.\d+)?)\s*[,\s]\s*(-?\d+(?:\.\d+)?)\s*\)?$/;

/** Parses "35.78, -78.64", as maps apps copy it. Returns null for any other text. */
function parseCoordinates(text) {
  const match = COORDINATES_PATTERN.exec(text.trim().replace(/[−–]/g, '-'));
  const [lat, lng] = match ? match.slice(1).map(Number) : [];
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}

function mapWeekdays(getValue) {
  return Object.fromEntries(WEEKDAYS.map((weekday) => [weekday, getValue(weekday)]));
}

/** With `hoursMode` "daily", Monday's fields hold the hours of every day. */
function buildHours({ hoursMode, days }) {
  if (hoursMode === 'unknown') {
    return null;
  }
  return mapWeekdays((weekday) => {
    const day = hoursMode === 'daily' ? { ...days.mon, isOpen: true } : days[weekday];
    return day.isOpen ? [day.openTime, day.closeTime] : null;
  });
}

function getHoursMode(hours) {
  if (!hours) {
    return 'unknown';
  }
  const isUniform = WEEKDAYS.every((weekday) => String(hours[weekday]) === String(hours.mon));
  return hours.mon && isUniform ? 'daily' : 'weekly';
}

function findOverlappingWeekday(hours) {
  return WEEKDAYS.find((weekday, index) => {
    const [day, nextDay] = [hours[weekday], hours[WEEKDAYS[(index + 1) % WEEKDAYS.length]]];
    return day && nextDay && nextDay[0] < day[1] && day[1] <= day[0];
  });
}

function validateHours(hoursMode, { parent, createError }) {
  const hours = buildHours(parent);
  if (!hours) {
    return (
      !(parent.isReservable && parent.takesBookings) ||
      createError({ message: 'Set the hours to take bookings in the app.' })
    );
  }
  const weekday = findOverlappingWeekday(hours);
  return (
    !weekday ||
    createError({ message: `${WEEKDAY_LABELS[weekday]} closes after the next day opens.` })
  );
}

function isValidPrice(text, { parent }) {
  const cents = parseMoney(text);
  const isInRange = cents === 0 || (cents >= MIN_PRICE_CENTS && cents <= MAX_PRICE_CENTS);
  return isInRange || !(parent.isReservable && parent.takesBookings);
}

export const courtSchema = yup.object({
  name: yup.string().trim().required('Enter a name.'),
  city: yup.object().required('Choose a city.'),
  coordinates: yup
    .string()
    .test('coordinates', 'Enter latitude and longitude, like 35.7796, -78.6382.', (text) =>
      Boolean(parseCoordinates(text)),
    ),
  phone: yup
    .string()
    .trim()
    .test(
      'phone',
      'Enter a 10-digit phone number.',
      (text) => !text || /^1?[2-9]\d{9}$/.test(text.replace(/\D/g, '')),
    ),
  website: yup
    .string()
    .trim()
    .matches(/^(https?:\/\/)?[^\s/:]+\.[^\s/:]+(\/\S*)?$/i, {
      message: 'Enter a web address, like raleighnc.gov.',
      excludeEmptyString: true,
    }),
  hoursMode: yup.string().test('hours', validateHours),
  price: yup.string().test('price', 'Enter 0, or a price from $0.50 to $1,000.', isValidPrice),
});

export function toFormValues(court) {
  const takesBookings = court?.pricePerSlotCents != null && court.slotMinutes !== null;
  return {
    name: court?.name ?? '',
    surface: court?.surface ?? 'sand',
    courtCount: court?.courtCount ?? 0,
    description: court?.description ?? '',
    amenities: court?.amenities ?? [],
    address: court?.address ?? '',
    city: court ? { name: court.city, state: court.state, timeZone: court.timeZone } : null,
    coordinates: court ? `${court.lat}, ${court.lng}` : '',
    phone: court?.phone ?? '',
    website: court?.website ?? '',
    hoursMode: getHoursMode(court?.hours),
    days: mapWeekdays((weekday) => {
      const [openTime, closeTime] = court?.hours?.[weekday] ?? DEFAULT_DAILY_HOURS;
      return { isOpen: court?.hours?.[weekday] !== null, openTime, closeTime };
    }),
    hoursNote: court?.hoursNote ?? '',
    isReservable: court?.isReservable ?? false,
    takesBookings,
    slotMinutes: court?.slotMinutes ?? DEFAULT_SLOT_MINUTES,
    price: takesBookings ? formatMoneyInput(court.pricePerSlotCents) : '',
    isRetired: court?.isRetired ?? false,
  };
}

export function toCourtInput(values) {
  const { city, coordinates, hoursMode, days, takesBookings, price, ...fields } = values;
  const isBookable = values.isReservable && takesBookings;
  return {
    ...fields,
    ...parseCoordinates(coordinates),
    city: city.name,
    state: city.state,
    timeZone: city.timeZone,
    courtCount: values.courtCount || null,
    hours: buildHours({ hoursMode, days }),
    slotMinutes: isBookable ? values.slotMinutes : null,
    pricePerSlotCents: isBookable ? parseMoney(price) : null,
  };
}
