import type { StackScreens } from '../../navigation/stackScreen';
import { CustomerScreen } from './CustomerScreen';
import { CustomerFormScreen } from './CustomerFormScreen';
import { PutAwayCustomersScreen } from './PutAwayCustomersScreen';

export const customersScreens: StackScreens = {
  Customer: { component: CustomerScreen, title: (t) => t('titles.Customer') },
  CustomerForm: {
    component: CustomerFormScreen,
    title: (t, { id }) => t(id ? 'customers.edit' : 'titles.CustomerForm'),
  },
  PutAwayCustomers: { component: PutAwayCustomersScreen, title: (t) => t('titles.PutAwayCustomers') },
};
