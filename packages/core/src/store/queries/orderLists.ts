import { ALL_TIME, type Instant, type TimeRange } from '../../periods';
import type { OrderStatus } from '../../rows/types';
import type { OrderWithState } from '../../rules/orders';
import { searchTermsOf } from '../../search/keys';
import type { Books } from '../books';
import { only, type Sql } from '../database';
import { survivorOf } from '../merges';
import {
  allOf,
  anyOf,
  condition,
  holdsAny,
  inAccountOf,
  IS_OPEN_ORDER,
  matching,
  PAGE_ROWS,
  pageOf,
  type Condition,
  type Page,
} from './conditions';
import { IS_NAMESAKE } from './customerLine';
import { selectUnpaid, type JobPayment } from './unpaid';

/** What a list shows of an order, and of its customer. After a merge, that is the customer who remains. */
interface ListedOrder extends Pick<
  OrderWithState,
  'id' | 'customerId' | 'receivedAt' | 'status' | 'wheatGrams' | 'chargePaise' | 'note'
> {
  dayOnly: number;
  customerName: string | null;
  village: string | null;
  phone: string | null;
  customerNotes: string;
  isNamesake: number;
}

const LISTED_ORDER = `o.id AS id, customerId, receivedAt, status, wheatGrams, chargePaise, note, dayOnly,
  name AS customerName, village, phone, ifnull(notes, '') AS customerNotes, ${IS_NAMESAKE} AS isNamesake`;

export type OrderLine = ListedOrder & JobPayment;

export interface OrderFilter {
  status?: OrderStatus | 'open';
  range?: TimeRange;
  search?: string;
  customerId?: string;
  isOldestFirst?: boolean;
  pageRows?: number;
}

export type OrderPlace = { receivedAt: Instant; id: string };

/** Few customers are quickest to look up one by one. The orders of many turn up at once by reading back in time. */
const FEW_CUSTOMERS = 150;

function ofStatus(status: OrderFilter['status']): Condition {
  if (status === undefined) return condition('deleted = 0');
  if (status === 'open') return condition(IS_OPEN_ORDER);
  if (status === 'delivered') return condition("deleted = 0 AND status = 'delivered'");
  return condition("deleted = 0 AND status != 'delivered' AND status = ?", status);
}

const STATUS_INDEXES = {
  open: 'orders_by_status',
  received: 'orders_by_status',
  ground: 'orders_by_status',
  cancelled: 'orders_by_status',
  delivered: undefined,
};

/** A customer is still found by the name and village that were merged into them. */
const customersWhere = ({ text, parameters }: Condition) =>
  condition(`SELECT ${survivorOf('customers.id')} FROM customers WHERE ${text}`, ...parameters);

const ofCustomers = ({ text, parameters }: Condition) => condition(`customerId IN (${text})`, ...parameters);

/** "ramu blue" finds Ramu's blue bag: each word may be the note's or the customer's. Both tables have a `searchKey`. */
function withNoteMatching(search: string): Condition {
  const words = searchTermsOf(search).map(({ close }) => holdsAny('searchKey', close));
  return allOf(condition("searchKey != ''"), ...words.map((word) => anyOf(word, ofCustomers(customersWhere(word)))));
}

/** The ways that an order can match, each with the index that finds it fastest. */
async function routesTo(sql: Sql, { status, search = '', customerId }: OrderFilter): Promise<[string, Condition][]> {
  const byStatus = status && STATUS_INDEXES[status];
  if (customerId) return [[byStatus ?? 'orders_by_customer', inAccountOf(customerId)]];
  if (!search.trim()) return [[byStatus ?? 'orders_by_time', allOf()]];

  const customers = customersWhere(matching('searchKey', search));
  const { count } = await only<{ count: number }>(
    sql,
    `SELECT count(*) AS count FROM (${customers.text} LIMIT ${FEW_CUSTOMERS})`,
    customers.parameters,
  );
  return [
    [byStatus ?? (count < FEW_CUSTOMERS ? 'orders_by_customer' : 'orders_by_time'), ofCustomers(customers)],
    [byStatus ?? 'orders_by_note', withNoteMatching(search)],
  ];
}

/** The orders that follow a place in the list. Its time narrows the range too, which is all that an index can use. */
function within({ from, until }: TimeRange, after: OrderPlace | undefined, isOldestFirst: boolean): Condition {
  const between = (since: Instant, before: Instant) => condition('receivedAt >= ? AND receivedAt < ?', since, before);
  if (!after) return between(from, until);
  const { receivedAt, id } = after;
  return isOldestFirst
    ? allOf(between(receivedAt, until), condition('(receivedAt, id) > (?, ?)', receivedAt, id))
    : allOf(between(from, receivedAt + 1), condition('(receivedAt, id) < (?, ?)', receivedAt, id));
}

export function listOrders(
  books: Books,
  filter: OrderFilter,
  after?: OrderPlace,
): Promise<Page<OrderLine, OrderPlace>> {
  const { status, range = ALL_TIME, isOldestFirst = false, pageRows = PAGE_ROWS } = filter;
  const common = allOf(ofStatus(status), within(range, after, isOldestFirst));
  const direction = isOldestFirst ? 'ASC' : 'DESC';
  const firstRows = `ORDER BY receivedAt ${direction}, id ${direction} LIMIT ${pageRows + 1}`;
  return books.database.read(async (sql) => {
    const routes = (await routesTo(sql, filter)).map(([index, match]) => ({ index, ...allOf(common, match) }));
    const found = routes.map(
      ({ index, text }) => `rowid IN (SELECT rowid FROM orders INDEXED BY ${index} WHERE ${text} ${firstRows})`,
    );
    const orders = await sql.all<ListedOrder>(
      `SELECT ${LISTED_ORDER} FROM (SELECT * FROM orders WHERE ${found.join(' OR ')} ${firstRows}) o
       LEFT JOIN customers c ON c.id = o.customerId ${firstRows}`,
      routes.flatMap((route) => route.parameters),
    );
    const orderIds = orders.map(({ id }) => id);
    const payments = await selectUnpaid(sql, orderIds);
    const lines = orders.map((order) => ({ ...order, ...payments.get(order.id)! }));
    return pageOf(lines, ({ receivedAt, id }) => ({ receivedAt, id }), pageRows);
  });
}
