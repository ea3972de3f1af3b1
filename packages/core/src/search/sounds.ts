// How a name sounds, whichever script and spelling it is written in. Books store these keys, so a change of the rules
// needs a migration that calls `rekeyCustomers`.
import Sanscript from '@indic-transliteration/sanscript';

type Rules = [RegExp, string][];

const rewrite = (word: string, rules: Rules) => rules.reduce((text, [from, to]) => text.replace(from, to), word);

/** In Unicode's order, which gives each a block of 128 from U+0900. */
const SCRIPTS = ['devanagari', 'bengali', 'gurmukhi', 'gujarati', 'oriya', 'tamil', 'telugu', 'kannada', 'malayalam'];

/** From ISO 15919, with its marks apart from their letters, to the way that names are usually spelt. */
const EVERYDAY_SPELLING: Rules = [
  [/r\u0325/g, 'ri'],
  [/jn\u0303/g, 'gy'],
  [/m\u0307h/g, 'ngh'],
  [/m[\u0307\u0310](?![pbm])/g, 'n'],
  [/c/g, 'ch'],
  // A long a is kept apart from the short one, and the other marks go.
  [/a\u0304/g, 'aa'],
  [/[\u0300-\u036f]/g, ''],
  // A last short a is silent in राम and शंकर, though not in नरेंद्र.
  [/([^aeiouyrvn]|[aeiou][yrvn])a$/, '$1'],
  // Nor is it in an initial, or in the first letters of a name that is still being typed.
  [/^([^aeiou]+)a$/, '$1'],
];

/** Short forms, and words whose usual spelling is not how they are said. */
const SAID_AS = new Map(
  Object.entries({
    mohammad: ['md', 'mo', 'mohd', 'mohammed', 'mohamed', 'muhammad', 'muhammed'],
    singh: ['sinh'],
    shekh: ['sk', 'sheikh', 'shaikh'],
    kumar: ['kr'],
  }).flatMap(([said, spellings]) => spellings.map((spelling) => [spelling, said])),
);

/** Punctuation, accents, and marks that the transliteration left. Babel would spell out a \p{…} class in many kilobytes. */
const SILENT = /[!-/:-@[-`{-~]|[\u0300-\u036f]|[\u0900-\u0d7f]/g;

const SAME_SOUNDS: Rules = [
  [/x/g, 'ks'],
  [/c(?!c?h)|q/g, 'k'],
  [/f/g, 'p'],
  [/w/g, 'v'],
  [/z/g, 'j'],
  [/([kgcjtdpbs])h+/g, '$1'],
  [/ee|y/g, 'i'],
  [/oo/g, 'u'],
  [/ou/g, 'au'],
  [/([a-z])\1+/g, '$1'],
  [/aia(?=[^aeiou])/g, 'ai'],
];

/** A short a between consonants is written or not as the writer likes (Kamla, Kamala), so it is always put in. */
const withShortVowels = (sound: string) => sound.replace(/(?![AEIOU])[A-Z](?=(?![AEIOU])[A-Z])/g, '$&A');

function inLatinLetters(word: string): string {
  const letter = word.match(/[\u0900-\u0d7f]/)?.[0];
  if (!letter) return word;
  const script = SCRIPTS[Math.floor((letter.charCodeAt(0) - 0x900) / 128)]!;
  return rewrite(Sanscript.t(word.normalize('NFC'), script, 'iso').normalize('NFD'), EVERYDAY_SPELLING);
}

const ROUGH_SOUNDS: Rules = [
  [/^[AEIOU]+/, 'a'],
  [/(?!^)[AEIOUH]/g, ''],
  [/V/g, 'B'],
  // ड़ is written both ways: Kheda, Khera.
  [/(?!^)D/g, 'R'],
  [/M(?=[PB])/g, 'N'],
  [/(.)\1+/g, '$1'],
];

export interface Sounds {
  /** The same for Lakshmi, Laxmi and लक्ष्मी. In capitals, so that it is never taken for folded letters. */
  sound: string;
  /** The consonants alone, for spellings whose vowels differ: Keshori and किशोरी. */
  outline: string;
}

/** A mill's customers share few words, and a phone is slow to work one out. */
const known = new Map<string, Sounds>();

export function soundsOf(foldedWord: string): Sounds {
  let sounds = known.get(foldedWord);
  if (!sounds) {
    const latin = inLatinLetters(foldedWord).replace(SILENT, '');
    const sound = withShortVowels(rewrite(SAID_AS.get(latin) ?? latin, SAME_SOUNDS).toUpperCase());
    known.set(foldedWord, (sounds = { sound, outline: outlineOf(sound) }));
  }
  return sounds;
}

export const outlineOf = (sound: string) => rewrite(sound, ROUGH_SOUNDS).toUpperCase();

/** Several words said as one, so that Ram Prasad is Ramprasad. */
export const runTogether = (sounds: string[]) => withShortVowels(sounds.join(''));
