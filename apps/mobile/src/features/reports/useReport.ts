import { firstDayOf, readMillSettings, readSummary, stepPeriod, type Books, type Day, type Period } from '@mill/core';
import { useEffect } from 'react';
import { useBooks } from '../../data/books';
import { useRead } from '../../data/queries';
import { queryClient } from '../../data/queryClient';
import { queryKeys } from '../../data/queryKeys';

/** Long enough for the screen to be drawn, and for a run of quick taps to end. */
const READ_AHEAD_AFTER_MS = 200;

/** A month is one report, whichever of its days is remembered. */
const keyOf = ({ unit, day }: Period, today: Day) => queryKeys.report({ unit, day: firstDayOf({ unit, day }) }, today);

async function readReport(books: Books, period: Period) {
  return { summary: await readSummary(books, period), mill: await readMillSettings(books) };
}

export type ReportData = Awaited<ReturnType<typeof readReport>>;

/** A period's report. The ones a tap away are read ahead, so that the tap has only to draw. */
export function useReport({ unit, day }: Period, today: Day) {
  const books = useBooks();
  const report = useRead(keyOf({ unit, day }, today), () => readReport(books, { unit, day }), { keepsLast: true });
  useEffect(() => {
    const timer = setTimeout(() => {
      const toggled: Period = { unit: unit === 'day' ? 'month' : 'day', day };
      for (const period of [toggled, ...[-1, 1].map((count) => stepPeriod({ unit, day }, count, today))]) {
        void queryClient.prefetchQuery({ queryKey: keyOf(period, today), queryFn: () => readReport(books, period) });
      }
    }, READ_AHEAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, [books, unit, day, today]);
  return report;
}
