import { formatMoney, type EntryFacts, type ListedChange } from '@mill/core';
import { t } from 'i18next';
import { FigureLine } from '../../../components/FigureLine';
import { useTheme } from '../../../design/theme';
import { formatShortDate, formatShortDateTime } from '../../../i18n/dates';
import { dotted } from '../../../i18n/describe';
import { formatKg } from '../../../i18n/weights';
import { View } from '../../../native/elements';
import { useNavigator } from '../../../navigation/routes';
import { describeRoundOff } from '../../../shared/entries/amountWords';
import { describeChange } from '../../../shared/entries/changeWords';
import { openEntry } from '../../../shared/entries/openEntry';
import { effectOf } from './effectWords';
import { titleOf } from './entryWords';

/** As it stands now, such as "Payment · ₹60.00 · Cash · 18 Mar". */
const describeEntry = ({ kind, at, grams, paise, method }: EntryFacts) =>
  dotted(
    t(`kinds.${kind}`),
    grams === undefined ? formatMoney(paise!) : formatKg(grams),
    method && t(`methods.${method}`),
    formatShortDate(at),
  );

function detailsOf(change: ListedChange): string[] {
  const roundOff = describeRoundOff(change.roundOffPaise);
  if (roundOff) return [roundOff];
  return change.kind === 'changed' ? describeChange(change) : [];
}

export function ChangeRow({ change }: { change: ListedChange }) {
  const navigator = useNavigator();
  const { grounds } = useTheme();
  const { entry, along, at, byName } = change;
  const when = formatShortDateTime(at);
  const lines = [
    titleOf(entry),
    ...detailsOf(change),
    ...[entry, ...along].map(describeEntry),
    byName ? t('changes.doneBy', { name: byName, when }) : when,
  ];
  return (
    <View style={grounds.surface}>
      <FigureLine
        isRuled
        label={t(`changes.kinds.${change.kind}`)}
        {...effectOf(change)}
        note={lines.join(' \n')}
        onPress={() => openEntry(navigator, entry.table, entry.id)}
      />
    </View>
  );
}
