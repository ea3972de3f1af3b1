import { formatKg, formatMoney, formatSignedMoney, type Entry, type LedgerLine } from '@mill/core';
import { t } from 'i18next';
import { ListRow } from '../../components/ListRow';
import { formatDateTime, formatShortDateTime, formatTime } from '../../i18n/dates';
import { describeBalance, dotted } from '../../i18n/describe';
import { useNavigator } from '../../navigation/routes';
import { KIND_LOOKS } from './kindLooks';

/** What an entry's row has wherever it is listed. */
function useRowProps({ kind, table, id, grams, method }: Entry) {
  const navigator = useNavigator();
  const { icon, tint } = KIND_LOOKS[kind];
  return {
    weight: grams === null ? undefined : formatKg(grams),
    how: method && t(`methods.${method}`),
    icon,
    tint,
    figureTone: tint === 'muted' ? ('text' as const) : tint,
    isStruck: kind === 'cancelled',
    onPress: () => (table === 'orders' ? navigator.push('Order', { id }) : navigator.push('Entry', { table, id })),
  };
}

/** In a day's or a month's entries. Money is signed by the way it moved through the mill's drawer. */
export function EntryRow({ entry, showsDate }: { entry: Entry; showsDate: boolean }) {
  const { weight, how, ...props } = useRowProps(entry);
  const { kind, paise, category, at, memberName } = entry;
  const direction = { primary: 1, accent: -1 }[props.tint as string];
  const amount = paise === null ? undefined : direction ? formatSignedMoney(direction * paise) : formatMoney(paise);
  return (
    <ListRow
      {...props}
      title={category ? t(`categories.${category}`) : (entry.customerName ?? t('customers.unknown'))}
      subtitle={dotted(
        showsDate ? formatShortDateTime(at) : formatTime(at),
        t(`kinds.${kind}`),
        memberName && t('entry.by', { name: memberName }),
      )}
      figure={amount ?? weight}
      underFigure={how ?? (amount && weight)}
    />
  );
}

/** In a customer's ledger. Money is signed by what it did to their balance. */
export function LedgerRow({ line }: { line: LedgerLine }) {
  const { weight, how, ...props } = useRowProps(line);
  const { kind, paise, changePaise } = line;
  return (
    <ListRow
      {...props}
      title={dotted(t(`kinds.${kind}`), weight, how)}
      subtitle={formatDateTime(line.at)}
      figure={paise === null ? undefined : props.isStruck ? formatMoney(paise) : formatSignedMoney(changePaise)}
      underFigure={t('balance.running', { balance: describeBalance(line.balancePaise) })}
    />
  );
}
