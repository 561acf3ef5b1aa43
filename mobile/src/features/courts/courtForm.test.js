import { courtSchema, toCourtInput, toFormValues } from './courtForm';
import { buildBookableCourt, buildHours } from './testFactories';

const VALUES = toFormValues(buildBookableCourt());
// The form sends these as empty strings, which the server stores as null.
const BLANK_FIELDS = { description: null, phone: null, website: null, hoursNote: null };

it('converts a court to form values and back without change', () => {
  const court = buildBookableCourt({ hours: buildHours(['11:00', '02:00'], { mon: null }) });
  expect(court).toMatchObject({ ...toCourtInput(toFormValues(court)), ...BLANK_FIELDS });
});

it.each([
  [{ price: ' $12.50' }, { pricePerSlotCents: 1250 }],
  [{ coordinates: '(35.5,−78.25)' }, { lat: 35.5, lng: -78.25 }],
  [{ takesBookings: false }, { slotMinutes: null, pricePerSlotCents: null }],
])('converts the typed values %j', (values, expectedFields) => {
  expect(toCourtInput(courtSchema.validateSync({ ...VALUES, ...values }))).toMatchObject(
    expectedFields,
  );
});

it.each([
  [{ coordinates: '135, -78' }, /latitude and longitude/],
  [{ phone: '555-0142' }, /10-digit/],
  [{ website: 'not a site' }, /web address/],
  [{ price: '' }, /price from/],
  [{ price: '0.25' }, /price from/],
  [{ hoursMode: 'unknown' }, /Set the hours/],
  [
    toFormValues(buildBookableCourt({ hours: buildHours(undefined, { fri: ['18:00', '09:00'] }) })),
    /Friday closes after/,
  ],
])('rejects invalid values, case %#', (values, expectedMessage) => {
  expect(() => courtSchema.validateSync({ ...VALUES, ...values })).toThrow(expectedMessage);
});
