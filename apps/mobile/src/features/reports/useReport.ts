import { firstDayOf, readMillSettings, readSummary, stepPeriod, type Books, type Day, type Period } from '@mill/core';
import { useEffect } from 'react';
import { useBooks } from '../../data/books';
import { queryKeys } from '../../data/queryKeys';
import { query, readAhead, useRead } from '../../data/useRead';

/** Long enough for the screen to be drawn, and for a run of quick taps to end. */
const READ_AHEAD_AFTER_MS = 200;

async function readReport(books: Books, period: Period) {
  return { summary: await readSummary(books, period), mill: await readMillSettings(books) };
}

/** A month is one report, whichever of its days is remembered. */
const reportQuery = ({ unit, day }: Period, today: Day) =>
  query(queryKeys.report({ unit, day: firstDayOf({ unit, day }) }, today), (books) => readReport(books, { unit, day }));

export type ReportData = Awaited<ReturnType<typeof readReport>>;

/** A period's report. The ones a tap away are read ahead, so that the tap has only to draw. */
export function useReport({ unit, day }: Period, today: Day) {
  const books = useBooks();
  const report = useRead(reportQuery({ unit, day }, today), { keepsLast: true });
  useEffect(() => {
    const timer = setTimeout(() => {
      const toggled: Period = { unit: unit === 'day' ? 'month' : 'day', day };
      const periods = [toggled, ...[-1, 1].map((count) => stepPeriod({ unit, day }, count, today))];
      void readAhead(books, ...periods.map((period) => reportQuery(period, today)));
    }, READ_AHEAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, [books, unit, day, today]);
  return report;
}
