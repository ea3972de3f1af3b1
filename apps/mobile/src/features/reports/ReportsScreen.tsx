import type { Day, Period } from '@mill/core';
import { useCallback, useEffect, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import { Banner } from '../../components/Banner';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { useToday } from '../../data/today';
import { useNavigator } from '../../navigation/routes';
import { useSyncStatus } from '../../session/syncRunner';
import { describeLag } from '../../shared/sync/syncWords';
import { usePullToSync } from '../../shared/sync/usePullToSync';
import { PeriodBar } from './PeriodBar';
import { Report } from './Report';
import { useReport } from './useReport';

function LagLine({ today }: { today: Day }) {
  const lag = useSyncStatus((status) => describeLag(status, today));
  return lag && <Banner icon="cloud-off-outline" text={lag} />;
}

export function ReportsScreen() {
  const today = useToday();
  // With no day, the screen follows today past midnight.
  const [place, setPlace] = useState<{ unit: Period['unit']; day?: Day }>({ unit: 'day' });
  const period: Period = { unit: place.unit, day: place.day && place.day < today ? place.day : today };
  const report = useReport(period, today);
  const page = useRef<ScrollView>(null);

  const show = useCallback(({ unit, day }: Period) => setPlace({ unit, day: day < today ? day : undefined }), [today]);
  const openDay = useCallback(
    (day: Day) => {
      show({ unit: 'day', day });
      page.current?.scrollTo({ y: 0, animated: false });
    },
    [show],
  );

  // By the period that was asked for. The figures on screen may still be the last one's.
  const navigator = useNavigator();
  const asked = useRef(period);
  useEffect(() => void (asked.current = period));
  const addExpense = useCallback(() => navigator.navigate('ExpenseForm', { period: asked.current }), [navigator]);

  return (
    <Page ref={page} refreshControl={usePullToSync()}>
      <PeriodBar period={period} shown={report.data?.summary.period ?? period} today={today} onChange={show} />
      <LagLine today={today} />
      <Loaded query={report}>
        {(data) => <Report {...data} today={today} onOpenDay={openDay} onAddExpense={addExpense} />}
      </Loaded>
    </Page>
  );
}
