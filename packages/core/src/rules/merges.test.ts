import { expect, test } from 'vitest';
import { survivorsOf } from './merges';

const pairs = (text) =>
  new Map(
    text
      .split(' ')
      .filter(Boolean)
      .map((pair) => [...pair]),
  );

test.each([
  ['one merge', 'ab', 'ab'],
  ['a chain', 'ab bc', 'ac bc'],
  ['a ring', 'cb bd dc', 'cb db'],
  ['a chain into a ring', 'ac cb bc', 'ab cb'],
  ['a customer merged into themselves', 'aa', ''],
])('%s has the same survivor in whichever order its rows came', (_, merged, survivors) => {
  expect(survivorsOf(pairs(merged))).toEqual(pairs(survivors));
  expect(survivorsOf(new Map([...pairs(merged)].reverse()))).toEqual(pairs(survivors));
});
