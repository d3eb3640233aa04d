import { en } from './en';
import { es } from './es';

function extractPlaceholders(translations) {
  if (typeof translations === 'string') return translations.match(/{{\w+}}/g)?.sort();
  return Object.fromEntries(Object.entries(translations).map(([key, value]) => [key, extractPlaceholders(value)]));
}

test('each Spanish string has the placeholders of its English string', () => {
  expect(extractPlaceholders(es)).toEqual(extractPlaceholders(en));
});
