import { isOwner } from '@mill/core';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { type ScrollView } from 'react-native';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { Text } from '../../components/Text';
import { useBooks } from '../../data/books';
import { useMill } from '../../data/queries';
import { queryKeys } from '../../data/queryKeys';
import { useToday } from '../../data/today';
import { useRead } from '../../data/useRead';
import { layout } from '../../design/layout';
import { formatPeriodFrom } from '../../i18n/dates';
import { View } from '../../native/elements';
import { TakeButtons } from '../../shared/customers/TakeButtons';
import { LastJob } from '../../shared/orders/LastJob';
import { DateQuestion } from '../../shared/sync/DateQuestion';
import { usePullToSync } from '../../shared/sync/usePullToSync';
import { AtTheMill } from './AtTheMill';
import { OwnersBanners } from './OwnersBanners';
import { AddCustomerButton, OwnersButtons } from './OwnersButtons';
import { readHome } from './readHome';
import { TodaysMoney, TodaysWork } from './TodaysFigures';

/** Set close, so that the actions and the oldest bags share the first screenful of a small phone. */
export function HomeScreen() {
  const owns = isOwner(useBooks().actor);
  const today = useToday();
  const query = useRead([queryKeys.home(today), (books) => readHome(books, today)]);
  const page = useRef<ScrollView>(null);
  // Back from a form, what was just saved and its Undo are at the top.
  useFocusEffect(useCallback(() => page.current?.scrollTo({ y: 0, animated: false }), []));
  return (
    <Page ref={page} refreshControl={usePullToSync()} contentContainerStyle={[layout.page, layout.closeSet]}>
      <LastJob />
      <DateQuestion />
      <View style={layout.spread}>
        <Text role="heading" variant="strong" style={layout.shrink} fit>
          {useMill().data?.name ?? ' '}
        </Text>
        <Text variant="caption" tone="muted">
          {formatPeriodFrom(today, { unit: 'day', day: today })}
        </Text>
      </View>
      <Loaded query={query}>
        {(home) => (
          <>
            <TodaysMoney takings={home.takings} />
            <TakeButtons />
            {owns && <OwnersButtons />}
            {owns && <OwnersBanners />}
            <AtTheMill home={home} />
            <TodaysWork takings={home.takings} />
            {owns && <AddCustomerButton />}
          </>
        )}
      </Loaded>
    </Page>
  );
}
