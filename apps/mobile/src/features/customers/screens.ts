import { isWalkIn } from '@mill/core';
import type { StackScreens } from '../../navigation/stackScreen';
import { ConfirmMergeScreen } from './ConfirmMergeScreen';
import { CustomerScreen } from './CustomerScreen';
import { CustomerFormScreen } from './CustomerFormScreen';
import { MergeCustomerScreen } from './MergeCustomerScreen';
import { PickCustomerScreen } from './PickCustomerScreen';
import { PutAwayCustomersScreen } from './PutAwayCustomersScreen';

export const customersScreens: StackScreens = {
  Customer: {
    component: CustomerScreen,
    title: (t, { id }) => t(isWalkIn(id) ? 'customers.walkIn' : 'titles.Customer'),
  },
  CustomerForm: {
    component: CustomerFormScreen,
    title: (t, { id }) => t(id ? 'customers.edit' : 'titles.CustomerForm'),
  },
  PickCustomer: { component: PickCustomerScreen, title: (t) => t('customers.pickTitle') },
  MergeCustomer: { component: MergeCustomerScreen, title: (t) => t('merge.title'), isOwners: true },
  ConfirmMerge: { component: ConfirmMergeScreen, title: (t) => t('merge.title'), isOwners: true },
  PutAwayCustomers: { component: PutAwayCustomersScreen, title: (t) => t('titles.PutAwayCustomers') },
};
