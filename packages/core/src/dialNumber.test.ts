import { expect, test } from 'vitest';
import { dialNumberOf } from './dialNumber';

test.each([
  ['98765 43210', '9876543210'],
  ['+91 98765-43210', '+919876543210'],
  ['(0294) 241 0000', '02942410000'],
  ['९८७६५ ४३२१०', '9876543210'],
  ['\u202a+91 98765 43210\u202c', '+919876543210'],
  ['Son 2: 98765 43210', '9876543210'],
  ['98765 43210 / 91234 56789', '9876543210'],
  ['98765 43210 91234 56789', '9876543210'],
  ['9876543210?body=Pay me&x=1', '9876543210'],
  ['**21*9876543210#', '9876543210'],
  ['*#06#', undefined],
  ['98765432109123456789', undefined],
  ['ask his son', undefined],
  [null, undefined],
])('%s is dialled as %s', (phone, number) => expect(dialNumberOf(phone)).toBe(number));
