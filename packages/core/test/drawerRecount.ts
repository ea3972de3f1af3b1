// The drawer and what was changed, worked out the plain way with none of core's code. It reads no history and no
// count's list of entries: it is shown the stored rows before and after each thing that is done.
import { sum } from './recountDebts';

const TIMES = {
  orders: 'receivedAt',
  deliveries: 'deliveredAt',
  payments: 'paidAt',
  adjustments: 'madeAt',
  expenses: 'spentAt',
  drawerRecords: 'madeAt',
};

export async function rowsOn({ books }) {
  const rows = [];
  for (const [table, time] of Object.entries(TIMES)) {
    const found = await books.database.read((sql) => sql.all(`SELECT * FROM ${table}`));
    rows.push(...found.map((row) => ({ ...row, table, at: row[time] })));
  }
  return rows;
}

const calendars = new Map();

function dayIn(timeZone, at) {
  if (!calendars.has(timeZone)) calendars.set(timeZone, new Intl.DateTimeFormat('en-CA', { timeZone }));
  return calendars.get(timeZone).format(at);
}

function flowOf({ table, kind, method, deleted }) {
  if (deleted) return undefined;
  if (table === 'drawerRecords') return kind === 'putIn' || kind === 'takenHome' ? kind : undefined;
  if (method !== 'cash') return undefined;
  return table === 'payments' ? 'cashIn' : 'cashOut';
}

export const cashOf = (row) =>
  ({ cashIn: 1, putIn: 1, cashOut: -1, takenHome: -1 })[flowOf(row)] * row.amountPaise || 0;

function flowsOf(rows) {
  const total = (flow) => sum(rows, (row) => (flowOf(row) === flow ? row.amountPaise : 0));
  const totals = ['cashIn', 'cashOut', 'putIn', 'takenHome'].map((flow) => [`${flow}Paise`, total(flow)]);
  return { ...Object.fromEntries(totals), netPaise: sum(rows, cashOf) };
}

function dayFrom(rows, carriedPaise) {
  const last = (kind) =>
    rows
      .filter((row) => row.table === 'drawerRecords' && row.kind === kind && !row.deleted)
      .sort((a, b) => a.at - b.at || a.updatedAt - b.updatedAt || (a.id < b.id ? -1 : 1))
      .at(-1);
  const count = last('count');
  const isBefore = (row) => !count || row.at < count.at || (row.dayOnly && row.table !== 'drawerRecords');
  const before = rows.filter(isBefore);
  const [flows, after] = [flowsOf(before), flowsOf(rows.filter((row) => !isBefore(row)))];
  const morningPaise = last('morning')?.amountPaise ?? carriedPaise;
  const expectedPaise = morningPaise === null ? null : morningPaise + flows.netPaise;
  const overPaise = count && expectedPaise !== null ? count.amountPaise - expectedPaise : null;
  const figures = {
    morningPaise,
    flows,
    expectedPaise,
    count: count ? { id: count.id, paise: count.amountPaise, overPaise, after } : null,
    leftPaise: count ? count.amountPaise + after.netPaise : expectedPaise,
  };
  return { figures, cashBefore: new Map(before.filter(cashOf).map((row) => [row.id, cashOf(row)])) };
}

/** Walks the days in order, handing each one's cash to the next. */
export function recountDrawer(rows, zone) {
  const byDay = new Map();
  for (const row of rows) byDay.set(dayIn(zone, row.at), [...(byDay.get(dayIn(zone, row.at)) ?? []), row]);
  const days = new Map();
  let leftPaise = null;
  for (const day of [...byDay.keys()].sort()) {
    days.set(day, dayFrom(byDay.get(day), leftPaise));
    leftPaise = days.get(day).figures.leftPaise;
  }
  const leftBefore = (day) => [...days].findLast(([each]) => each < day)?.[1].figures.leftPaise ?? null;
  return {
    day: (day) => days.get(day) ?? dayFrom([], leftBefore(day)),
    month(month) {
      const checked = [...days]
        .filter(([day, { figures }]) => day.startsWith(month) && (figures.count?.overPaise ?? null) !== null)
        .map(([day, { figures }]) => ({ day, countedPaise: figures.count.paise, overPaise: figures.count.overPaise }));
      return {
        flows: flowsOf(rows.filter((row) => dayIn(zone, row.at).startsWith(month))),
        checkedDays: checked.length,
        unevenDays: checked.filter(({ overPaise }) => overPaise),
        overPaise: sum(checked, ({ overPaise }) => overPaise),
      };
    },
  };
}

const FIGURES = 'deleted amountPaise roundOffPaise method kind wheatGrams rateMilliPerKg extraPaise flourGrams'.split(
  ' ',
);

/** Watches people work, and says what they deleted, changed, back-dated and rounded off. */
export class Witness {
  private readonly deeds = [];
  private readonly roundedBy = new Map();
  private rows = [];

  constructor(private readonly zone) {}

  private kindOf(before, after) {
    if (!before) return after.dayOnly && after.at > 0 ? 'backDated' : undefined;
    if (after.deleted && !before.deleted) return 'deleted';
    const differs = (read) => read(before) !== read(after);
    const isReground =
      before.groundAt &&
      (differs((row) => row.flourProducedGrams) || differs((row) => dayIn(this.zone, row.groundAt ?? 0)));
    const isChanged =
      FIGURES.some((name) => differs((row) => row[name])) ||
      differs((row) => dayIn(this.zone, row.at)) ||
      differs((row) => row.table !== 'deliveries' && (row.enteredFor ?? row.customerId));
    return isChanged || isReground ? 'changed' : undefined;
  }

  /** The books as they are after one thing that `name` did. */
  see(name, rows) {
    const keyOf = ({ table, id }) => `${table} ${id}`;
    const held = new Map(this.rows.map((row) => [keyOf(row), row]));
    const isWriteBack = (row) => row.kind === 'writeOff' && row.amountPaise < 0;
    this.rows = rows.filter((row) => row.table !== 'drawerRecords' && !isWriteBack(row));
    const parts = this.rows.flatMap((after) => {
      const before = held.get(keyOf(after));
      if (after.roundOffPaise !== before?.roundOffPaise) this.roundedBy.set(after.id, name);
      const kind = this.kindOf(before, after);
      return kind ? { name, kind, before, after } : [];
    });
    this.deeds.push(parts);
  }

  /** For a day or a month, such as `{ Geeta: { deleted: { count, cashPaise, roundOffPaise } } }`. */
  changesIn(period) {
    const isIn = (row) => row && dayIn(this.zone, row.at).startsWith(period);
    const cashIn = (row) => (isIn(row) ? cashOf(row) : 0);
    const people = {};
    const totalsOf = (name, kind) => ((people[name] ??= {})[kind] ??= { count: 0, cashPaise: 0, roundOffPaise: 0 });
    for (const deed of this.deeds) {
      const parts = deed.filter(({ before, after }) => isIn(before) || isIn(after));
      for (const { name, kind, before, after } of parts) {
        const isPartOfOrder = parts.some((other) => other.kind === kind && other.after.id === after.orderId);
        totalsOf(name, kind).count += isPartOfOrder ? 0 : 1;
        totalsOf(name, kind).cashPaise += cashIn(after) - cashIn(before);
      }
    }
    for (const row of this.rows.filter((row) => row.roundOffPaise && !row.deleted && isIn(row))) {
      const totals = totalsOf(this.roundedBy.get(row.id), 'roundedOff');
      totals.count++;
      totals.roundOffPaise += row.roundOffPaise;
    }
    return people;
  }
}
