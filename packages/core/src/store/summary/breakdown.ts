import { groupBy } from '../../groupBy';
import type { TimeRange } from '../../periods';
import { CATEGORIES, METHODS, type Category, type Method } from '../../rows/types';
import type { Sql } from '../database';

export interface MethodTotals {
  takenPaise: number;
  refundsPaise: number;
  /** Taken, less refunds. */
  paymentsPaise: number;
  expensesPaise: number;
  netPaise: number;
}

export interface Taker {
  memberId: string;
  name: string | null;
  takenPaise: number;
  cashPaise: number;
}

/** The period's money by method, by category, and by who took it. */
export interface Breakdown {
  byMethod: Record<Method, MethodTotals>;
  expensesByCategory: Record<Category, number>;
  takers: Taker[];
}

interface Part {
  kind: 'taken' | 'refund' | 'expense';
  method: Method;
  /** The member who took it, or the category that it was spent on. */
  group: string;
  name: string | null;
  paise: number;
}

const within = (at: string) => `deleted = 0 AND ${at} >= ? AND ${at} < ?`;

const SELECT_PARTS = `
  SELECT 'taken' AS kind, method, createdBy AS "group", (SELECT displayName FROM members WHERE id = createdBy) AS name,
    sum(amountPaise) AS paise FROM payments WHERE ${within('paidAt')} GROUP BY createdBy, method
  UNION ALL SELECT 'refund', method, '', NULL, sum(amountPaise) FROM adjustments
    WHERE ${within('madeAt')} AND kind = 'refund' GROUP BY method
  UNION ALL SELECT 'expense', method, category, NULL, sum(amountPaise) FROM expenses
    WHERE ${within('spentAt')} GROUP BY category, method`;

export async function selectBreakdown(sql: Sql, { from, until }: TimeRange): Promise<Breakdown> {
  const parts = await sql.all<Part>(SELECT_PARTS, [from, until, from, until, from, until]);
  const sum = (kind: Part['kind'], { method, group }: { method?: Method; group?: string }) =>
    parts
      .filter(
        (part) => part.kind === kind && part.method === (method ?? part.method) && part.group === (group ?? part.group),
      )
      .reduce((paise, part) => paise + part.paise, 0);

  const methodTotals = (method: Method): MethodTotals => {
    const takenPaise = sum('taken', { method });
    const refundsPaise = sum('refund', { method });
    const expensesPaise = sum('expense', { method });
    const paymentsPaise = takenPaise - refundsPaise;
    return { takenPaise, refundsPaise, paymentsPaise, expensesPaise, netPaise: paymentsPaise - expensesPaise };
  };
  const byTaker = groupBy(
    parts.filter(({ kind }) => kind === 'taken'),
    ({ group }) => group,
  );
  return {
    byMethod: Object.fromEntries(METHODS.map((method) => [method, methodTotals(method)])) as Breakdown['byMethod'],
    expensesByCategory: Object.fromEntries(
      CATEGORIES.map((group) => [group, sum('expense', { group })]),
    ) as Breakdown['expensesByCategory'],
    takers: [...byTaker]
      .map(([group, [first]]) => ({
        memberId: group,
        name: first!.name,
        takenPaise: sum('taken', { group }),
        cashPaise: sum('taken', { group, method: 'cash' }),
      }))
      .sort((a, b) => b.takenPaise - a.takenPaise),
  };
}
