import * as yup from 'yup';

import { getFormat, getStart, parseFee } from './eventForm';

export const MAX_COURT_COUNT = 64;
const MAX_FEE_CENTS = 500_000;
const MAX_CAPACITY = 256;
const MAX_ROUND_ROBIN_CAPACITY = 32;

/** Returns the message for an invalid capacity, otherwise null. */
export function findCapacityError(values) {
  const format = getFormat(values);
  const capacity = Number(values.capacity);
  const minimum = format === 'pool_play' ? 3 : 2;
  const maximum = format === 'round_robin' ? MAX_ROUND_ROBIN_CAPACITY : MAX_CAPACITY;
  const isValid = Number.isInteger(capacity) && capacity >= minimum && capacity <= maximum;
  return isValid ? null : `Enter a number from ${minimum} to ${maximum} for this format.`;
}

function isStartValid(_time, { parent, options }) {
  const start = getStart(parent);
  const { event } = options.context;
  return start.isAfter() || (Boolean(event) && start.isSame(event.startAt, 'minute'));
}

/** Validates with the context `{event}`: the event being edited, if any. */
export const eventSchema = yup.object({
  name: yup.string().trim().required('Give your event a name.'),
  court: yup
    .mixed()
    .nullable()
    .when('venueKind', { is: 'court', then: (court) => court.required('Choose a court.') }),
  address: yup
    .string()
    .trim()
    .when('venueKind', { is: 'address', then: (text) => text.required('Enter the address.') }),
  time: yup.string().test('future', 'Pick a date and time in the future.', isStartValid),
  capacity: yup.string().test('range', (_capacity, { parent, createError }) => {
    const message = findCapacityError(parent);
    return message ? createError({ message }) : true;
  }),
  fee: yup
    .string()
    .test('amount', 'Enter an amount like 12.50.', (fee) => parseFee(fee) !== null)
    .test('maximum', 'The fee can be up to $5,000.', (fee) => parseFee(fee) <= MAX_FEE_CENTS),
});
