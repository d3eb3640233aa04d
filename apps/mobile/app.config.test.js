import createConfig from './app.config';

beforeAll(() => {
  process.env.NODE_ENV = 'production';
});

afterAll(() => {
  process.env.NODE_ENV = 'test';
});

test('a release build accepts an HTTPS address', () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://slots.example';

  expect(createConfig().name).toBe('Arribo');
});

test.each(['http://slots.example', ''])('a release build refuses the address "%s"', (apiUrl) => {
  process.env.EXPO_PUBLIC_API_URL = apiUrl;

  expect(createConfig).toThrow(`must start with https:// in a release build, got "${apiUrl}"`);
});
