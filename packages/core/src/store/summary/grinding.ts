import { scaleHalfUp } from '../../quantities/decimal';
import { valueAt } from '../../rows/history';
import type { Sql } from '../database';
import { readMill } from '../readRows';
import type { Takings } from './takings';

const GRAMS_PER_KG = 1000;

/** Paise for each kg of wheat that was ground in the period. */
export interface PerKg {
  /** Of the jobs that were ground. The period's own charges would count wheat that is still waiting. */
  chargesPaise: number;
  electricityPaise: number;
  expensesPaise: number;
}

export function perKgOf(takings: Takings): PerKg | null {
  const { wheatGroundGrams, groundChargesPaise, expensesByCategory, expensesPaise } = takings;
  if (!wheatGroundGrams) return null;
  const perKg = (paise: number) => scaleHalfUp(paise, GRAMS_PER_KG, wheatGroundGrams);
  return {
    chargesPaise: perKg(groundChargesPaise),
    electricityPaise: perKg(expensesByCategory.electricity),
    expensesPaise: perKg(expensesPaise),
  };
}

/** Averaged by wheat. A grinding from 0.1.0 kept no expected yield, and takes the mill's at the start of the period. */
export async function selectExpectedYield(sql: Sql, takings: Takings): Promise<number | null> {
  const { weighedWheatGrams, wheatWithYieldGrams, expectedFlourGramBps, range } = takings;
  if (!weighedWheatGrams) return null;
  const usualBps = valueAt(await readMill(sql), 'expectedYieldBps', range.from);
  return scaleHalfUp(expectedFlourGramBps + (weighedWheatGrams - wheatWithYieldGrams) * usualBps, 1, weighedWheatGrams);
}
