// What is stored to find a customer by, and what a search looks for in it.
import type { Customer } from '../rows/types';
import { fold, wordsOf } from './letters';
import { outlineOf, runTogether, soundsOf, type Sounds } from './sounds';

const PHONE_LIKE = /^[\s\-+()]*\d[\d\s\-+().]*$/;
const NATIONAL_NUMBER_DIGITS = 10;
/** India's code, or the 0 that is dialled before a number. */
const DIALLING_PREFIX = /^\(?(?:(?:\+|00)\s*91|91\s|0(?=[\d\s\-)]{3}))/;

export const isPhoneLike = (typed: string) => PHONE_LIKE.test(fold(typed).trim());

const withoutSeparators = (phone: string) => phone.replace(/[\s\-+().]/g, '');

/** The same for every way of writing one number. */
export const nationalNumberOf = (phone: string) =>
  withoutSeparators(fold(phone).trim().replace(DIALLING_PREFIX, '')).slice(-NATIONAL_NUMBER_DIGITS);

const soundsIn = (folded: string) =>
  wordsOf(folded)
    .map(soundsOf)
    .filter(({ sound }) => sound);

/** Each word between spaces, which no typed word holds. So a search can ask for the start of a word, or all of it. */
const spaced = (words: string[]) => ` ${words.join(' ')} `;

function keysOfName(words: Sounds[]) {
  const sounds = words.map(({ sound }) => sound);
  return { nameSound: runTogether(sounds), nameWords: spaced(sounds) };
}

/** A name's sound: as one word, and word by word. */
export const nameKeysOf = (name: string) => keysOfName(soundsIn(fold(name)));

function andAsOneWord(words: Sounds[]): Sounds[] {
  if (words.length < 2) return words;
  const sound = runTogether(words.map((word) => word.sound));
  return [...words, { sound, outline: outlineOf(sound) }];
}

/** The columns that a customer is found by. `searchKey` starts with the name's letters, so it also sorts the list. */
export function customerKeysOf(customer: Pick<Customer, 'name' | 'village' | 'phone'>) {
  const [name, village] = [fold(customer.name), fold(customer.village ?? '')];
  const phone = withoutSeparators(fold(customer.phone ?? ''));
  const inName = soundsIn(name);
  const words = [inName, soundsIn(village)].flatMap(andAsOneWord);
  return {
    searchKey: [name, village, phone, spaced(words.map(({ sound }) => sound))].join('\n'),
    outlines: spaced(words.map(({ outline }) => outline)),
    ...keysOfName(inName),
  };
}

/** One word of a search. A `searchKey` has it if it holds any of the `close` texts. */
interface SearchTerm {
  close: string[];
  outline?: string;
  /** An initial or a title, which one person writes and the next leaves out. */
  isSlight?: boolean;
}

/** A shorter sound is inside too many names by chance. */
const MIN_INNER_SOUND_LETTERS = 3;
/** Past this many words a search is a pasted paragraph, and SQLite limits an expression's depth. */
const MAX_SEARCH_WORDS = 20;
const TITLES = ['shri', 'shrimati', 'smt', 'bhai', 'dr', 'md'].map((title) => soundsOf(title).sound);

function termOf(word: string): SearchTerm {
  if (PHONE_LIKE.test(word)) return { close: [word, withoutSeparators(word), nationalNumberOf(word)] };
  const { sound, outline } = soundsOf(word);
  if (!sound) return { close: [word] };
  if (sound.length < MIN_INNER_SOUND_LETTERS) return { close: [word, ` ${sound}`], isSlight: true };
  return { close: [word, sound], outline: spaced([outline]), isSlight: TITLES.includes(sound) };
}

export function searchTermsOf(typed: string): SearchTerm[] {
  const text = fold(typed).trim();
  return (PHONE_LIKE.test(text) ? [text] : wordsOf(text)).slice(0, MAX_SEARCH_WORDS).map(termOf);
}

/** Without the slight words, unless there are no others. */
export function roughTermsOf(typed: string): SearchTerm[] {
  const terms = searchTermsOf(typed);
  return terms.every(({ isSlight }) => isSlight) ? terms : terms.filter(({ isSlight }) => !isSlight);
}
