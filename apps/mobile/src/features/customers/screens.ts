import { isWalkIn } from '@mill/core';
import { t } from 'i18next';
import type { StackScreens } from '../../navigation/stackScreen';
import { ConfirmMergeScreen } from './ConfirmMergeScreen';
import { CustomerScreen, readLedgerAhead } from './CustomerScreen';
import { CustomerFormScreen } from './CustomerFormScreen';
import { MergeCustomerScreen } from './MergeCustomerScreen';
import { PickCustomerScreen } from './PickCustomerScreen';
import { PutAwayCustomersScreen } from './PutAwayCustomersScreen';

export const customersScreens: StackScreens = {
  Customer: {
    component: CustomerScreen,
    readAhead: readLedgerAhead,
    title: ({ id }) => t(isWalkIn(id) ? 'customers.walkIn' : 'titles.Customer'),
  },
  CustomerForm: {
    component: CustomerFormScreen,
    title: ({ id }) => t(id ? 'customers.edit' : 'titles.CustomerForm'),
  },
  PickCustomer: { component: PickCustomerScreen, title: () => t('customers.pickTitle') },
  MergeCustomer: { component: MergeCustomerScreen, title: () => t('merge.title'), isOwners: true },
  ConfirmMerge: { component: ConfirmMergeScreen, title: () => t('merge.title'), isOwners: true },
  PutAwayCustomers: { component: PutAwayCustomersScreen, title: () => t('titles.PutAwayCustomers') },
};
