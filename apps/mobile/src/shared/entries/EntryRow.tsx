import { type Entry, type EntryKind, type LedgerLine } from '@mill/core';
import { t } from 'i18next';
import { ListRow } from '../../components/ListRow';
import type { EntryLead } from '../../data/figures';
import { customerNameOf } from '../../i18n/customerName';
import { formatEntryTime, formatShortDate, formatShortDateTime, formatTime } from '../../i18n/dates';
import { describeBalance, dotted } from '../../i18n/describe';
import { formatKg } from '../../i18n/weights';
import { useNavigator } from '../../navigation/routes';
import { describeAmount, describeRoundOff } from './amountWords';
import { KIND_LOOKS } from './kindLooks';
import { openEntry } from './openEntry';

/** What an entry's row has wherever it is listed. */
function useRowProps(entry: Entry) {
  const { kind, table, id, grams, method, roundOffPaise, isAssumed, isChanged, isDeleted } = entry;
  const navigator = useNavigator();
  const { icon, tint } = isDeleted ? ({ icon: 'delete-outline', tint: 'muted' } as const) : KIND_LOOKS[kind];
  return {
    amount: describeAmount(entry),
    roundOff: describeRoundOff(roundOffPaise),
    weight: grams === null ? undefined : formatKg(grams),
    unweighed: isAssumed && t('entryNotes.notWeighed'),
    how: method ? t(`methods.${method}`) : undefined,
    mark: isDeleted ? t('history.deleted') : isChanged && t('history.changed'),
    icon,
    tint,
    figureTone: tint === 'muted' ? ('text' as const) : tint,
    isStruck: isDeleted || kind === 'cancelled',
    onPress: () => openEntry(navigator, table, id),
  };
}

function timeInPeriod({ at, dayOnly }: Entry, showsDate: boolean): string | false {
  if (dayOnly) return showsDate && formatShortDate(at);
  return showsDate ? formatShortDateTime(at) : formatTime(at);
}

/** "Paid" says all that "Payment" would. */
const NAMED_BY_AMOUNT: EntryKind[] = ['charge', 'payment', 'refund', 'expense'];

interface EntryRowProps {
  entry: Entry;
  showsDate: boolean;
  /** What its list adds up, where that is not the entries' money. */
  lead?: EntryLead;
}

/** In a day's or a month's entries. */
export function EntryRow({ entry, showsDate, lead }: EntryRowProps) {
  const { amount, roundOff, weight, unweighed, how, mark, ...props } = useRowProps(entry);
  const { kind, category, memberName, groundWheatGrams, note } = entry;
  const fromWheat = groundWheatGrams === null ? undefined : t('order.fromWheat', { wheat: formatKg(groundWheatGrams) });
  const [figure, underFigure] = {
    money: amount ? [amount, how ?? weight] : [weight],
    weight: [weight, fromWheat ?? amount],
    roundOff: [roundOff, amount],
    charge: [amount, fromWheat],
  }[lead ?? 'money'];
  return (
    <ListRow
      {...props}
      title={category ? t(`categories.${category}`) : customerNameOf(entry.customerId, entry.customerName)}
      subtitle={dotted(
        timeInPeriod(entry, showsDate),
        !NAMED_BY_AMOUNT.includes(kind) && t(`kinds.${kind}`),
        memberName && t('entry.by', { name: memberName }),
        lead !== 'roundOff' && roundOff,
        unweighed,
        mark,
      )}
      note={note ?? undefined}
      figure={figure}
      underFigure={underFigure}
    />
  );
}

/** In a customer's ledger. */
export function LedgerRow({ line }: { line: LedgerLine }) {
  const { amount, roundOff, weight, unweighed, how, mark, ...props } = useRowProps(line);
  const { kind, at, dayOnly } = line;
  return (
    <ListRow
      {...props}
      title={dotted(t(`kinds.${kind}`), weight, how)}
      subtitle={dotted(formatEntryTime(at, dayOnly), roundOff, unweighed, mark)}
      figure={amount}
      underFigure={t('balance.running', { balance: describeBalance(line.balancePaise) })}
      hasArrow={false}
    />
  );
}
