// What a count had seen, and how the books now differ from that.
import { z } from 'zod';
import type { Instant, TimeRange } from '../../periods';
import { isBefore, type CashLine, type Cut } from '../../rules/drawer';
import { only, type Sql } from '../database';
import { selectCashLines } from './cashLines';

/** Several days of a busy mill. A change to an older line is told as an amount, without its entry. */
const MAX_SEEN_LINES = 400;

type SeenLine = [id: string, at: Instant, paise: number, isAnyTime: 0 | 1];

// A schema for each line would take longer than the rest of the day's drawer.
const isSeenLine = (line: unknown) =>
  Array.isArray(line) && line.map((part) => typeof part).join() === 'string,number,number,number';

/** Every cash line since `from`. */
const seenSchema = z.object({
  from: z.int(),
  lines: z.custom<SeenLine[]>((lines) => Array.isArray(lines) && lines.every(isSeenLine)),
});

interface Seen {
  from: Instant;
  lines: CashLine[];
}

/** The text that a new count keeps of the lines that it covers. */
export async function noteSeen(sql: Sql, covered: TimeRange): Promise<string> {
  const newest = await selectCashLines(sql, covered, MAX_SEEN_LINES + 1);
  const firstLeftOut = newest[MAX_SEEN_LINES];
  const from = firstLeftOut ? firstLeftOut.at + 1 : covered.from;
  const lines = newest.filter(({ at }) => at >= from).map((line) => [line.id, line.at, line.paise, +line.isAnyTime]);
  return JSON.stringify({ from, lines });
}

/** Undefined for a count that another program wrote, with no such list. */
export async function selectSeen(sql: Sql, countId: string): Promise<Seen | undefined> {
  const statement = "SELECT iif(json_valid(seen), seen, 'null') AS seen FROM drawerRecords WHERE id = ?";
  const { data } = seenSchema.safeParse(JSON.parse((await only<{ seen: string }>(sql, statement, [countId])).seen));
  const lines = data?.lines.map(([id, at, paise, isAnyTime]) => ({ id, at, paise, isAnyTime: !!isAnyTime }));
  return data && lines && { from: data.from, lines };
}

/** What one entry added to the cash that a count is held against: when it was counted, and now. */
export interface LineChange {
  id: string;
  thenPaise: number;
  nowPaise: number;
}

interface Span {
  base: Cut;
  dayStart: Instant;
  count: Cut;
}

export function changesSince(seen: Seen, lines: CashLine[], { base, dayStart, count }: Span): LineChange[] {
  const inSpan = (all: CashLine[]) =>
    new Map(all.filter((line) => !isBefore(line, base) && isBefore(line, count)).map((line) => [line.id, line]));
  const [then, now] = [inSpan(seen.lines), inSpan(lines.filter(({ at }) => at >= seen.from))];
  // An entry that moves to an earlier, uncounted day changes this day's cash, though not what should be there.
  const isOnTheDay = (line?: CashLine) => line && line.at >= dayStart;
  const isChanged = (id: string) =>
    then.get(id)?.paise !== now.get(id)?.paise || isOnTheDay(then.get(id)) !== isOnTheDay(now.get(id));
  return [...new Set([...then.keys(), ...now.keys()])]
    .filter(isChanged)
    .map((id) => ({ id, thenPaise: then.get(id)?.paise ?? 0, nowPaise: now.get(id)?.paise ?? 0 }));
}
