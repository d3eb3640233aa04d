import { formatPlate, formatTaxpayerId, parseCtg, parsePlate, parseTaxpayerId } from './identifiers';
import cases from '../../../server/testdata/identifiers.json';

test.each(cases.taxpayerId)('parseTaxpayerId: $name', ({ input, expected }) => {
  expect(parseTaxpayerId(input)).toBe(expected);
});

test.each(cases.ctg)('parseCtg: $name', ({ input, expected }) => {
  expect(parseCtg(input)).toBe(expected);
});

test.each(cases.plate)('parsePlate: $name', ({ input, expected }) => {
  expect(parsePlate(input)).toBe(expected);
});

test('formatTaxpayerId separates the prefix and the check digit', () => {
  expect(formatTaxpayerId('20287654325')).toBe('20-28765432-5');
});

test.each([
  ['AB123CD', 'AB 123 CD'],
  ['KLM482', 'KLM 482'],
])('formatPlate groups %s as %s', (plate, expected) => {
  expect(formatPlate(plate)).toBe(expected);
});
