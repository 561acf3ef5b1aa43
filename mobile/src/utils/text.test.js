import { formatOrdinal, matchesSearch } from './text';

it.each([
  [1, '1st'],
  [3, '3rd'],
  [11, '11th'],
  [22, '22nd'],
  [113, '113th'],
])('formats %i as %s', (number, expected) => {
  expect(formatOrdinal(number)).toBe(expected);
});

it.each([
  ['San José', ' JOSE '],
  ['Winston-Salem, NC', 'winston salem nc'],
  ["St. Mary's Park", 'st marys'],
])('finds %p with the query %p', (text, query) => {
  expect(matchesSearch(text, query)).toBe(true);
});

it('requires every word of the query', () => {
  expect(matchesSearch('Raleigh', 'raleigh durham')).toBe(false);
});
