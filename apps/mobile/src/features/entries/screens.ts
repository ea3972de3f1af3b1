import { t } from 'i18next';
import type { StackScreens } from '../../navigation/stackScreen';
import { AdjustmentFormScreen } from './AdjustmentFormScreen';
import { EntryScreen } from './EntryScreen';
import { ExpenseFormScreen } from './ExpenseFormScreen';
import { PaymentFormScreen, readPaymentStart } from './PaymentFormScreen';

export const entriesScreens: StackScreens = {
  Entry: { component: EntryScreen, title: () => t('titles.Entry') },
  PaymentForm: {
    component: PaymentFormScreen,
    readAhead: readPaymentStart,
    title: ({ id }) => t(id ? 'entry.correct' : 'titles.PaymentForm'),
  },
  AdjustmentForm: {
    component: AdjustmentFormScreen,
    title: ({ id, kind }) => t(id ? 'entry.correct' : `adjustments.${kind}.action`),
    isOwners: true,
  },
  ExpenseForm: {
    component: ExpenseFormScreen,
    title: ({ id }) => t(id ? 'entry.correct' : 'titles.ExpenseForm'),
    isOwners: true,
  },
};
