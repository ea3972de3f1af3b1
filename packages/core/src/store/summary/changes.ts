import { groupBy } from '../../groupBy';
import type { TimeRange } from '../../periods';
import { SELECT_PLAIN_TOTALS, selectToReplay } from '../changes/facts';
import { CHANGE_KINDS, changesIn, type ChangeKind } from '../changes/replay';
import type { Sql } from '../database';

export interface ChangeTotals {
  count: number;
  /** What they added to the period's cash. */
  cashPaise: number;
  /** The small change that was let go, less what was kept. */
  roundOffPaise: number;
}

export interface PersonChanges extends ChangeTotals {
  /** Null where the books do not say who it was. */
  memberId: string | null;
  name: string | null;
  /** Only the kinds that they did. */
  kinds: (ChangeTotals & { kind: ChangeKind })[];
}

/** What was deleted, changed, back-dated and rounded off in a period. */
export interface Changes extends ChangeTotals {
  /** Whoever took most out of the cash comes first. */
  people: PersonChanges[];
}

type Part = Partial<ChangeTotals> & { kind: ChangeKind; by: string | null };

function totalsOf(parts: Part[]): ChangeTotals {
  const totals = { count: 0, cashPaise: 0, roundOffPaise: 0 };
  for (const { count = 1, cashPaise = 0, roundOffPaise = 0 } of parts) {
    totals.count += count;
    totals.cashPaise += cashPaise;
    totals.roundOffPaise += roundOffPaise;
  }
  return totals;
}

async function selectMemberNames(sql: Sql): Promise<Map<string | null, string>> {
  const members = await sql.all<{ id: string; name: string }>('SELECT id, displayName AS name FROM members');
  return new Map(members.map(({ id, name }) => [id, name]));
}

/** Null when nothing was. */
export async function selectChanges(sql: Sql, range: TimeRange): Promise<Changes | null> {
  const parts: Part[] = [
    ...changesIn(await selectToReplay(sql, range), range),
    ...(await sql.all<Part>(SELECT_PLAIN_TOTALS, [range.from, range.until])),
  ];
  if (!parts.length) return null;
  const names = await selectMemberNames(sql);
  const people = [...groupBy(parts, ({ by }) => by)].map(([memberId, own]): PersonChanges => {
    const byKind = groupBy(own, ({ kind }) => kind);
    const kinds = CHANGE_KINDS.filter((kind) => byKind.has(kind)).map((kind) => ({
      kind,
      ...totalsOf(byKind.get(kind)!),
    }));
    return { memberId, name: names.get(memberId) ?? null, kinds, ...totalsOf(own) };
  });
  return { people: people.sort((a, b) => a.cashPaise - b.cashPaise || b.count - a.count), ...totalsOf(parts) };
}
