import type { Problem } from './problem';

export interface TextLimit {
  maxCharacters: number;
  required?: boolean;
}

export const TEXT_LIMITS = {
  name: { maxCharacters: 100, required: true },
  village: { maxCharacters: 100 },
  phone: { maxCharacters: 100 },
  upiId: { maxCharacters: 100 },
  note: { maxCharacters: 1000 },
  /** Room for every field of a row, with its note escaped as JSON. */
  refusedChange: { maxCharacters: 8000 },
} satisfies Record<string, TextLimit>;

// Databases cut text at NUL and mangle half a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

export function checkText({ maxCharacters, required }: TextLimit, text: string): Problem | undefined {
  if (required && !text.trim()) return { code: 'required' };
  if (text.length > maxCharacters && [...text].length > maxCharacters) {
    return { code: 'too_long', values: { max: String(maxCharacters) } };
  }
  if (UNSTORABLE.test(text)) return { code: 'unreadable_text' };
}

const INVISIBLE = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const ARABIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
const INDIC_DIGITS = /(?=\p{Nd})[\u0966-\u0def]/gu;

/** Turns the digits of India's scripts into 0-9, and drops the invisible marks that pasting brings. */
export function plainCharacters(text: string): string {
  return text
    .normalize('NFKC')
    .replace(INVISIBLE, '')
    .replace(ARABIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(INDIC_DIGITS, (digit) => String((digit.charCodeAt(0) - 6) % 16));
}
