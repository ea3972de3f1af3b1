import { plainCharacters } from '../text';

/** The dot of ज़ and ड़, which most people do not type. */
export const NUKTA = '\u093c';
/** The two marks of a nasal vowel, as in चाँद and चांद, which people use for each other. */
export const CHANDRABINDU = '\u0901';
export const ANUSVARA = '\u0902';

/** Folds letter case in any script, and accents on Latin letters only: other scripts' marks are vowels. */
export function fold(text: string): string {
  return plainCharacters(text)
    .toUpperCase()
    .toLowerCase()
    .normalize('NFD')
    .replace(/([a-z])[\u0300-\u036f]+/g, '$1')
    .replace(/ς/g, 'σ')
    .replace(/[‘’]/g, "'")
    .replaceAll(NUKTA, '')
    .replaceAll(CHANDRABINDU, ANUSVARA);
}

export const wordsOf = (folded: string) => folded.split(/[\s,;.:/()\-।॰]+/).filter(Boolean);
