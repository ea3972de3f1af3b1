// What time it is, on a phone whose clock may be wrong and a server whose clock may be too.
import { DAY_MS, MINUTE_MS, type Instant } from '../periods';

/** What the phone's own clock said. It is a time only once it has been corrected. */
export type Reading = number;

/** Network delay and drift. Two times this close are the same. */
export const CLOCK_SLACK_MS = MINUTE_MS;

/** Past this, one of two clocks has jumped. Short of it, the server's is believed. */
const JUMP_MS = DAY_MS + CLOCK_SLACK_MS;

export interface ClockMemory {
  /** The true time minus the phone's, when it last agreed on the time with the server. */
  offsetMs: number;
  /** When that was. Null until the first sync. */
  agreedAt: Instant | null;
  /** The time of the last thing done on this phone since. */
  lastActionAt: Instant;
  /** The clock's latest reading, and how far it has been seen to go back, each time, since the agreement. */
  lastReading: Reading | null;
  fallsMs: number[];
  /** The phone's clock was days out then, and has since been put right. */
  isPutRight: boolean;
  /** The server's offset, while the user has yet to say which date is right. */
  disputedOffsetMs: number | null;
  /** A server's offset that the user has called wrong. */
  rejectedOffsetMs: number | null;
}

export const NEW_CLOCK: ClockMemory = {
  offsetMs: 0,
  agreedAt: null,
  lastActionAt: 0,
  lastReading: null,
  fallsMs: [],
  isPutRight: false,
  disputedOffsetMs: null,
  rejectedOffsetMs: null,
};

const isJump = (aMs: number, bMs: number) => Math.abs(aMs - bMs) > JUMP_MS;

/**
 * Whether a clock that was days out at the last sync has since been set right, so that its offset must be dropped.
 * Time does not run backwards: of the reading and the corrected reading, the earlier one that is not in the past is right.
 */
function looksPutRight({ offsetMs, agreedAt, lastActionAt, isPutRight }: ClockMemory, reading: Reading): boolean {
  if (isPutRight || !isJump(offsetMs, 0)) return isPutRight;
  const past = Math.max(agreedAt ?? 0, lastActionAt) - CLOCK_SLACK_MS;
  if (reading < past) return false;
  return offsetMs > 0 || reading + offsetMs < past;
}

const offsetMsFor = (memory: ClockMemory, reading: Reading) => (looksPutRight(memory, reading) ? 0 : memory.offsetMs);

/** The best guess at the time. An entry that it misdates is dated again before it is sent. */
export function timeAt(memory: ClockMemory, reading: Reading): Instant {
  const time = reading + offsetMsFor(memory, reading);
  const agreedAt = memory.agreedAt ?? 0;
  if (time >= agreedAt - CLOCK_SLACK_MS) return Math.max(time, agreedAt);
  // The clock has fallen back, as after a flat battery. Entries follow the last one, and so keep their order.
  return Math.max(agreedAt, memory.lastActionAt) + 1;
}

/** More than this many falls say nothing new. */
const MAX_FALLS = 20;

export function afterReading(memory: ClockMemory, reading: Reading): ClockMemory {
  const fallMs = (memory.lastReading ?? reading) - reading;
  const fallsMs = fallMs > CLOCK_SLACK_MS ? [...memory.fallsMs, fallMs].slice(-MAX_FALLS) : memory.fallsMs;
  return { ...memory, lastReading: reading, fallsMs };
}

export const afterAction = (memory: ClockMemory, reading: Reading): ClockMemory => ({
  ...afterReading(memory, reading),
  isPutRight: looksPutRight(memory, reading),
  lastActionAt: timeAt(memory, reading),
});

/** The server read its clock at some moment between two readings of the phone's. */
interface Hearing {
  asked: Reading;
  answered: Reading;
  serverAt: Instant;
}

/** The memory just after phone and server have agreed on the time. */
export const agreeing = (offsetMs: number, agreedAt: Instant): ClockMemory => ({
  ...NEW_CLOCK,
  offsetMs,
  agreedAt,
  lastReading: agreedAt - offsetMs,
});

/** Agrees with the server's time, or notes a dispute for the user to settle. */
export function afterHearing(memory: ClockMemory, { asked, answered, serverAt }: Hearing): ClockMemory {
  const ownOffsetMs = offsetMsFor(memory, answered);
  // The two readings are hours apart if the phone slept, so the offset moves only as far as they prove it wrong.
  const offsetMs = Math.max(serverAt - answered, Math.min(ownOffsetMs, serverAt - asked));
  const agreed = agreeing(offsetMs, serverAt);
  if (memory.agreedAt === null) return agreed;
  if (!isJump(offsetMs, 0) || !isJump(offsetMs, memory.offsetMs)) return agreed;

  // They newly disagree by days. If only the phone's clock went backwards, it is the wrong one. Otherwise nobody can tell.
  const hasPhoneFallenBack = answered + ownOffsetMs < memory.agreedAt - CLOCK_SLACK_MS;
  if (hasPhoneFallenBack && serverAt >= memory.agreedAt) return agreed;
  const { rejectedOffsetMs } = memory;
  if (rejectedOffsetMs === null || isJump(offsetMs, rejectedOffsetMs)) return { ...memory, disputedOffsetMs: offsetMs };
  // The user has already called this server's date wrong, so the phone keeps its own.
  return { ...agreeing(ownOffsetMs, timeAt(memory, answered)), rejectedOffsetMs };
}
