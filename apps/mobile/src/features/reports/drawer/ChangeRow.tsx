import { formatMoney, type ChangeKind, type EntryFacts, type ListedChange } from '@mill/core';
import { t } from 'i18next';
import type { IconName } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { formatShortDate, formatShortDateTime } from '../../../i18n/dates';
import { dotted } from '../../../i18n/describe';
import { formatKg } from '../../../i18n/weights';
import { useNavigator } from '../../../navigation/routes';
import { describeRoundOff } from '../../../shared/entries/amountWords';
import { describeChange } from '../../../shared/entries/changeWords';
import { openEntry } from '../../../shared/entries/openEntry';
import { effectOf, personOf } from './effectWords';
import { titleOf } from './entryWords';

const ICONS: Record<ChangeKind, IconName> = {
  deleted: 'delete-outline',
  changed: 'pencil-outline',
  backDated: 'calendar-arrow-left',
  roundedOff: 'circle-multiple-outline',
};

/** As it stands now, such as "Payment · ₹60.00 · Cash". */
const describeEntry = ({ kind, grams, paise, method }: EntryFacts) =>
  dotted(
    t(`kinds.${kind}`),
    grams === undefined ? formatMoney(paise!) : formatKg(grams),
    method && t(`methods.${method}`),
  );

function describeDeed(change: ListedChange): string[] {
  const { kind, roundOffPaise } = change;
  if (kind === 'changed') return describeChange(change);
  return [describeRoundOff(roundOffPaise) ?? t(`changes.kinds.${kind}`)];
}

export function ChangeRow({ change }: { change: ListedChange }) {
  const navigator = useNavigator();
  const { kind, entry, along, at, byName } = change;
  const { value, tone } = effectOf(change);
  const lines = [
    ...describeDeed(change),
    ...[entry, ...along].map(describeEntry),
    t('changes.doneBy', { name: personOf(byName), when: formatShortDateTime(at) }),
  ];
  return (
    <ListRow
      icon={ICONS[kind]}
      tint="muted"
      title={dotted(titleOf(entry), formatShortDate(entry.at))}
      subtitle={lines.join('\n')}
      figure={value}
      figureTone={tone}
      onPress={() => openEntry(navigator, entry.table, entry.id)}
    />
  );
}
