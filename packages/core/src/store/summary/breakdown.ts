import { groupBy } from '../../groupBy';
import type { TimeRange } from '../../periods';
import { CATEGORIES, METHODS, type Category, type Method } from '../../rows/types';
import type { Sql } from '../database';
import { netOf } from './totals';

export interface MethodTotals {
  takenPaise: number;
  refundsPaise: number;
  /** Taken, less refunds. */
  paymentsPaise: number;
  expensesPaise: number;
  netPaise: number;
}

interface Taker {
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

const within = (at: string) => `deleted = 0 AND ${at} >= ?1 AND ${at} < ?2`;

// Hops from taker to taker, and sums one range of the index for each method. A GROUP BY would sort every payment.
const SELECT_PARTS = `
  WITH RECURSIVE takers (id) AS (
    SELECT min(createdBy) FROM payments WHERE deleted = 0
    UNION ALL SELECT (SELECT min(createdBy) FROM payments WHERE deleted = 0 AND createdBy > takers.id)
    FROM takers WHERE id IS NOT NULL)
  SELECT 'taken' AS kind, methods.value AS method, takers.id AS "group",
    (SELECT displayName FROM members WHERE id = takers.id) AS name,
    (SELECT sum(amountPaise) FROM payments WHERE ${within('paidAt')} AND createdBy = takers.id AND method = methods.value) AS paise
    FROM takers, json_each('${JSON.stringify(METHODS)}') methods
  UNION ALL SELECT 'refund', method, '', NULL, sum(amountPaise) FROM adjustments
    WHERE ${within('madeAt')} AND kind = 'refund' GROUP BY method
  UNION ALL SELECT 'expense', method, category, NULL, sum(amountPaise) FROM expenses
    WHERE ${within('spentAt')} GROUP BY category, method`;

export async function selectBreakdown(sql: Sql, { from, until }: TimeRange): Promise<Breakdown> {
  const parts = (await sql.all<Part>(SELECT_PARTS, [from, until])).filter(({ paise }) => paise);
  const sum = (kind: Part['kind'], { method, group }: { method?: Method; group?: string }) =>
    parts
      .filter(
        (part) => part.kind === kind && part.method === (method ?? part.method) && part.group === (group ?? part.group),
      )
      .reduce((paise, part) => paise + part.paise, 0);

  const methodTotals = (method: Method): MethodTotals => {
    const sums = {
      takenPaise: sum('taken', { method }),
      refundsPaise: sum('refund', { method }),
      expensesPaise: sum('expense', { method }),
    };
    return { ...sums, ...netOf(sums) };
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
