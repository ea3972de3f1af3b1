import { scaleHalfUp, toDecimal } from './decimal';

// Not Intl: on a phone it comes from the system, and many lack Indian grouping.
function grouped(scaled: number, decimals: number, shownDecimals: number): string {
  const [whole = '', fraction = ''] = toDecimal(Math.abs(scaled), decimals).split('.');
  const tail = fraction.replace(/0+$/, '').padEnd(shownDecimals, '0');
  return whole.replace(/\B(?=(\d{2})*\d{3}$)/g, ',') + (tail && `.${tail}`);
}

export const formatMoney = (paise: number) => `${paise < 0 ? '−' : ''}₹${grouped(paise, 2, 2)}`;

export const formatSignedMoney = (paise: number) => (paise > 0 ? '+' : '') + formatMoney(paise);

/** The number of kg. The word for it is the app's, in the user's language. */
export const formatKilos = (grams: number) => grouped(grams, 3, 0);

export const formatRate = (milliPerKg: number) => `₹${grouped(milliPerKg, 3, 2)}`;

export const formatPercent = (basisPoints: number) => `${grouped(basisPoints, 2, 0)}%`;

/** A part of a whole, in whole per cent. Only nothing reads 0%, and only all of it 100%. */
export function formatShare(part: number, whole: number): string {
  const percent = scaleHalfUp(part, 100, whole);
  if (percent === 0 && part > 0) return '<1%';
  return percent === 100 && part < whole ? '>99%' : `${percent}%`;
}

export const formatCount = (count: number) => grouped(count * 10, 1, 0);
