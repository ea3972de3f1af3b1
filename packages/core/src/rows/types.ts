import type { Instant } from '../periods';

export const ROLES = ['owner', 'staff'] as const;
export const METHODS = ['cash', 'upi', 'other'] as const;
export const CATEGORIES = ['electricity', 'wages', 'repair', 'other'] as const;
export const ADJUSTMENT_KINDS = ['opening', 'writeOff', 'refund'] as const;
export const ORDER_STATUSES = ['received', 'ground', 'delivered', 'cancelled'] as const;
export const DOUBT_KINDS = ['date', 'refused', 'writeOff', 'strayPayment', 'sameFlour', 'stepsOutOfOrder'] as const;
export const DRAWER_KINDS = ['morning', 'count', 'takenHome', 'putIn'] as const;

export type Role = (typeof ROLES)[number];
export type Method = (typeof METHODS)[number];
export type Category = (typeof CATEGORIES)[number];
export type AdjustmentKind = (typeof ADJUSTMENT_KINDS)[number];
export type OrderStatus = (typeof ORDER_STATUSES)[number];
export type DoubtKind = (typeof DOUBT_KINDS)[number];
export type DrawerKind = (typeof DRAWER_KINDS)[number];

/** When each field was last set: at `base`, unless it is listed. */
export type Stamps = { base: Instant } & Partial<Record<string, Instant>>;

/** A value that a field has had. */
export interface HistoryRecord {
  field: string;
  value: unknown;
  /** The stamp of the edit that set it. */
  at: Instant;
  /** Who set it. Null for a value that was no change when it was set, and for the server's own changes. */
  by: string | null;
}

/** Rows carry no mill id here: a store holds one mill. It is added when a row leaves. */
export interface Stamped {
  id: string;
  updatedAt: Instant;
  /** Null while every field is at `updatedAt`. */
  stamps: Stamps | null;
  /** Oldest first. It travels inside the row, so no sync, backup or rollback can part the two. */
  history?: HistoryRecord[] | null;
}

export interface Mill extends Stamped {
  name: string;
  defaultRateMilliPerKg: number;
  expectedYieldBps: number;
  currency: string;
  timeZone: string;
  createdAt: Instant;
  /** The most that staff may round a payment by, either way. */
  roundOffLimitPaise: number;
  /** Reminders ask customers to pay to it. */
  upiId: string | null;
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
  /** How many orders they had when they were archived or deleted. One more makes them active again. */
  ordersSeen: number | null;
  /** The customer whom they turned out to be. Their entries count as that customer's. */
  mergedInto: string | null;
}

/** What every line of the books has. `createdBy` is a member's id. */
export interface Booked extends Stamped {
  createdBy: string;
  deleted: boolean;
  /** It was dated by hand. Its time of day only puts it in order, and is never shown. */
  dayOnly: boolean;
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
  groundDayOnly: boolean;
  /** The mill's expected yield when it was ground. */
  expectedYieldBps: number | null;
  /** The cancellation knew of the grinding, and so is not outranked by it. */
  cancelsGrinding: boolean;
  /** How many grindings and deliveries its deletion knew of. One more brings it back. */
  workSeen: number | null;
  /** The flour's weight, if it was worked out and not weighed. Any other weight on the order was weighed. */
  assumedFlourGrams: number | null;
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
  /** Small change that was let go, or below 0, kept. It settles the balance with the amount, but is no money taken. */
  roundOffPaise: number;
  method: Method;
  paidAt: Instant;
  note: string;
}

export interface Adjustment extends Booked {
  customerId: string;
  kind: AdjustmentKind;
  /** Below 0 for an advance in the paper book, and for a write-off that a payment took back. */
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

/** What the cash drawer held, or money that the Owner moved in or out of it. It is in no total and no balance. */
export interface DrawerRecord extends Booked {
  kind: DrawerKind;
  amountPaise: number;
  madeAt: Instant;
  note: string;
  /** Of a count: what should have been there, by the books on that phone. Null if the morning's cash was not known. */
  expectedPaise: number | null;
  /** Of a count: the cash entries that its phone held, as JSON. No stamp can tell, since an earlier entry may arrive later. */
  seen: string;
}

/** Something for the Owner to check, about one row: its subject. */
export interface Doubt extends Stamped {
  kind: DoubtKind;
  subjectTable: EntryTable | 'customers';
  subjectId: string;
  /** The doubtful date, or the time of the change or entry that raised the doubt. */
  at: Instant;
  /** For a refused correction: the fields that it set, as JSON in the wire format. */
  wanted: string;
  createdBy: string;
  settled: boolean;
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
  drawerRecords: DrawerRecord;
  doubts: Doubt;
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
