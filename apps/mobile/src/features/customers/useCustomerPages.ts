import { listCustomers, type CustomerFilter } from '@mill/core';
import { queryKeys } from '../../data/queryKeys';
import { usePages } from '../../data/usePages';

export const useCustomerPages = (search: string, filter: CustomerFilter) =>
  usePages([
    queryKeys.customers(search, filter),
    (books, offset?: number) => listCustomers(books, { search, filter }, offset),
  ]);
