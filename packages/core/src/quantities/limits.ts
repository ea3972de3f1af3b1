import type { Problem } from '../problem';
import { formatKilos, formatMoney, formatPercent, formatRate } from './format';

export interface Unit {
  name: 'money' | 'kg' | 'rate' | 'percent';
  decimals: number;
  max: number;
  format(scaled: number): string;
}

/** Paise. */
export const MONEY: Unit = { name: 'money', decimals: 2, max: 999_999_999, format: formatMoney };
/** Grams. */
export const KG: Unit = { name: 'kg', decimals: 3, max: 5_000_000, format: formatKilos };
/** Thousandths of a rupee for each kg. */
const RATE: Unit = { name: 'rate', decimals: 3, max: 10_000_000, format: formatRate };
/** Basis points: hundredths of a percent. */
const PERCENT: Unit = { name: 'percent', decimals: 2, max: 10_000, format: formatPercent };

export interface Quantity {
  unit: Unit;
  sign: 'positive' | 'zeroOrMore' | 'any';
  blankIsZero?: boolean;
}

export const QUANTITIES = {
  weight: { unit: KG, sign: 'positive' },
  deliveredWeight: { unit: KG, sign: 'zeroOrMore' },
  rate: { unit: RATE, sign: 'zeroOrMore' },
  amount: { unit: MONEY, sign: 'positive' },
  optionalAmount: { unit: MONEY, sign: 'zeroOrMore', blankIsZero: true },
  signedAmount: { unit: MONEY, sign: 'any' },
  yield: { unit: PERCENT, sign: 'positive' },
} satisfies Record<string, Quantity>;

export function checkQuantity({ unit, sign }: Quantity, scaled: number): Problem | undefined {
  if (sign === 'positive' && scaled <= 0) return { code: 'not_above_zero' };
  if (sign === 'zeroOrMore' && scaled < 0) return { code: 'below_zero' };
  if (Math.abs(scaled) > unit.max)
    return { code: 'too_large', values: { max: unit.format(unit.max), unit: unit.name } };
  if (!Number.isInteger(scaled)) return { code: 'not_a_number' };
}
