import type { StackScreens } from '../../navigation/stackScreen';
import { AdjustmentFormScreen } from './AdjustmentFormScreen';
import { EntryScreen } from './EntryScreen';
import { ExpenseFormScreen } from './ExpenseFormScreen';
import { PaymentFormScreen } from './PaymentFormScreen';

export const entriesScreens: StackScreens = {
  Entry: { component: EntryScreen, title: (t) => t('titles.Entry') },
  PaymentForm: { component: PaymentFormScreen, title: (t, { id }) => t(id ? 'entry.correct' : 'titles.PaymentForm') },
  AdjustmentForm: {
    component: AdjustmentFormScreen,
    title: (t, { id, kind }) => t(id ? 'entry.correct' : `adjustments.${kind}.action`),
    isOwners: true,
  },
  ExpenseForm: {
    component: ExpenseFormScreen,
    title: (t, { id }) => t(id ? 'entry.correct' : 'titles.ExpenseForm'),
    isOwners: true,
  },
};
