import { plainCharacters } from './text';

const PHONE_LIKE = /^[\s\-+()]*\d[\d\s\-+()]*$/;
const NATIONAL_NUMBER_DIGITS = 10;

/** Folds letter case in any script, and accents on Latin letters only: other scripts' marks are vowels. */
export function fold(text: string): string {
  return plainCharacters(text)
    .toUpperCase()
    .toLowerCase()
    .normalize('NFD')
    .replace(/([a-z])[\u0300-\u036f]+/g, '$1')
    .replace(/ς/g, 'σ')
    .replace(/[‘’]/g, "'");
}

const withoutSeparators = (phone: string) => phone.replace(/[\s\-+()]/g, '');

/** What a customer is found by. It starts with the name, so it also sorts the list. */
export function customerSearchKey(customer: { name: string; village: string | null; phone: string | null }): string {
  return fold([customer.name, customer.village ?? '', withoutSeparators(customer.phone ?? '')].join('\n'));
}

/**
 * The ways to read a search. A key matches when it holds every word of any one reading.
 * "098765 43210" is two words, and also a phone number with its prefix dropped.
 */
export function searchReadings(typed: string): string[][] {
  const text = fold(typed).trim();
  if (!text) return [];
  if (!PHONE_LIKE.test(text)) return [text.split(/\s+/)];
  return [[text], [withoutSeparators(text).slice(-NATIONAL_NUMBER_DIGITS)]];
}
