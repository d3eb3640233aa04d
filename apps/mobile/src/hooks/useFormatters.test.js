import { formatDuration } from './useFormatters';

test.each([
  [1, '1 min'],
  [240, '4 h'],
  [86, '1 h 26 min'],
  [3005, '2 d 2 h'],
])('formatDuration formats %d minutes as %s', (totalMinutes, expectedText) => {
  expect(formatDuration(totalMinutes)).toBe(expectedText);
});
