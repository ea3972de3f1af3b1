import {
  addExpense,
  CATEGORIES,
  dayOf,
  editExpense,
  METHODS,
  QUANTITIES,
  toTyped,
  type Day,
  type Expense,
} from '@mill/core';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ChoiceField, MethodField, NoteField, QuantityField } from '../../components/form/fields';
import { Form } from '../../components/form/Form';
import { typedNote, typedQuantity } from '../../components/form/schemas';
import { Loaded } from '../../components/Loaded';
import { useBooks } from '../../data/books';
import { useRowToCorrect } from '../../data/queries';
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

function ExpenseForm({ expense, day }: { expense: Expense | null; day?: Day }) {
  const { t } = useTranslation();
  const books = useBooks();
  const newId = useNewId();
  const entryForm = useScreenForm({
    schema,
    initial: {
      amountPaise: expense ? toTyped(QUANTITIES.amount, expense.amountPaise) : '',
      category: expense?.category ?? 'other',
      method: expense?.method ?? 'cash',
      day: expense ? dayOf(expense.spentAt) : day,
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
      <DayField />
      <NoteField />
    </Form>
  );
}

export function ExpenseFormScreen({ route: { params } }: ScreenProps<'ExpenseForm'>) {
  return (
    <Loaded query={useRowToCorrect('expenses', params.id)}>
      {(expense) => <ExpenseForm expense={expense} day={params.day} />}
    </Loaded>
  );
}
