/** Conversions between an event, the editor's form values and the request body. */
import { formatIsoDate, moment, toZonedMoment } from '../../utils/dates';
import { formatMoneyInput, parseMoney } from '../../utils/money';

export const DEFAULT_DRAW_OPTIONS = {
  seedingMethod: 'rating',
  hasThirdPlaceMatch: false,
  finalFormat: 'grand_final',
  poolSize: 4,
  goldCountPerPool: 2,
  hasSilverBracket: false,
  tiebreak: 'usav',
  hasReferees: true,
  allowsPlayerScoring: false,
  poolScoring: null,
  bracketScoring: null,
  poolMatchMinutes: 45,
  bracketMatchMinutes: 45,
  matchesPerDate: 1,
  playoffSize: null,
};

const DEFAULT_RECURRENCE = { frequency: 'weekly', weekCount: 8 };
const DAYS_TO_DEFAULT_START = 7;

export function buildDefaultValues(homeCity) {
  return {
    type: 'tournament',
    name: '',
    description: '',
    division: 'BB',
    skillLevel: 'intermediate',
    category: 'coed',
    surface: 'sand',
    venueKind: 'court',
    court: null,
    address: '',
    city: homeCity,
    date: formatIsoDate(moment().add(DAYS_TO_DEFAULT_START, 'days').isoWeekday(6)),
    time: '09:00',
    recurrence: DEFAULT_RECURRENCE,
    courtCount: 2,
    teamSize: 2,
    capacity: '16',
    fee: '',
    paymentMode: 'in_app',
    format: 'single_elimination',
    drawOptions: DEFAULT_DRAW_OPTIONS,
  };
}

export function buildEditValues(event, homeCity) {
  const { courtId, cityId, venueText, timeZone } = event;
  const start = toZonedMoment(event.startAt, timeZone);
  return {
    type: event.type,
    name: event.name,
    description: event.description,
    division: event.division,
    skillLevel: event.skillLevel,
    category: event.category,
    surface: event.surface,
    venueKind: courtId ? 'court' : 'address',
    court: courtId && { id: courtId, name: venueText, timeZone },
    address: courtId ? '' : venueText,
    city: cityId ? { id: cityId, name: event.city, timeZone } : homeCity,
    date: start.format('YYYY-MM-DD'),
    time: start.format('HH:mm'),
    recurrence: event.recurrence ?? DEFAULT_RECURRENCE,
    courtCount: event.courtCount,
    teamSize: event.teamSize,
    capacity: String(event.capacity),
    fee: event.feeCents > 0 ? formatMoneyInput(event.feeCents) : '',
    paymentMode: event.paymentMode,
    format: event.format ?? 'single_elimination',
    drawOptions: event.drawOptions,
  };
}

/** Copies `event`. A start in the past moves to the next future date with the same weekday. */
export function buildDuplicateValues(event, homeCity) {
  const start = toZonedMoment(event.startAt, event.timeZone);
  if (start.isBefore()) {
    start.add(moment().diff(start, 'weeks') + 1, 'weeks');
  }
  return buildEditValues({ ...event, startAt: start }, homeCity);
}

export function getTimeZone({ venueKind, court, city }) {
  return (venueKind === 'court' && court ? court : city).timeZone;
}

export function getStart(values) {
  return moment.tz(`${values.date} ${values.time}`, getTimeZone(values));
}

export function getFormat({ type, format }) {
  return { tournament: format, league: 'round_robin', pickup: null }[type];
}

export function getRegistersTeams({ type, teamSize }) {
  return type !== 'pickup' && teamSize > 1;
}

/** Returns null if `fee` is not an amount. An empty fee is 0. */
export function parseFee(fee) {
  return fee.trim() === '' ? 0 : parseMoney(fee);
}

/** `event` is the event being edited, if any. */
export function buildEventInput(values, event) {
  const { type, venueKind } = values;
  const start = getStart(values);
  const venue =
    venueKind === 'court'
      ? { courtId: values.court?.id }
      : { venueText: values.address, cityId: values.city.id };
  return {
    type,
    name: values.name,
    description: values.description,
    division: values.division,
    skillLevel: values.skillLevel,
    category: values.category,
    surface: values.surface,
    ...venue,
    courtCount: values.courtCount,
    // The form has no seconds, so an unchanged start is sent as it was received.
    startAt: event && start.isSame(event.startAt, 'minute') ? event.startAt : start.toISOString(),
    recurrence: type === 'league' ? values.recurrence : null,
    format: getFormat(values),
    drawOptions: values.drawOptions,
    teamSize: values.teamSize,
    capacity: Number(values.capacity),
    feeCents: parseFee(values.fee),
    paymentMode: values.paymentMode,
  };
}
