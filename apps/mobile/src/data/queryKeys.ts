import type {
  ChangeFilter,
  CustomerFilter,
  CutPeriod,
  Day,
  DebtorFilter,
  DrawerFigure,
  DuesSide,
  EntryTable,
  Instant,
  OrderFilter,
  Payer,
  Period,
  Visit,
} from '@mill/core';
import type { Figure } from './figures';

declare const isNamed: unique symbol;

/** Only this file makes one, so the compiler refuses a key that is written in place. */
export type NamedKey = unknown[] & { [isNamed]: true };

const named =
  <Parts extends unknown[] = []>(name: string) =>
  (...parts: Parts) =>
    [name, ...parts] as unknown[] as NamedKey;

/** Every query's key. Two queries under one name would be given each other's answers. */
export const queryKeys = {
  ageing: named<[today: Day]>('ageing'),
  backupStanding: named('backupStanding'),
  changeList: named<[period: Period, filter?: ChangeFilter]>('changeList'),
  changes: named<[period: Period]>('changes'),
  closingDay: named<[day: Day]>('closingDay'),
  customer: named<[id: string]>('customer'),
  customerChoices: named<[search: string, leftOutId?: string]>('customerChoices'),
  customers: named<[search: string, filter: CustomerFilter]>('customers'),
  customerTotals: named('customerTotals'),
  debtors: named<[today: Day, filter: DebtorFilter]>('debtors'),
  drawerDay: named<[day: Day]>('drawerDay'),
  drawerFigure: named<[figure: DrawerFigure]>('drawerFigure'),
  drawerFigureList: named<[figure: DrawerFigure]>('drawerFigureList'),
  drawerMonth: named<[day: Day]>('drawerMonth'),
  dues: named<[at: Instant, side: DuesSide]>('dues'),
  duesTotal: named<[at: Instant, side: DuesSide]>('duesTotal'),
  entries: named<[span: CutPeriod, figure: Figure, search: string]>('entries'),
  entry: named<[table: EntryTable, id: string]>('entry'),
  fresh: named<[readerId: string]>('fresh'),
  history: named<[table: EntryTable, id: string]>('history'),
  home: named<[today: Day]>('home'),
  invites: named('invites'),
  ledger: named<[customerId: string]>('ledger'),
  linkableOrders: named<[customerId: string, linkedId: string | null]>('linkableOrders'),
  members: named('members'),
  mill: named('mill'),
  openBags: named<[customerId: string, orderId?: string]>('openBags'),
  openOrders: named<[customerId: string]>('openOrders'),
  order: named<[id: string]>('order'),
  orders: named<[status: OrderFilter['status'], search: string, days: { first?: Day; last?: Day }]>('orders'),
  orderToChange: named<[id: string]>('orderToChange'),
  payersDues: named<[payer: Payer, paymentId?: string]>('payersDues'),
  refusals: named('refusals'),
  report: named<[period: Period, today: Day]>('report'),
  shelf: named('shelf'),
  takings: named<[period: Period]>('takings'),
  toCheck: named('toCheck'),
  toCheckCount: named('toCheckCount'),
  unevenWalkInJobs: named('unevenWalkInJobs'),
  visit: named<[visit: Visit]>('visit'),
  waitingBags: named<[search: string]>('waitingBags'),
  walkInJob: named<[orderId: string]>('walkInJob'),
  walkInJobs: named('walkInJobs'),
};
