import { DEFAULT_HISTORY_RANGE, getRangeParams } from './historyRange';
import { parseLocalTime } from './testing/factories';

const now = parseLocalTime('22:30');

test('the default range sends no dates', () => {
  expect(getRangeParams(DEFAULT_HISTORY_RANGE, now)).toEqual({});
});

test('a preset counts today in Buenos Aires, and sends no end', () => {
  expect(getRangeParams({ kind: 'preset', dayCount: 7 }, now)).toEqual({ from: '2027-03-03' });
});

test('a custom range sends both ends', () => {
  const dates = { from: '2027-03-10', to: '2027-03-31' };

  expect(getRangeParams({ kind: 'custom', ...dates }, now)).toEqual(dates);
});
