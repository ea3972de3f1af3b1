import type { Mill } from '../../rows/types';
import type { Books } from '../books';
import { act } from './act';

type MillInput = Pick<
  Mill,
  'name' | 'defaultRateMilliPerKg' | 'expectedYieldBps' | 'timeZone' | 'roundOffLimitPaise' | 'upiId'
>;

export const editMill = (books: Books, changes: Partial<MillInput>) =>
  act(books, async (action) => action.edit('mills', await action.mill(), changes));
