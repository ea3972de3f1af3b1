import { formatMoney, formatSignedMoney, MONEY_DIRECTIONS, type Entry, type LedgerLine } from '@mill/core';
import { t } from 'i18next';
import { ListRow } from '../../components/ListRow';
import { formatEntryTime, formatShortDate, formatShortDateTime, formatTime } from '../../i18n/dates';
import { describeBalance, dotted } from '../../i18n/describe';
import { formatKg } from '../../i18n/weights';
import { useNavigator } from '../../navigation/routes';
import { KIND_LOOKS } from './kindLooks';
import { openEntry } from './openEntry';

/** What an entry's row has wherever it is listed. */
function useRowProps({ kind, table, id, grams, method, isChanged, isDeleted }: Entry) {
  const navigator = useNavigator();
  const { icon, tint } = isDeleted ? ({ icon: 'delete-outline', tint: 'muted' } as const) : KIND_LOOKS[kind];
  return {
    weight: grams === null ? undefined : formatKg(grams),
    how: method && t(`methods.${method}`),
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

/** In a day's or a month's entries. Money is signed by the way it moved through the mill's drawer. */
export function EntryRow({ entry, showsDate }: { entry: Entry; showsDate: boolean }) {
  const { weight, how, mark, ...props } = useRowProps(entry);
  const { kind, paise, category, memberName } = entry;
  const direction = MONEY_DIRECTIONS[kind];
  const amount = paise === null ? undefined : direction ? formatSignedMoney(direction * paise) : formatMoney(paise);
  return (
    <ListRow
      {...props}
      title={category ? t(`categories.${category}`) : (entry.customerName ?? t('customers.unknown'))}
      subtitle={dotted(
        timeInPeriod(entry, showsDate),
        t(`kinds.${kind}`),
        memberName && t('entry.by', { name: memberName }),
        mark,
      )}
      figure={amount ?? weight}
      underFigure={how ?? (amount && weight)}
    />
  );
}

/** In a customer's ledger. Money is signed by what it did to their balance. */
export function LedgerRow({ line }: { line: LedgerLine }) {
  const { weight, how, mark, ...props } = useRowProps(line);
  const { kind, paise, changePaise, at, dayOnly } = line;
  return (
    <ListRow
      {...props}
      title={dotted(t(`kinds.${kind}`), weight, how)}
      subtitle={dotted(formatEntryTime(at, dayOnly), mark)}
      figure={paise === null ? undefined : props.isStruck ? formatMoney(paise) : formatSignedMoney(changePaise)}
      underFigure={t('balance.running', { balance: describeBalance(line.balancePaise) })}
    />
  );
}
