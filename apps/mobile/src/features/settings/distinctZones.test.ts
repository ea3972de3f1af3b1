import { expect, test } from 'vitest';
import { distinctZones } from './distinctZones';

test('one zone under two names is no choice', () => {
  expect(distinctZones('Asia/Kolkata', 'Asia/Calcutta')).toEqual(['Asia/Kolkata']);
  expect(distinctZones('Asia/Calcutta', 'Asia/Kolkata')).toEqual(['Asia/Calcutta']);
  expect(distinctZones('Asia/Calcutta', 'Asia/Dubai')).toEqual(['Asia/Calcutta', 'Asia/Dubai']);
});
