import { dayOf, formatMoney, formatSignedMoney, type ClosingDay, type Day, type NamedLineChange } from '@mill/core';
import { t } from 'i18next';
import { Card, Section } from '../../../components/Card';
import { FigureLine } from '../../../components/FigureLine';
import { ListRow } from '../../../components/ListRow';
import { formatShortDate } from '../../../i18n/dates';
import { dotted } from '../../../i18n/describe';
import { useNavigator } from '../../../navigation/routes';
import { EntryRow } from '../../../shared/entries/EntryRow';
import { KIND_LOOKS } from '../../../shared/entries/kindLooks';
import { openEntry } from '../../../shared/entries/openEntry';
import { titleOf } from './entryWords';
import { FirstRows } from './FirstRows';
import { RECORD_ICONS } from './RecordRow';
import { useOpenRecord } from './useOpenRecord';

/** An entry or a drawer record, as it is now. */
interface RowNow {
  at: number;
  isDeleted: boolean;
  isCash: boolean;
}

function describeHow({ thenPaise, nowPaise }: NamedLineChange, { at, isDeleted, isCash }: RowNow, day: Day): string {
  if (!thenPaise) return t('drawer.since.added');
  if (isDeleted) return t('drawer.since.deleted');
  if (!isCash) return t('drawer.since.notCash');
  if (nowPaise && nowPaise !== thenPaise) {
    const [before, after] = [formatMoney(Math.abs(thenPaise)), formatMoney(Math.abs(nowPaise))];
    return t('drawer.since.amount', { before, after });
  }
  const isNowAfter = !nowPaise && dayOf(at) === day;
  return isNowAfter ? t('drawer.since.movedAfter') : t('drawer.since.moved', { date: formatShortDate(at) });
}

function ChangedLine({ change, day }: { change: NamedLineChange; day: Day }) {
  const navigator = useNavigator();
  const openRecord = useOpenRecord();
  const { entry, record, thenPaise, nowPaise } = change;
  const figure = formatSignedMoney(nowPaise - thenPaise);
  if (record) {
    const rowNow = { at: record.madeAt, isDeleted: record.deleted, isCash: true };
    return (
      <ListRow
        icon={RECORD_ICONS[record.kind]}
        tint="muted"
        title={t(`drawer.kinds.${record.kind}`)}
        subtitle={dotted(formatShortDate(record.madeAt), describeHow(change, rowNow, day))}
        figure={figure}
        onPress={() => openRecord(record)}
      />
    );
  }
  if (!entry) return <FigureLine label={t('drawer.since.missing')} value={figure} />;
  const rowNow = { at: entry.at, isDeleted: !!entry.deleted, isCash: entry.method === 'cash' };
  return (
    <ListRow
      {...KIND_LOOKS[entry.kind]}
      title={titleOf(entry)}
      subtitle={dotted(t(`kinds.${entry.kind}`), formatShortDate(entry.at), describeHow(change, rowNow, day))}
      figure={figure}
      onPress={() => openEntry(navigator, entry.table, entry.id)}
    />
  );
}

/** Two lists: changes to the cash from before the count, and cash that came or went after it. */
export function SinceCount({ drawer: { day, base, count }, changes, entriesAfterCount }: ClosingDay) {
  const navigator = useNavigator();
  const earlierPaise = count?.earlierChangePaise;
  return (
    <>
      {(changes.length > 0 || !!earlierPaise) && (
        <Section title={t('drawer.since.title')}>
          <Card>
            {!!earlierPaise && base && (
              <ListRow
                icon="history"
                tint="muted"
                title={t('drawer.since.earlier')}
                subtitle={t('drawer.since.earlierNote')}
                figure={formatSignedMoney(earlierPaise)}
                onPress={() =>
                  base.day === day
                    ? navigator.push('DrawerForm', { id: base.id, day, kind: base.kind })
                    : navigator.push('CloseDay', { day: base.day })
                }
              />
            )}
            <FirstRows>
              {changes.map((change) => (
                <ChangedLine key={change.id} change={change} day={day} />
              ))}
            </FirstRows>
          </Card>
        </Section>
      )}
      {entriesAfterCount.length > 0 && (
        <Section title={t('drawer.since.later')}>
          <Card>
            <FirstRows>
              {entriesAfterCount.map((entry) => (
                <EntryRow key={entry.id} entry={entry} showsDate={false} />
              ))}
            </FirstRows>
          </Card>
        </Section>
      )}
    </>
  );
}
