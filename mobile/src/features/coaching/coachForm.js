import * as yup from 'yup';
import { formatMoneyInput, parseMoney } from '../../utils/money';

const MAX_PRICE_CENTS = 100_000;

function buildTextRule(requiredMessage, maxLength) {
  return yup
    .string()
    .trim()
    .required(requiredMessage)
    .max(maxLength, `Keep it to ${maxLength} characters.`);
}

export const coachSchema = yup.object({
  certification: buildTextRule('Enter your certification.', 120),
  bio: buildTextRule('Tell players how you coach.', 1000),
  specialities: yup.array().min(1, 'Pick at least one.').max(5, 'Pick up to 5.'),
  surfaces: yup.array().min(1, 'Pick at least one.'),
  locationName: buildTextRule('Say where you coach.', 120),
  city: yup.object().required('Choose a city.'),
  price: yup
    .string()
    .test('amount', 'Enter a price, such as 55.', (text) => parseMoney(text) !== null)
    .test('maximum', 'The most is $1,000 an hour.', (text) => parseMoney(text) <= MAX_PRICE_CENTS),
});

export function buildFormValues(profile, homeCity) {
  return {
    certification: profile?.certification ?? '',
    bio: profile?.bio ?? '',
    specialities: profile?.specialities ?? [],
    surfaces: profile?.surfaces ?? ['sand'],
    locationName: profile?.locationName ?? '',
    city: profile?.city ?? homeCity,
    price: profile ? formatMoneyInput(profile.pricePerHourCents) : '',
    paymentMode: profile?.paymentMode ?? 'in_app',
    offersTrial: profile?.offersTrial ?? true,
  };
}

export function buildCoachUpdate({ city, price, paymentMode, ...fields }, canPayInApp) {
  return {
    ...fields,
    cityId: city.id,
    pricePerHourCents: parseMoney(price),
    paymentMode: canPayInApp ? paymentMode : 'in_person',
  };
}
