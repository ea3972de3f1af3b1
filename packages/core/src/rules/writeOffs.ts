import type { Instant } from '../periods';

/** A line of one customer's ledger. */
export interface AccountLine {
  kind: string;
  id: string;
  at: Instant;
  changePaise: number;
}

/** A write-off, or the write-back that has a payment's id, with the amount that it should have. At 0 it should go. */
export interface WriteOffCorrection {
  kind: 'writeOff' | 'writeBack';
  id: string;
  at: Instant;
  paise: number;
}

/**
 * A write-off forgives only what is owed, and never leaves an advance. So it shrinks to the debt at its own time,
 * and a later payment that exceeds the debt takes it back. Lines come oldest first. Those before `since` stay as they are.
 */
export function writeOffCorrections(lines: readonly AccountLine[], since: Instant): WriteOffCorrection[] {
  const corrections: WriteOffCorrection[] = [];
  const isOpenWriteBack = (line: AccountLine) => line.kind === 'writeBack' && line.at >= since;
  const writeBacks = new Map(lines.filter(isOpenWriteBack).map((line) => [line.id, line]));
  let balancePaise = 0;
  let forgivenPaise = 0;

  for (const line of lines) {
    if (isOpenWriteBack(line)) continue;
    const { kind, id, at } = line;
    let { changePaise } = line;
    if (kind === 'writeOff' && at >= since) {
      const paise = Math.min(-changePaise, Math.max(0, balancePaise));
      if (paise !== -changePaise) corrections.push({ kind, id, at, paise });
      changePaise = -paise;
    }
    balancePaise += changePaise;
    if (kind === 'writeOff' || kind === 'writeBack') forgivenPaise -= changePaise;
    if (kind !== 'payment' || at < since) continue;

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
