import { parseApiUrl } from './apiUrl';

test('a release build accepts HTTPS', () => {
  expect(parseApiUrl('https://slots.example', { allowsHttp: false })).toBe('https://slots.example');
});

test.each(['http://slots.example', '', undefined])('a release build refuses %j', (value) => {
  expect(() => parseApiUrl(value, { allowsHttp: false })).toThrow('EXPO_PUBLIC_API_URL must start with https://');
});

test('a development build accepts HTTP', () => {
  expect(parseApiUrl('http://127.0.0.1:8080', { allowsHttp: true })).toBe('http://127.0.0.1:8080');
});
