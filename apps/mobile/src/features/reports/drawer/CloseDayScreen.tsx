import { formatMoney, isCashMove, readClosingDay, type ClosingDay, type DrawerDay, type DrawerKind } from '@mill/core';
import { t } from 'i18next';
import { Banner } from '../../../components/Banner';
import { Button, type ButtonProps } from '../../../components/Button';
import { Card, Section } from '../../../components/Card';
import { FigureLine } from '../../../components/FigureLine';
import { Loaded } from '../../../components/Loaded';
import { Page } from '../../../components/Page';
import { queryKeys } from '../../../data/queryKeys';
import { useToday } from '../../../data/today';
import { useRead } from '../../../data/useRead';
import { layout } from '../../../design/layout';
import { formatPeriodFrom } from '../../../i18n/dates';
import { View } from '../../../native/elements';
import { useNavigator, type ScreenProps } from '../../../navigation/routes';
import { useSyncStatus } from '../../../session/syncRunner';
import { describeLag } from '../../../shared/sync/syncWords';
import { usePullToSync } from '../../../shared/sync/usePullToSync';
import { dayBefore, describeExpected, isMorningWorkedOut, verdictOf } from './drawerWords';
import { RECORD_ICONS, RecordRow } from './RecordRow';
import { SinceCount } from './SinceCount';
import { useDayTerms, useFlowTerms, type Term } from './useTerms';

const termLine = (term: Term) => <FigureLine key={term.label} {...term} />;

function DaySum({ drawer }: { drawer: DrawerDay }) {
  return (
    <Card>
      {useDayTerms(drawer).map(termLine)}
      <FigureLine sign="=" {...describeExpected(drawer)} />
    </Card>
  );
}

function Counted({ drawer: { day, count, leftPaise } }: { drawer: DrawerDay }) {
  const navigator = useNavigator();
  const flowTerms = useFlowTerms();
  if (!count) return null;
  const after = flowTerms(count.after, { period: { unit: 'day', day }, side: 'after' });
  return (
    <>
      <Card>
        <FigureLine
          label={t('drawer.kinds.count')}
          value={formatMoney(count.paise)}
          note={count.overPaise === null && t('drawer.firstCount')}
          onPress={() => navigator.push('DrawerForm', { id: count.id, day, kind: 'count' })}
        />
        {count.overPaise !== null && <FigureLine {...verdictOf(count.overPaise)} />}
      </Card>
      <Card>
        {after.length > 0 && <FigureLine label={t('drawer.atCount')} value={formatMoney(count.paise)} />}
        {after.map(termLine)}
        <FigureLine sign={after.length ? '=' : undefined} label={t('drawer.left')} value={formatMoney(leftPaise!)} />
      </Card>
    </>
  );
}

function Actions({ drawer }: { drawer: DrawerDay }) {
  const navigator = useNavigator();
  const { day, base, count } = drawer;
  const today = useToday();
  const isYesterdayOpen = day === today && !count && (!base || isMorningWorkedOut(drawer));
  const adding = (kind: DrawerKind): ButtonProps => ({
    icon: RECORD_ICONS[kind],
    label: t(`drawer.actions.${kind}`),
    onPress: () => navigator.push('DrawerForm', { day, kind }),
  });
  return (
    <View style={layout.stack}>
      {!count && <Button {...adding('count')} />}
      <View style={layout.wrap}>
        <Button isPaired kind={count ? 'main' : 'tinted'} {...adding('takenHome')} />
        <Button isPaired kind="tinted" {...adding('putIn')} />
        {count && <Button isPaired kind="tinted" {...adding('count')} label={t('drawer.countAgain')} />}
      </View>
      {isYesterdayOpen && (
        <Button
          kind="plain"
          icon="calendar-arrow-left"
          label={t('drawer.closeYesterday')}
          onPress={() => navigator.push('CloseDay', { day: dayBefore(day) })}
        />
      )}
      {isMorningWorkedOut(drawer) && <Button kind="plain" {...adding('morning')} />}
    </View>
  );
}

function Records({ drawer: { base, count }, records }: ClosingDay) {
  if (!records.length) return null;
  return (
    <Section title={t('drawer.records')}>
      <Card>
        {records.map((record) => {
          const stands = isCashMove(record.kind) || [base?.id, count?.id].includes(record.id);
          return <RecordRow key={record.id} record={record} isReplaced={!stands} />;
        })}
      </Card>
    </Section>
  );
}

export function CloseDayScreen({ route: { params } }: ScreenProps<'CloseDay'>) {
  const { day } = params;
  const today = useToday();
  const closing = useRead([queryKeys.closingDay(day), (books) => readClosingDay(books, day)]);
  // Cash that is still on another phone would make the drawer look over.
  const lag = useSyncStatus((status) => describeLag(status, today));
  return (
    <Page refreshControl={usePullToSync()}>
      {!!lag && <Banner icon="cloud-off-outline" text={lag} />}
      <Loaded query={closing}>
        {(data) => (
          <>
            <Section title={formatPeriodFrom(today, { unit: 'day', day })}>
              {data.drawer.count?.isCashChanged && (
                <Banner text={t(data.entriesAfterCount.length ? 'drawer.changedAdvice' : 'drawer.changed')} />
              )}
              <DaySum drawer={data.drawer} />
              <Counted drawer={data.drawer} />
            </Section>
            <Actions drawer={data.drawer} />
            <SinceCount {...data} />
            <Records {...data} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
