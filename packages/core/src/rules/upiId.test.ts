import { expect, test } from 'vitest';
import { readUpiId } from './upiId';

test.each([
  ['9876543210@ybl', '9876543210@ybl'],
  [' Hari.Mill-2@OkAxis\n', 'hari.mill-2@okaxis'],
  ['hari @ upi', 'hari@upi'],
  ['\u200e९८७६५४३२१०＠paytm', '9876543210@paytm'],
  ['UPI ID: hari@oksbi', 'hari@oksbi'],
  ['My UPI ID is *hari@oksbi*.', 'hari@oksbi'],
  ['upi://pay?pn=Kheda%20Mill&pa=hari%40okicici&cu=INR', 'hari@okicici'],
  ['upi://pay?pa=q123@ybl', 'q123@ybl'],
  ['hari@gmail.com', null],
  ['9876543210', null],
  ['98765 43210@ybl', null],
  ['hari@', null],
  ['@ybl', null],
  ['hari@ybl, sita@ybl', null],
  ['हरि@ybl', null],
  ['upi://pay?pn=Hari', null],
])('the UPI ID in %j is %s', (typed, expected) => {
  expect(readUpiId(typed)).toBe(expected);
});
