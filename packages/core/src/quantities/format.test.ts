import { expect, test } from 'vitest';
import { formatShare } from './format';

test('a share has no decimals, and is 0% or 100% only when it is exactly that', () => {
  const shares = [0, 4, 5, 125, 870, 994, 995, 1000].map((part) => formatShare(part, 1000));
  expect(shares).toEqual(['0%', '<1%', '1%', '13%', '87%', '99%', '>99%', '100%']);
});
