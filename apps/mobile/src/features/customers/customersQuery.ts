import { listCustomers, type CustomerFilter, type CustomerLine } from '@mill/core';
import { queryKeys } from '../../data/queryKeys';
import type { PagedQuery } from '../../data/usePages';

export const customersQuery = (search: string, filter: CustomerFilter): PagedQuery<CustomerLine, number> => [
  queryKeys.customers(search, filter),
  (books, offset) => listCustomers(books, { search, filter }, offset),
];
