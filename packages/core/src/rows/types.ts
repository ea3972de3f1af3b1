import type { Instant } from '../periods';

export const ROLES = ['owner', 'staff'] as const;
export const METHODS = ['cash', 'upi', 'other'] as const;
export const CATEGORIES = ['electricity', 'wages', 'repair', 'other'] as const;
export const ADJUSTMENT_KINDS = ['opening', 'writeOff', 'refund'] as const;
export const ORDER_STATUSES = ['received', 'ground', 'delivered', 'cancelled'] as const;

export type Role = (typeof ROLES)[number];
export type Method = (typeof METHODS)[number];
export type Category = (typeof CATEGORIES)[number];
export type AdjustmentKind = (typeof ADJUSTMENT_KINDS)[number];
export type OrderStatus = (typeof ORDER_STATUSES)[number];

/** When each field was last set: at `base`, unless it is listed. */
export type Stamps = { base: Instant } & Partial<Record<string, Instant>>;

/** Rows carry no mill id here: a store holds one mill. It is added when a row leaves. */
export interface Stamped {
  id: string;
  updatedAt: Instant;
  /** Null while every field is at `updatedAt`. */
  stamps: Stamps | null;
}

export interface Mill extends Stamped {
  name: string;
  defaultRateMilliPerKg: number;
  expectedYieldBps: number;
  currency: string;
  timeZone: string;
  createdAt: Instant;
}

export interface Member extends Stamped {
  userId: string;
  role: Role;
  displayName: string;
  active: boolean;
}

export interface Invite extends Stamped {
  code: string;
  role: Role;
  expiresAt: Instant;
  usedBy: string | null;
}

export interface Customer extends Stamped {
  name: string;
  phone: string | null;
  village: string | null;
  notes: string;
  archived: boolean;
  createdAt: Instant;
  deleted: boolean;
}

/** What every line of the books has. `createdBy` is a member's id. */
export interface Booked extends Stamped {
  createdBy: string;
  deleted: boolean;
}

export interface Order extends Booked {
  customerId: string;
  receivedAt: Instant;
  wheatGrams: number;
  rateMilliPerKg: number;
  extraPaise: number;
  flourProducedGrams: number | null;
  groundAt: Instant | null;
  cancelledAt: Instant | null;
  rateFlagged: boolean;
  note: string;
}

export interface Delivery extends Booked {
  orderId: string;
  flourGrams: number;
  deliveredAt: Instant;
  completes: boolean;
}

export interface Payment extends Booked {
  customerId: string;
  orderId: string | null;
  amountPaise: number;
  method: Method;
  paidAt: Instant;
  note: string;
}

export interface Adjustment extends Booked {
  customerId: string;
  kind: AdjustmentKind;
  amountPaise: number;
  method: Method | null;
  madeAt: Instant;
  note: string;
}

export interface Expense extends Booked {
  category: Category;
  amountPaise: number;
  method: Method;
  spentAt: Instant;
  note: string;
}

export interface Rows {
  mills: Mill;
  members: Member;
  invites: Invite;
  customers: Customer;
  orders: Order;
  deliveries: Delivery;
  payments: Payment;
  adjustments: Adjustment;
  expenses: Expense;
}

export type TableName = keyof Rows;
export type EntryTable = 'orders' | 'deliveries' | 'payments' | 'adjustments' | 'expenses';

/** A row with its table's name, which narrows it. */
export type TableRow<Table extends TableName = TableName> = {
  [Name in Table]: { table: Name; row: Rows[Name] };
}[Table];

/** What a user or the server sets on a row. */
export type Values<Row> = Omit<Row, keyof Stamped>;

export const tableRow = <Table extends TableName>(table: Table, row: Rows[Table]) => ({ table, row }) as TableRow;

/** For code that walks a row's fields by name. */
export const fieldsOf = (row: object) => row as Record<string, unknown>;
