import { expect, jest, test } from '@jest/globals';
import { device, unguessableId } from '../src/native/device';

const versionOf = (id) => id.split('-')[2][0];

test('new rows’ ids sort by time, and differ within one millisecond', () => {
  const now = jest.spyOn(Date, 'now');
  const idAt = (ms) => (now.mockReturnValue(Date.UTC(2026, 0) + ms), device.newId());
  const inTurn = Array.from({ length: 50 }, (_, ms) => idAt(ms));
  const atOnce = Array.from({ length: 50 }, () => idAt(0));
  now.mockRestore();

  expect(inTurn).toEqual([...inTurn].sort());
  expect(new Set(atOnce).size).toBe(50);
  expect([versionOf(inTurn[0]), versionOf(unguessableId())]).toEqual(['7', '4']);
});
