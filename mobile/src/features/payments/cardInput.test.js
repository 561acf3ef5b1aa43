import { buildCard, cardSchema, formatCardNumberInput, formatExpiryInput } from './cardInput';

const VALID_VALUES = { number: '4242 4242 4242 4242', expiry: '08/60', cvc: '123' };

it.each([
  ['4242-4242-4242-4242', '4242 4242 4242 4242'],
  [' 42424', '4242 4'],
  ['378282246310005', '3782 822463 10005'],
  ['abc', ''],
])('formats the card number %j as %j', (text, expected) => {
  expect(formatCardNumberInput(text)).toBe(expected);
});

it.each([
  ['829', '08/29'],
  ['1/29', '01/29'],
  ['1229', '12/29'],
  ['08 / 2029', '08/29'],
  ['08/', '08'],
])('formats the expiry %j as %j', (text, expected) => {
  expect(formatExpiryInput(text)).toBe(expected);
});

it.each([
  [{ number: '4242 4242' }, 'Enter the full number on your card.'],
  [{ expiry: '13/60' }, 'Enter it like 08/29.'],
  [{ expiry: '01/21' }, 'This card has expired.'],
  [{ cvc: '12' }, 'Enter 3 or 4 digits.'],
])('rejects %j', async (overrides, message) => {
  await expect(cardSchema.validate({ ...VALID_VALUES, ...overrides })).rejects.toThrow(message);
});

it('builds the card that the processor tokenizes', () => {
  expect(buildCard(VALID_VALUES)).toEqual({
    number: '4242424242424242',
    expiryMonth: 8,
    expiryYear: 2060,
    cvc: '123',
  });
});
