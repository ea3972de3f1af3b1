const DECIMAL = /^(-?)(\d*)(?:\.(\d*))?$/;

/** "12.5" at 2 decimals is 1250. Works on digits alone, so no float is ever rounded. */
export function parseDecimal(text: string, decimals: number): number | 'not_a_number' | 'too_many_decimals' {
  const [, minus, whole = '', fraction = ''] = DECIMAL.exec(text) ?? [];
  if (!whole && !fraction) return 'not_a_number';
  if (/[1-9]/.test(fraction.slice(decimals))) return 'too_many_decimals';
  const size = Number(whole + fraction.slice(0, decimals).padEnd(decimals, '0'));
  return minus && size ? -size : size;
}

/** 1250 at 2 decimals is "12.50". */
export function toDecimal(scaled: number, decimals: number): string {
  const digits = String(Math.abs(scaled)).padStart(decimals + 1, '0');
  return `${scaled < 0 ? '-' : ''}${digits.slice(0, -decimals)}.${digits.slice(-decimals)}`;
}

/** Division of non-negative integers, rounded half up. BigInt keeps a scaled sum exact. */
export function scaleHalfUp(value: number, multiplier: number, divisor: number): number {
  return Number((2n * BigInt(value) * BigInt(multiplier) + BigInt(divisor)) / (2n * BigInt(divisor)));
}

export const WHOLE_BPS = 10_000;

/** A part of a whole in basis points, such as flour of wheat. */
export const shareBpsOf = (part: number, whole: number) => scaleHalfUp(part, WHOLE_BPS, whole);
