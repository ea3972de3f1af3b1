import type { Instant } from '../periods';

/** A line of one customer's ledger. */
interface AccountLine {
  kind: string;
  id: string;
  at: Instant;
  changePaise: number;
}

export interface AccountTotals {
  balancePaise: number;
  /** The write-offs, less what payments took back. */
  forgivenPaise: number;
}

/** A write-off, or the write-back that has a payment's id, with the amount that it should have. At 0 it should go. */
export interface WriteOffCorrection {
  kind: 'writeOff' | 'writeBack';
  id: string;
  at: Instant;
  paise: number;
}

function totalsBefore(lines: readonly AccountLine[], { balancePaise, forgivenPaise }: AccountTotals): AccountTotals {
  for (const { kind, changePaise } of lines) {
    balancePaise -= changePaise;
    if (kind === 'writeOff' || kind === 'writeBack') forgivenPaise += changePaise;
  }
  return { balancePaise, forgivenPaise };
}

/**
 * A write-off forgives only what is owed, and never leaves an advance. So it shrinks to the debt at its own time, and a
 * later payment that exceeds the debt takes it back. `lines` are the end of a ledger, oldest first, and `closing` its totals.
 */
export function writeOffCorrections(lines: readonly AccountLine[], closing: AccountTotals): WriteOffCorrection[] {
  const corrections: WriteOffCorrection[] = [];
  const writeBacks = new Map(lines.filter(({ kind }) => kind === 'writeBack').map((line) => [line.id, line]));
  let { balancePaise, forgivenPaise } = totalsBefore(lines, closing);

  for (const line of lines) {
    if (line.kind === 'writeBack') continue;
    const { kind, id, at } = line;
    let { changePaise } = line;
    if (kind === 'writeOff') {
      const paise = Math.min(-changePaise, Math.max(0, balancePaise));
      if (paise !== -changePaise) corrections.push({ kind, id, at, paise });
      changePaise = -paise;
    }
    balancePaise += changePaise;
    if (kind === 'writeOff') forgivenPaise -= changePaise;
    if (kind !== 'payment') continue;

    const paise = Math.min(forgivenPaise, -balancePaise, -changePaise);
    if (paise <= 0) continue;
    const held = writeBacks.get(id);
    if (held?.changePaise !== paise || held.at !== at) corrections.push({ kind: 'writeBack', id, at, paise });
    writeBacks.delete(id);
    balancePaise += paise;
    forgivenPaise -= paise;
  }
  for (const { id, at } of writeBacks.values()) corrections.push({ kind: 'writeBack', id, at, paise: 0 });
  return corrections;
}
