import {
  formatCount,
  formatSignedMoney,
  listChanges,
  readChanges,
  type ChangeFilter,
  type Changes,
  type ListedChange,
  type Period,
  type PersonChanges,
} from '@mill/core';
import { t } from 'i18next';
import { Card, Heading, Section } from '../../../components/Card';
import { FigureLine } from '../../../components/FigureLine';
import { Notice } from '../../../components/Notice';
import { queryKeys } from '../../../data/queryKeys';
import { usePages } from '../../../data/usePages';
import { useRead } from '../../../data/useRead';
import { formatPeriod } from '../../../i18n/dates';
import { useNavigator, type ScreenProps } from '../../../navigation/routes';
import { describeRoundOff } from '../../../shared/entries/amountWords';
import { PagedList } from '../../../shared/PagedList';
import { ListTotal } from '../ListTotal';
import { ChangeRow } from './ChangeRow';
import { effectOf, personOf } from './effectWords';

/** With a filter, only that line of the person's. */
function Person({ person, period, filter }: { person: PersonChanges; period: Period; filter?: ChangeFilter }) {
  const navigator = useNavigator();
  const kinds = person.kinds.filter(({ kind }) => !filter || kind === filter.kind);
  const open = ({ kind }: Pick<ChangeFilter, 'kind'>) =>
    navigator.push('Changes', { period, filter: { by: person.memberId, kind } });
  return (
    <Section title={personOf(person.name)}>
      <Card>
        {kinds.map((totals) => (
          <FigureLine
            key={totals.kind}
            label={t('changes.counted', { name: t(`changes.kinds.${totals.kind}`), number: formatCount(totals.count) })}
            {...effectOf(totals)}
            note={describeRoundOff(totals.roundOffPaise)}
            onPress={filter ? undefined : () => open(totals)}
          />
        ))}
      </Card>
    </Section>
  );
}

function People({ changes, period, filter }: { changes?: Changes | null; period: Period; filter?: ChangeFilter }) {
  const people = changes?.people.filter(({ memberId }) => !filter || memberId === filter.by);
  return (
    <>
      {changes && !filter ? (
        <ListTotal
          label={t('changes.effectIn', { period: formatPeriod(period) })}
          value={formatSignedMoney(changes.cashPaise)}
        />
      ) : (
        <Heading>{formatPeriod(period)}</Heading>
      )}
      {people?.map((person) => (
        <Person key={person.memberId} person={person} period={period} filter={filter} />
      ))}
    </>
  );
}

const row = (change: ListedChange) => <ChangeRow change={change} />;

/** A period's deleted, changed, back-dated and rounded-off entries, under each person's totals. */
export function ChangesScreen({ route: { params } }: ScreenProps<'Changes'>) {
  const { period, filter } = params;
  const changes = useRead([queryKeys.changes(period), (books) => readChanges(books, period)]).data;
  const pages = usePages([
    queryKeys.changeList(period, filter),
    (books, offset?: number) => listChanges(books, period, filter, offset),
  ]);
  return (
    <PagedList
      pages={pages}
      row={row}
      header={<People changes={changes} period={period} filter={filter} />}
      empty={<Notice icon="check" title={t('changes.none')} />}
    />
  );
}
