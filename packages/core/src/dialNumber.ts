import { plainCharacters } from './text';

const NUMBERS = /\+?\d[\d\s().\-–]*/g;
const SHORTEST_DIGITS = 6;
const MOBILE_DIGITS = 10;
/** E.164 allows no more, so a longer run is two numbers with only a space between them. */
const LONGEST_DIGITS = 15;

function firstNumberIn(run: string): string {
  const groups = run.match(/\d+/g)!;
  const digits = groups.join('');
  if (digits.length <= LONGEST_DIGITS) return digits;
  return groups.reduce((first, group) => (first.length < MOBILE_DIGITS ? first + group : first));
}

/**
 * The first number in a customer's phone field, which is free text. It has only digits and a leading plus, so that
 * nothing typed there can become a dialler's code or another part of a link.
 */
export function dialNumberOf(phone: string | null | undefined): string | undefined {
  for (const run of plainCharacters(phone ?? '').match(NUMBERS) ?? []) {
    const digits = firstNumberIn(run);
    if (digits.length >= SHORTEST_DIGITS && digits.length <= LONGEST_DIGITS)
      return run[0] === '+' ? `+${digits}` : digits;
  }
}
