import type { Problem } from '../problem';
import { plainCharacters } from '../text';
import { parseDecimal, toDecimal } from './decimal';
import { checkQuantity, type Quantity, type Unit } from './limits';

const RUPEES = /(?:₹|rs\.?|inr|rupees?|रु\.?|रुपये|રૂ\.?)/.source;
const KILOS = /(?:kgs?\.?|kilos?|किलो|કિલો)/.source;

/** What people write around a number: "Rs. 60/-", "40 kg". */
const DECORATION: Record<Unit['name'], RegExp> = {
  money: new RegExp(`^(-?)\\s*${RUPEES}\\s*|\\s*(?:/[-=]|${RUPEES})$`, 'gi'),
  rate: new RegExp(`^(-?)\\s*${RUPEES}\\s*|\\s*(?:/-|(?:/|per)\\s*${KILOS}|${RUPEES})$`, 'gi'),
  kg: new RegExp(`()\\s*${KILOS}$`, 'i'),
  percent: /()\s*%$/,
};

/** Powers, fractions and circled numbers. Made plain, they would join the digits beside them: 5² as 52. */
const NOT_A_DIGIT = /\p{No}/u;
/** Thousands or lakhs, set apart by commas or by spaces, but not by both. */
const GROUPED = /^-?[1-9]\d{0,2}([, ])(?:\d{2,3}\1)*\d{3}(?:\.\d*)?$/;
const ONE_GROUP = /^-?\d+[, ]\d{3}$/;
/** Three digits or more after a comma are a badly grouped whole number, unless only 0 stands before it. */
const DECIMAL_COMMA = /^-?(?:\d*,\d{0,2}|0?,\d+)$/;
const SEPARATORS = /[, ]/g;

/** A plain decimal as a checked integer in the quantity's unit. */
export function readDecimal(quantity: Quantity, text: string): number | Problem {
  const { decimals } = quantity.unit;
  const scaled = parseDecimal(text, decimals);
  if (typeof scaled === 'string') return { code: scaled, values: { decimals: String(decimals) } };
  return checkQuantity(quantity, scaled) ?? scaled;
}

/** A number as a person typed it. Where a comma or a space could mean two things, asks instead of guessing. */
export function readTyped(quantity: Quantity, typed: string): number | Problem {
  const { unit } = quantity;
  if (NOT_A_DIGIT.test(typed)) return { code: 'not_a_number' };
  const text = plainCharacters(typed).trim().replace(/^[−–]/, '-').replace(DECORATION[unit.name], '$1');
  if (!text) return quantity.blankIsZero ? 0 : { code: 'required' };
  const asFraction = text.replace(SEPARATORS, '.');
  if (!GROUPED.test(text)) return readDecimal(quantity, DECIMAL_COMMA.test(text) ? asFraction : text);
  const ungrouped = text.replace(SEPARATORS, '');
  if (unit.decimals === 3 && ONE_GROUP.test(text)) {
    return { code: 'ambiguous_comma', values: { whole: ungrouped, fraction: trimZeros(asFraction) } };
  }
  return readDecimal(quantity, ungrouped);
}

const trimZeros = (decimal: string) => decimal.replace(/\.?0*$/, '');

/** The shortest text that `readTyped` reads back as this value, for filling in a field. */
export function toTyped({ unit }: Quantity, scaled: number): string {
  const decimal = toDecimal(scaled, unit.decimals);
  const shortest = trimZeros(decimal);
  const isPrice = unit.name === 'money' || unit.name === 'rate';
  return isPrice && /\.\d$/.test(shortest) ? `${shortest}0` : shortest;
}
