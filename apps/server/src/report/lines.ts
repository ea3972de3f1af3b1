import { KG, MONEY, QUANTITIES, toDecimal, toIso, type LedgerLine, type Summary } from '@mill/core';

const money = (paise: number) => toDecimal(paise, MONEY.decimals);
const kg = (grams: number) => toDecimal(grams, KG.decimals);

const moneyBy = <Part>(parts: Record<string, Part>, paiseOf: (part: Part) => number) =>
  Object.fromEntries(Object.entries(parts).map(([name, part]) => [name, money(paiseOf(part))]));

export function summaryLine(period: string, summary: Summary) {
  const { dues, yieldBps } = summary;
  return {
    period,
    jobs: summary.orders,
    cancelledJobs: summary.cancelledOrders,
    wheatKg: kg(summary.wheatGrams),
    flourProducedKg: kg(summary.flourProducedGrams),
    yieldPct: yieldBps === null ? null : toDecimal(yieldBps, QUANTITIES.yield.unit.decimals),
    flourDeliveredKg: kg(summary.flourDeliveredGrams),
    charges: money(summary.chargesPaise),
    payments: money(summary.paymentsPaise),
    paymentsByMethod: moneyBy(summary.byMethod, (method) => method.paymentsPaise),
    refunds: money(summary.refundsPaise),
    expenses: money(summary.expensesPaise),
    expensesByCategory: moneyBy(summary.expensesByCategory, (paise) => paise),
    net: money(summary.netPaise),
    netCash: money(summary.byMethod.cash.netPaise),
    duesOpening: money(dues.openingPaise),
    broughtForward: money(summary.broughtForwardPaise),
    writtenOff: money(summary.writtenOffPaise),
    roundedOff: money(summary.roundedOffPaise),
    duesClosing: money(dues.closingPaise),
    owedClosing: money(dues.owedPaise),
    advanceClosing: money(dues.advancePaise),
  };
}

export const ledgerLine = (line: LedgerLine) => ({
  at: toIso(line.at),
  type: line.kind === 'writeBack' ? 'writeOff' : line.kind,
  amount: money(line.changePaise),
  balance: money(line.balancePaise),
});
