import { formatMoney, formatPrice, parseMoney } from './money';

it.each([
  [1250, '$12.50'],
  [1200, '$12'],
  [5, '$0.05'],
  [123456789, '$1,234,567.89'],
  [-300, '−$3'],
])('formats %i cents as %s', (cents, expected) => {
  expect(formatMoney(cents)).toBe(expected);
});

it('formats a price of zero as Free', () => {
  expect(formatPrice(0)).toBe('Free');
});

it.each([
  ['$12.50', 1250],
  [' $ 1,200.5 ', 120050],
  ['12,50', 1250],
  ['.5', 50],
  ['12.', 1200],
  ['19.99', 1999],
  ['0', 0],
])('parses %p as %i cents', (text, expected) => {
  expect(parseMoney(text)).toBe(expected);
});

it.each(['', '$', 'ten', '-5', '1.234', '1e3', '1,2,3', null])('rejects %p', (text) => {
  expect(parseMoney(text)).toBeNull();
});
