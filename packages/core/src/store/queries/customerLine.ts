// A customer as every list shows them. The SQL here speaks of a row of customers that its query calls `c`.
import type { Customer } from '../../rows/types';
import { WALK_IN_ID } from '../../rules/walkIn';

export interface CustomerLine
  extends Pick<Customer, 'id' | 'name' | 'village'>, Partial<Pick<Customer, 'phone' | 'notes'>> {
  /** Another customer's name sounds the same. */
  isNamesake?: number | boolean;
  /** The search found nobody by letters or sound, and this name is merely like it. */
  isRoughMatch?: boolean;
  balancePaise: number;
  standing: 'active' | 'archived' | 'deleted';
}

/** Deleted ones too, so that the number never falls. */
export const orderCountOf = (customerId: string) =>
  [0, 1]
    .map((deleted) => `(SELECT count(*) FROM orders WHERE customerId = ${customerId} AND deleted = ${deleted})`)
    .join(' + ');

/** When they were last archived or deleted. */
const PUT_AWAY_AT = `max(coalesce(c.stamps ->> 'archived', c.stamps ->> 'base', c.updatedAt), ifnull(c.stamps ->> 'deleted', 0))`;

/** An order that the archiving or deletion had not seen. A writer who kept no count is taken to have seen all before it. */
const HAS_NEW_WORK = `iif(c.ordersSeen IS NULL,
  EXISTS (SELECT 1 FROM orders WHERE customerId = c.id AND deleted = 0 AND receivedAt > ${PUT_AWAY_AT}),
  ${orderCountOf('c.id')} > c.ordersSeen)`;

/** New work outranks the `archived` and `deleted` marks. */
export const STANDING = `CASE WHEN NOT (c.deleted OR c.archived) THEN 'active' WHEN ${HAS_NEW_WORK} THEN 'active'
  WHEN c.deleted THEN 'deleted' WHEN c.archived THEN 'archived' ELSE 'active' END`;
export const IS_DELETED = `(c.deleted AND ${STANDING} = 'deleted')`;
export const IS_PUT_AWAY = `((c.deleted OR c.archived) AND ${STANDING} != 'active')`;
export const IS_NOT_MERGED = 'c.id NOT IN (SELECT customerId FROM merges)';
export const IS_NAMED = `c.id != '${WALK_IN_ID}'`;
export const BALANCE = 'ifnull((SELECT balancePaise FROM accounts WHERE customerId = c.id), 0)';
/** SQL for whether the name of the customer `c` repeats, in any script or spelling. */
export const IS_NAMESAKE = `EXISTS (SELECT 1 FROM customers twin
  WHERE twin.nameSound = c.nameSound AND twin.id != c.id AND twin.id NOT IN (SELECT customerId FROM merges))`;

/** The columns of a `CustomerLine`. */
export const LINE = `c.id, c.name, c.village, c.phone, c.notes, ${IS_NAMESAKE} AS isNamesake,
  ${BALANCE} AS balancePaise, ${STANDING} AS standing`;
