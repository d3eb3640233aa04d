import { calculateEarliestReachableTime, parseKmRemaining } from './position';
import cases from '../../../server/testdata/reachability.json';

test.each(cases)(
  'calculateEarliestReachableTime: $name',
  ({ positionMode, kmRemaining, avgSpeedKmh, expectedMinutes }) => {
    expect(calculateEarliestReachableTime(0, { positionMode, kmRemaining }, avgSpeedKmh)).toBe(
      expectedMinutes * 60_000,
    );
  },
);

test.each([
  ['1', 1],
  ['3000', 3000],
  [' 240 km ', 240],
  ['1.200', 1200],
])('parseKmRemaining reads "%s" as %d', (input, expected) => {
  expect(parseKmRemaining(input)).toBe(expected);
});

test.each(['', '0', '3001', '-5', '12,5', '0.500', '1e3'])('parseKmRemaining refuses "%s"', (input) => {
  expect(parseKmRemaining(input)).toBeNull();
});
