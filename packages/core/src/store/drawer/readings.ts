// A reading says what the drawer held: a count, or a morning's cash that the Owner typed. Cash is carried from the last.
import { DAY_MS, localTimeOf, startOfDay, toIso, type Day, type Instant, type TimeRange } from '../../periods';
import type { Cut } from '../../rules/drawer';
import type { Sql } from '../database';

export interface DrawerReading extends Cut {
  id: string;
  kind: 'morning' | 'count';
  day: Day;
  paise: number;
  /** What should have been there, as the books stood when it was counted. */
  expectedThenPaise: number | null;
}

const READINGS = "FROM drawerRecords WHERE deleted = 0 AND kind IN ('morning', 'count')";

// Two phones that each close one past day give it the same time. The later word then stands.
const SELECT_READINGS = `
  SELECT id, kind, madeAt AS at, amountPaise AS paise, expectedPaise AS expectedThenPaise ${READINGS}
    AND madeAt >= ifnull((SELECT madeAt ${READINGS} AND madeAt < ?1 ORDER BY madeAt DESC LIMIT 1), ?1) AND madeAt < ?2
  ORDER BY madeAt, kind = 'count', updatedAt, id`;

/** An instant's day and its end. Through `dayOf` and `rangeOfDays`, a month of counts would cost more than its queries. */
function dayAround(at: Instant): { day: Day; until: Instant } {
  const localMs = localTimeOf(at).valueOf();
  const dateAt = (ms: number) => toIso(ms).slice(0, 10);
  return { day: dateAt(localMs), until: startOfDay(dateAt(localMs + DAY_MS)) };
}

/** The last reading before the range, then those in it, oldest first. Of a day's counts only the last stands. */
export async function selectReadings(sql: Sql, { from, until }: TimeRange): Promise<DrawerReading[]> {
  const found = await sql.all<Omit<DrawerReading, 'day' | 'anyTimeUntil'>>(SELECT_READINGS, [from, until]);
  const readings = found.map(({ id, kind, at, paise, expectedThenPaise }): DrawerReading => {
    const { day, until } = dayAround(at);
    return { id, kind, at, paise, expectedThenPaise, day, anyTimeUntil: kind === 'count' ? until : at };
  });
  const lastCounts = new Map(readings.filter(({ kind }) => kind === 'count').map((count) => [count.day, count]));
  return readings.filter((reading) => reading.kind === 'morning' || reading === lastCounts.get(reading.day));
}

/** A day's count, and the reading that its cash is carried from. */
export async function selectDayReadings(
  sql: Sql,
  range: TimeRange,
): Promise<{ base?: DrawerReading; count?: DrawerReading }> {
  const readings = await selectReadings(sql, range);
  const count = readings.find(({ kind, at }) => kind === 'count' && at >= range.from);
  return { count, base: readings[(count ? readings.indexOf(count) : readings.length) - 1] };
}
