import createConfig from './app.config';

function loadConfig(environment) {
  jest.replaceProperty(process, 'env', { ...process.env, ...environment });
  return createConfig();
}

afterEach(() => jest.restoreAllMocks());

test('a release build accepts an HTTPS address', () => {
  expect(loadConfig({ NODE_ENV: 'production', EXPO_PUBLIC_API_URL: 'https://slots.example' }).name).toBe('Arribo');
});

test.each(['http://slots.example', ''])('a release build refuses the address "%s"', (apiUrl) => {
  expect(() => loadConfig({ NODE_ENV: 'production', EXPO_PUBLIC_API_URL: apiUrl })).toThrow('must start with https://');
});
