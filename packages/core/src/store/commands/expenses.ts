import type { Day } from '../../periods';
import type { Expense } from '../../rows/types';
import type { Books } from '../books';
import { act, actOnce } from './act';
import { dateEntry } from './dating';

interface ExpenseInput extends Pick<Expense, 'category' | 'amountPaise' | 'method' | 'note'> {
  day?: Day;
}

export function addExpense(books: Books, id: string, { day, ...input }: ExpenseInput) {
  return actOnce(books, 'expenses', id, async (action) => {
    const { at, dayOnly } = await dateEntry(action, { day, side: 'last' });
    await action.add('expenses', id, { ...input, ...action.booked, spentAt: at, dayOnly });
  });
}

export function editExpense(books: Books, id: string, { day, ...changes }: Partial<ExpenseInput>) {
  return act(books, async (action) => {
    const expense = await action.rowFor('change', 'expenses', id);
    const held = { at: expense.spentAt, dayOnly: expense.dayOnly };
    const { at, dayOnly } = await dateEntry(action, { day, side: 'last', held });
    await action.edit('expenses', expense, { ...changes, spentAt: at, dayOnly });
  });
}
