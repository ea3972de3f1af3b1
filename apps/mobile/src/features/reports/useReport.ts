import { listEntries, readMillSettings, readSummary, stepPeriod, type Books, type Day, type Period } from '@mill/core';
import { useEffect } from 'react';
import { useBooks } from '../../data/books';
import { DAY_BOOK_KINDS } from '../../data/figures';
import { useRead } from '../../data/queries';
import { queryClient } from '../../data/queryClient';
import { queryKeys } from '../../data/queryKeys';

/** Long enough for the screen to be drawn, and for a run of quick taps to end. */
const READ_AHEAD_AFTER_MS = 200;

async function readReport(books: Books, period: Period, today: Day) {
  const summary = await readSummary(books, period, today);
  const entries =
    period.unit === 'day' ? (await listEntries(books, { kinds: DAY_BOOK_KINDS, range: summary.range })).items : [];
  const deleted = await listEntries(books, { kinds: DAY_BOOK_KINDS, range: summary.range, deleted: 'only' });
  return { summary, entries, hasDeleted: deleted.items.length > 0, mill: await readMillSettings(books) };
}

export type ReportData = Awaited<ReturnType<typeof readReport>>;

/** A period's report. The ones a tap away are read ahead, so that the tap has only to draw. */
export function useReport({ unit, day }: Period, today: Day) {
  const books = useBooks();
  const report = useRead(queryKeys.report({ unit, day }, today), () => readReport(books, { unit, day }, today), {
    keepsLast: true,
  });
  useEffect(() => {
    const timer = setTimeout(() => {
      const toggled: Period = { unit: unit === 'day' ? 'month' : 'day', day };
      for (const period of [toggled, ...[-1, 1].map((count) => stepPeriod({ unit, day }, count, today))]) {
        void queryClient.prefetchQuery({
          queryKey: queryKeys.report(period, today),
          queryFn: () => readReport(books, period, today),
        });
      }
    }, READ_AHEAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, [books, unit, day, today]);
  return report;
}
