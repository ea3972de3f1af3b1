import {
  addExpense,
  CATEGORIES,
  containsDay,
  dayOf,
  editExpense,
  METHODS,
  QUANTITIES,
  toTyped,
  type Expense,
  type Period,
} from '@mill/core';
import { t } from 'i18next';
import { z } from 'zod';
import { ChoiceField, MethodField, NoteField, QuantityField } from '../../components/form/fields';
import { Form } from '../../components/form/Form';
import { typedNote, typedQuantity } from '../../components/form/schemas';
import { Loaded } from '../../components/Loaded';
import { useBooks } from '../../data/books';
import { useRowToCorrect } from '../../data/queries';
import { useToday } from '../../data/today';
import { formatPeriod } from '../../i18n/dates';
import type { ScreenProps } from '../../navigation/routes';
import { DayField } from '../../shared/days/dayFields';
import { useNewId, useScreenForm } from '../../shared/useScreenForm';

const schema = z.object({
  amountPaise: typedQuantity(QUANTITIES.amount),
  category: z.enum(CATEGORIES),
  method: z.enum(METHODS),
  day: z.string().optional(),
  note: typedNote,
});

/** `period` is the report that the form was opened from. */
function ExpenseForm({ expense, period }: { expense: Expense | null; period?: Period }) {
  const books = useBooks();
  const newId = useNewId();
  const today = useToday();
  const past = period && !containsDay(period, today) ? period : undefined;
  // A past month has no day that is likelier than another, so the Owner must pick one.
  const month = past?.unit === 'month' ? past : undefined;
  const entryForm = useScreenForm({
    schema: schema.refine(({ day }) => day || !month, {
      path: ['day'],
      error: () => t('common.pickDayIn', { month: formatPeriod(month!) }),
    }),
    initial: {
      amountPaise: expense ? toTyped(QUANTITIES.amount, expense.amountPaise) : '',
      category: expense?.category ?? 'other',
      method: expense?.method ?? 'cash',
      day: expense ? dayOf(expense.spentAt) : past?.unit === 'day' ? past.day : undefined,
      note: expense?.note ?? '',
    },
    save: (values, changes) => (expense ? editExpense(books, expense.id, changes) : addExpense(books, newId, values)),
  });
  return (
    <Form {...entryForm}>
      <QuantityField name="amountPaise" label={t('fields.amount')} quantity={QUANTITIES.amount} autoFocus />
      <ChoiceField
        name="category"
        label={t('fields.category')}
        options={CATEGORIES.map((value) => ({ value, label: t(`categories.${value}`) }))}
      />
      <MethodField />
      <DayField toPickIn={month} />
      <NoteField />
    </Form>
  );
}

export function ExpenseFormScreen({ route: { params } }: ScreenProps<'ExpenseForm'>) {
  return (
    <Loaded query={useRowToCorrect('expenses', params.id)}>
      {(expense) => <ExpenseForm expense={expense} period={params.period} />}
    </Loaded>
  );
}
