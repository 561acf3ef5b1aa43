import { addWindows, buildEndOptions, findWindowLimitError } from './weeklyWindows';

it('merges a new window with the one it overlaps', () => {
  const windows = [{ weekday: 0, startMinute: 540, endMinute: 660 }];

  expect(addWindows(windows, { weekdays: [0, 2], startMinute: 600, endMinute: 720 })).toEqual([
    { weekday: 0, startMinute: 540, endMinute: 720 },
    { weekday: 2, startMinute: 600, endMinute: 720 },
  ]);
});

it('offers midnight as the last end time', () => {
  expect(buildEndOptions(23 * 60 + 30)).toEqual([{ value: 1440, label: '12:00 AM' }]);
});

it('names a day with more than four windows', () => {
  const windows = Array.from({ length: 5 }, () => ({ weekday: 1 }));

  expect(findWindowLimitError(windows)).toBe('Tuesday already has 4 sets of hours.');
});
