import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatCount, formatKilos, formatMoney, formatPercent, formatRate, formatSignedMoney } from './format';
import { QUANTITIES } from './limits';
import { readTyped, toTyped } from './typed';

test.each([
  ['weight', '40', 40_000],
  ['weight', '40.', 40_000],
  ['weight', '.5', 500],
  ['weight', ' 40.5 ', 40_500],
  ['weight', '40 kg', 40_000],
  ['weight', '40KG.', 40_000],
  ['weight', '४०.५', 40_500],
  ['weight', '૪૦', 40_000],
  ['weight', '௪௦', 40_000],
  ['weight', '۴۰', 40_000],
  ['weight', '\u200e４０\u00a0', 40_000],
  ['weight', '40,5', 40_500],
  ['weight', '0,250', 250],
  ['weight', '1,250.5', 1_250_500],
  ['weight', '1,250', 'ambiguous_comma'],
  ['weight', '5000', 5_000_000],
  ['weight', '5000.001', 'too_large'],
  ['weight', '0', 'not_above_zero'],
  ['weight', '4.0.5', 'not_a_number'],
  ['weight', '1e3', 'not_a_number'],
  ['weight', '4 0', 'not_a_number'],
  ['weight', '₹40', 'not_a_number'],
  ['weight', '.', 'not_a_number'],
  ['rate', '2,50', 2500],
  ['rate', '3.125', 3125],
  ['rate', '3,125', 'ambiguous_comma'],
  ['rate', '₹2.50/kg', 2500],
  ['rate', '0', 0],
  ['rate', '-1', 'below_zero'],
  ['rate', '10000', 10_000_000],
  ['rate', '10000.001', 'too_large'],
  ['amount', '1,250', 125_000],
  ['amount', '1,23,456.50', 12_345_650],
  ['amount', '123,456.50', 12_345_650],
  ['amount', '₹ 60', 6000],
  ['amount', 'Rs. 60/-', 6000],
  ['amount', 'Rs.5', 500],
  ['amount', '10.005', 'too_many_decimals'],
  ['amount', '10.500', 1050],
  ['amount', '-5', 'not_above_zero'],
  ['amount', '', 'required'],
  ['amount', '10,50', 1050],
  ['amount', '1,2,3', 'not_a_number'],
  ['amount', '12,5.50', 'not_a_number'],
  ['amount', '60 kg', 'not_a_number'],
  ['amount', '99,99,999.99', 999_999_999],
  ['amount', '1,00,00,000', 'too_large'],
  ['amount', '9'.repeat(400), 'too_large'],
  ['amount', '5,0000', 'not_a_number'],
  ['amount', '1000,000', 'not_a_number'],
  ['amount', '12,34,5000', 'not_a_number'],
  ['amount', '05,000', 'not_a_number'],
  ['weight', '4,5000', 'not_a_number'],
  ['rate', '1000,500', 'not_a_number'],
  ['amount', '1000,5', 100_050],
  ['amount', '5²', 'not_a_number'],
  ['amount', '5₂', 'not_a_number'],
  ['amount', '1⑩', 'not_a_number'],
  ['amount', '⒈5', 'not_a_number'],
  ['weight', '2½', 'not_a_number'],
  ['amount', '29 000', 2_900_000],
  ['amount', '₹ 1\u202f23\u00a0456.50', 12_345_650],
  ['amount', '1 234,567', 'not_a_number'],
  ['amount', '10 50', 'not_a_number'],
  ['amount', '5 0000', 'not_a_number'],
  ['weight', '2 500', 'ambiguous_comma'],
  ['rate', '2 500', 'ambiguous_comma'],
  ['optionalAmount', '', 0],
  ['signedAmount', '-50', -5000],
  ['signedAmount', '−₹50', -5000],
  ['deliveredWeight', '0', 0],
  ['yield', '97 %', 9700],
  ['yield', '100.01', 'too_large'],
])('%s typed as "%s" is %s', (quantity, typed, expected) => {
  const read = readTyped(QUANTITIES[quantity], typed);
  expect(read.code ?? read).toBe(expected);
});

test('an ambiguous comma or space names both readings', () => {
  expect(readTyped(QUANTITIES.weight, '2 500').values).toEqual({ whole: '2500', fraction: '2.5' });
  expect(readTyped(QUANTITIES.weight, '1,250').values).toEqual({ whole: '1250', fraction: '1.25' });
});

test('whatever a form fills in or shows reads back as the same number', () => {
  for (const quantity of Object.values(QUANTITIES)) {
    const readsBack = (value) => void expect(readTyped(quantity, toTyped(quantity, value))).toBe(value);
    fc.assert(fc.property(fc.integer({ min: 1, max: quantity.unit.max }), readsBack), { seed: 1 });
  }
  const shownReadsBack = (paise) => void expect(readTyped(QUANTITIES.signedAmount, formatMoney(paise))).toBe(paise);
  fc.assert(fc.property(fc.integer({ min: -999_999_999, max: 999_999_999 }), shownReadsBack), { seed: 1 });
});

test('figures are grouped the Indian way', () => {
  expect([0, 5, 99_900, 12_345_650, -29_000, 123_456_789_012].map(formatMoney)).toEqual([
    '₹0.00',
    '₹0.05',
    '₹999.00',
    '₹1,23,456.50',
    '−₹290.00',
    '₹1,23,45,67,890.12',
  ]);
  expect([
    formatSignedMoney(100),
    formatRate(2500),
    formatRate(3125),
    formatPercent(9700),
    formatCount(123_450),
  ]).toEqual(['+₹1.00', '₹2.50', '₹3.125', '97%', '1,23,450']);
  expect([0, 38_800, 100_000_001].map(formatKilos)).toEqual(['0', '38.8', '1,00,000.001']);
});
