import type { Day } from '../../periods';
import type { Expense } from '../../rows/types';
import type { Books } from '../books';
import { act, actOnce } from './action';

export interface ExpenseInput extends Pick<Expense, 'category' | 'amountPaise' | 'method' | 'note'> {
  day?: Day;
}

export function addExpense(books: Books, id: string, { day, ...input }: ExpenseInput) {
  return actOnce(books, 'expenses', id, (action) =>
    action.add('expenses', id, { ...input, ...action.booked, spentAt: action.timeOn(day) }),
  );
}

export function editExpense(books: Books, id: string, { day, ...changes }: Partial<ExpenseInput>) {
  return act(books, async (action) => {
    const expense = await action.live('expenses', id);
    await action.edit('expenses', expense, { ...changes, spentAt: action.timeOn(day, expense.spentAt) });
  });
}
