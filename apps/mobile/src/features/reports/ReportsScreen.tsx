import type { Day } from '@mill/core';
import { useEffect, useRef } from 'react';
import { StyleSheet, type ScrollView } from 'react-native';
import { Banner } from '../../components/Banner';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { useToday } from '../../data/today';
import { layout } from '../../design/layout';
import { space } from '../../design/tokens';
import { View } from '../../native/elements';
import { useNavigator } from '../../navigation/routes';
import { useSyncStatus } from '../../session/syncRunner';
import { describeLag } from '../../shared/sync/syncWords';
import { usePullToSync } from '../../shared/sync/usePullToSync';
import { PeriodBar } from './PeriodBar';
import { Report } from './Report';
import { usePlace } from './usePlace';
import { useReport } from './useReport';

function LagLine({ today }: { today: Day }) {
  const lag = useSyncStatus((status) => describeLag(status, today));
  return lag && <Banner icon="cloud-off-outline" text={lag} />;
}

export function ReportsScreen() {
  const today = useToday();
  const { period, show, step, setUnit } = usePlace(today);
  const report = useReport(period, today);
  const shown = report.data?.summary.period ?? period;

  // Day and Month have different blocks, so a place in one means nothing in the other.
  const page = useRef<ScrollView>(null);
  useEffect(() => void page.current?.scrollTo({ y: 0, animated: false }), [shown.unit]);

  // By the period that was asked for. The figures on screen may still be the last one's.
  const navigator = useNavigator();
  const asked = useRef(period);
  useEffect(() => void (asked.current = period));
  const openFor = (screen: 'ExpenseForm' | 'Accountant') => navigator.navigate(screen, { period: asked.current });
  const openDay = (day: Day) => show({ unit: 'day', day });

  return (
    <View style={layout.fill}>
      <PeriodBar {...{ period, shown, today }} onShow={show} onStep={step} onUnit={setUnit} />
      <Page ref={page} refreshControl={usePullToSync()} contentContainerStyle={styles.page}>
        <LagLine today={today} />
        <Loaded query={report}>
          {(data) => <Report {...data} today={today} onOpenDay={openDay} onOpenFor={openFor} />}
        </Loaded>
      </Page>
    </View>
  );
}

const styles = StyleSheet.create({ page: { ...layout.page, gap: space.xs, paddingVertical: space.xs } });
