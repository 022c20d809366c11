import { expect, test } from 'vitest';
import { catalog } from './catalog';
import { getTranslator } from './index';

function listPlaceholders(message) {
  const names = [...message.matchAll(/{{(\w+)/g)].map((match) => match[1]);
  return [...new Set(names)].filter((name) => name !== 'count').sort();
}

test('both languages of every message use the same placeholders', () => {
  for (const [area, messages] of Object.entries(catalog)) {
    for (const [key, { en, ko }] of Object.entries(messages)) {
      expect(listPlaceholders(ko), `${area}.${key}`).toEqual(listPlaceholders(en));
    }
  }
});

test('placeholder syntax inside a value stays text', () => {
  const text = getTranslator('en').t('gauge.previewTitle', {
    name: '{{percent, percent}} $& $t(common.back)',
    percent: 5,
  });
  expect(text).toBe('{{percent, percent}} $& $t(common.back) is 5.0% of the way to a subway ad');
});

test('English ranks use ordinal suffixes', () => {
  expect([1, 2, 3, 4, 11, 12, 21, 113].map(getTranslator('en').format.rank)).toEqual([
    '1st',
    '2nd',
    '3rd',
    '4th',
    '11th',
    '12th',
    '21st',
    '113th',
  ]);
});
