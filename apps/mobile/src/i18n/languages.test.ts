import { readdirSync } from 'node:fs';
import { changeLanguage, t } from 'i18next';
import { afterEach, describe, expect, test } from 'vitest';
import { LANGUAGES } from '.';
import { at } from '../../../../packages/core/test/testMill';
import { formatDateTime, formatPeriod, formatTime } from './dates';
import * as catalogues from './languages';

const flattened = (words, path = '') =>
  Object.entries(words).flatMap(([key, value]) =>
    typeof value === 'string' ? [[path + key, value]] : flattened(value, `${path}${key}.`),
  );

const english = new Map(flattened(catalogues.en));

const placeholdersOf = (text) => [...new Set(text.match(/{{.*?}}|[{}]/g))].sort();

afterEach(() => changeLanguage('en'));

test('every folder of words is a language that the app offers', () => {
  const folders = readdirSync(import.meta.dirname, { withFileTypes: true }).filter((entry) => entry.isDirectory());
  expect(folders.map(({ name }) => name)).toEqual([...LANGUAGES].sort());
});

describe.each(LANGUAGES.filter((language) => language !== 'en'))('%s', (language) => {
  const words = flattened(catalogues[language]);

  test('has the keys and the placeholders of the English', () => {
    // English may write its "one" as 1. In other languages that form also stands for 0.
    const wanted = [...english.keys()].map((key) => [key, placeholdersOf(english.get(key.replace(/_one$/, '_other')))]);
    const found = words.map(([key, text]) => [key, placeholdersOf(text)]);
    expect(Object.fromEntries(found)).toEqual(Object.fromEntries(wanted));
  });

  test('writes digits as 0 to 9', () => {
    expect(words.filter(([, text]) => /(?![0-9])\p{Nd}/u.test(text))).toEqual([]);
  });
});

test('Hindi has Latin letters only in placeholders, examples and technical names', () => {
  const allowed = /{{\w+}}|\b(PIN|UPI|SMS|ID|CSV|JSON|UTF|GB|MB|PUBLIC_URL|https|mill\.example\.com|\w+@\w+)\b/g;
  const sentences = flattened(catalogues.hi).filter(([key]) => !key.startsWith('dateFormats.'));
  expect(sentences.filter(([, text]) => /[a-z]/i.test(text.replace(allowed, '')))).toEqual([]);
});

test('a Hindi time names its part of the day, and English comes back as it was', async () => {
  const times = ['00:05', '03:59', '04:00', '11:59', '12:00', '15:59', '16:00', '19:59', '20:00'];
  const plain = (text) => text.replaceAll('\u00a0', ' ');
  const formatted = () => plain(times.map((time) => formatTime(at(`2026-10-01 ${time}`))).join(', '));
  await changeLanguage('hi');
  expect(formatted()).toBe(
    'रात 12:05, रात 3:59, सुबह 4:00, सुबह 11:59, दोपहर 12:00, दोपहर 3:59, शाम 4:00, शाम 7:59, रात 8:00',
  );
  expect(formatPeriod({ unit: 'day', day: '2026-10-01' })).toBe('गुरु, 1 अक्टूबर 2026');
  expect(plain(formatDateTime(at('2026-12-31 18:30')))).toBe('31 दिसंबर 2026, शाम 6:30');
  await changeLanguage('en');
  expect(formatted()).toBe('12:05 am, 3:59 am, 4:00 am, 11:59 am, 12:00 pm, 3:59 pm, 4:00 pm, 7:59 pm, 8:00 pm');
  expect(formatPeriod({ unit: 'day', day: '2026-10-01' })).toBe('Thu, 1 Oct 2026');
});

test('in Hindi, 0 takes the singular and is never called 1', async () => {
  await changeLanguage('hi');
  expect([0, 1, 2].map((count) => t('toCheck.banner', { count }))).toEqual([
    '0 बात जाँचनी है',
    '1 बात जाँचनी है',
    '2 बातें जाँचनी हैं',
  ]);
  expect(t('settings.signOutBody', { count: 0 })).toBe(catalogues.hi.settings.signOutBody_zero);
});
