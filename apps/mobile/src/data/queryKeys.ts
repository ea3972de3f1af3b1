import type { CustomerFilter, Day, DuesSide, EntryTable, Instant, OrderFilter, Period } from '@mill/core';
import { collectKeys } from './keys/collect';
import { counterKeys } from './keys/counter';
import { drawerKeys } from './keys/drawer';
import { homeKeys } from './keys/home';
import { peopleKeys } from './keys/people';
import { reportsKeys } from './keys/reports';
import { named } from './keys/named';

export type { NamedKey } from './keys/named';

/** Every query's key. Two queries under one name would be given each other's answers. */
export const queryKeys = {
  backupStanding: named('backupStanding'),
  customer: named<[id: string]>('customer'),
  customers: named<[search: string, filter: CustomerFilter]>('customers'),
  customerTotals: named('customerTotals'),
  dues: named<[at: Instant, side: DuesSide]>('dues'),
  duesTotal: named<[at: Instant, side: DuesSide]>('duesTotal'),
  entry: named<[table: EntryTable, id: string]>('entry'),
  fresh: named<[readerId: string]>('fresh'),
  history: named<[table: EntryTable, id: string]>('history'),
  home: named<[today: Day]>('home'),
  invites: named('invites'),
  ledger: named<[customerId: string]>('ledger'),
  linkableOrders: named<[customerId: string, linkedId: string | null]>('linkableOrders'),
  members: named('members'),
  mill: named('mill'),
  openOrders: named<[customerId: string]>('openOrders'),
  order: named<[id: string]>('order'),
  orders: named<[status: OrderFilter['status'], search: string, days: { first?: Day; last?: Day }]>('orders'),
  recentCustomers: named<[search: string]>('recentCustomers'),
  refusals: named('refusals'),
  report: named<[period: Period, today: Day]>('report'),
  shelf: named('shelf'),
  takings: named<[period: Period]>('takings'),
  toCheck: named('toCheck'),
  toCheckCount: named('toCheckCount'),
  ...collectKeys,
  ...counterKeys,
  ...drawerKeys,
  ...homeKeys,
  ...peopleKeys,
  ...reportsKeys,
};
