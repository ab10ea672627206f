import { en } from '@/constants/locales/en';
import { tr } from '@/constants/locales/tr';

const flattenMessages = (messages, prefix = '') =>
  Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );

const listKeys = (messages) =>
  flattenMessages(messages)
    .map(([key]) => key)
    .sort();

const mapPlaceholders = (messages) =>
  Object.fromEntries(
    flattenMessages(messages)
      .filter(([key]) => !key.endsWith('_one'))
      .map(([key, text]) => [key, [...new Set(text.match(/{{\w+/g))].sort()]),
  );

test('Turkish and English have the same keys', () => {
  expect(listKeys(tr)).toEqual(listKeys(en));
});

test('each message has the same placeholders in both languages', () => {
  expect(mapPlaceholders(tr)).toEqual(mapPlaceholders(en));
});
