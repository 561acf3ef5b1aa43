import { toggleSlot } from './slotSelection';

function buildPeriod(startHour, endHour = startHour + 1) {
  return { startAt: `2027-03-05T${startHour}:00:00Z`, endAt: `2027-03-05T${endHour}:00:00Z` };
}

it.each([
  ['starts a selection', null, 14, buildPeriod(14)],
  ['extends the end', buildPeriod(14), 15, buildPeriod(14, 16)],
  ['extends the start', buildPeriod(14), 13, buildPeriod(13, 15)],
  ['replaces a selection that it does not adjoin', buildPeriod(14), 17, buildPeriod(17)],
  ['removes the first slot', buildPeriod(14, 17), 14, buildPeriod(15, 17)],
  ['truncates at an inner slot', buildPeriod(14, 17), 15, buildPeriod(14)],
  ['clears the only slot', buildPeriod(14), 14, null],
])('%s', (_title, selection, pressedHour, expectedSelection) => {
  expect(toggleSlot(selection, buildPeriod(pressedHour))).toEqual(expectedSelection);
});
