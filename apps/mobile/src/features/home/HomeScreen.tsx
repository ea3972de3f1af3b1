import {
  countToCheck,
  formatCount,
  formatMoney,
  isOwner,
  listOrders,
  readStock,
  readTakings,
  type Books,
  type Day,
  type OrderFilter,
} from '@mill/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card, Rule, Section } from '../../components/Card';
import { FigureLine } from '../../components/FigureLine';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { Stat, StatRow } from '../../components/Stat';
import { Text } from '../../components/Text';
import { useBooks } from '../../data/books';
import { useBackupStanding, useMill, useRead } from '../../data/queries';
import { queryKeys } from '../../data/queryKeys';
import { useToday } from '../../data/today';
import { layout } from '../../design/layout';
import { formatPeriodFrom } from '../../i18n/dates';
import { formatKg } from '../../i18n/weights';
import { useNavigator } from '../../navigation/routes';
import { TakeButtons } from '../../shared/customers/TakeButtons';
import { OrderRow } from '../../shared/orders/OrderRow';
import { DateQuestion } from '../../shared/sync/DateQuestion';
import { usePullToSync } from '../../shared/sync/usePullToSync';

const ORDERS_SHOWN = 4;

async function readHome(books: Books, day: Day) {
  return {
    takings: await readTakings(books, { unit: 'day', day }),
    stock: await readStock(books),
    orders: (await listOrders(books, { status: 'open' })).items.slice(0, ORDERS_SHOWN),
  };
}

function BackupReminder() {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { data } = useBackupStanding();
  const text = data?.lastBackupAt ? t('home.backupOld') : t('home.backupNone');
  return (
    data?.isOverdue && (
      <Banner icon="content-save-alert-outline" text={text} onPress={() => navigator.navigate('Backup')} />
    )
  );
}

function ToCheckBanner() {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { data: count } = useRead(queryKeys.toCheckCount(), countToCheck);
  return !!count && <Banner text={t('toCheck.banner', { count })} onPress={() => navigator.navigate('ToCheck')} />;
}

export function HomeScreen() {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const owns = isOwner(useBooks().actor);
  const today = useToday();
  const home = useRead(queryKeys.home(today), (books) => readHome(books, today));
  const openOrders = (status: OrderFilter['status']) =>
    navigator.navigate('Tabs', { screen: 'Orders', params: { status } });

  return (
    <Page refreshControl={usePullToSync()}>
      <View>
        <Text role="heading" variant="title" fit>
          {useMill().data?.name ?? ' '}
        </Text>
        <Text tone="muted">{formatPeriodFrom(today, { unit: 'day', day: today })}</Text>
      </View>
      <DateQuestion />
      <Loaded query={home}>
        {({ takings, stock, orders }) => (
          <>
            <Card>
              <StatRow>
                <Stat
                  label={t('home.collected')}
                  value={formatMoney(takings.paymentsPaise)}
                  note={t('home.inCash', { amount: formatMoney(takings.byMethod.cash.paymentsPaise) })}
                  tone="primary"
                  isLarge
                />
                <Stat label={t('figures.charges')} value={formatMoney(takings.chargesPaise)} />
              </StatRow>
              <Rule />
              <StatRow>
                <Stat label={t('figures.wheat')} value={formatKg(takings.wheatGrams)} />
                <Stat label={t('figures.flourOut')} value={formatKg(takings.flourDeliveredGrams)} />
              </StatRow>
            </Card>
            <TakeButtons />
            {owns && <ToCheckBanner />}
            {owns && <BackupReminder />}
            <Section title={t('home.atTheMill')}>
              <Card>
                <FigureLine
                  label={t('home.openOrders')}
                  value={formatCount(stock.openOrders)}
                  onPress={() => openOrders('open')}
                />
                <FigureLine
                  label={t('home.wheatWaiting')}
                  value={formatKg(stock.wheatWaitingGrams)}
                  onPress={() => openOrders('received')}
                />
                <FigureLine
                  label={t('home.flourHeld')}
                  value={formatKg(stock.flourHeldGrams)}
                  onPress={() => openOrders('ground')}
                />
              </Card>
              {orders.length > 0 && (
                <Card>
                  {orders.map((order) => (
                    <OrderRow key={order.id} order={order} />
                  ))}
                </Card>
              )}
              {stock.openOrders > orders.length && (
                <Button
                  kind="plain"
                  icon="format-list-bulleted"
                  label={t('home.viewAll')}
                  onPress={() => openOrders('open')}
                  style={layout.end}
                />
              )}
            </Section>
          </>
        )}
      </Loaded>
    </Page>
  );
}
