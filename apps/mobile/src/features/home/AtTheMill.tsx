import { formatCount, isOwner, type OrderFilter, type Stock } from '@mill/core';
import { t } from 'i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FigureLine } from '../../components/FigureLine';
import { Text } from '../../components/Text';
import { useBooks } from '../../data/books';
import { layout } from '../../design/layout';
import { size } from '../../design/tokens';
import { formatKg } from '../../i18n/weights';
import { View } from '../../native/elements';
import { useNavigator } from '../../navigation/routes';
import { OrderRow } from '../../shared/orders/OrderRow';
import type { Home } from './readHome';

function FirstStep() {
  const navigator = useNavigator();
  const owns = isOwner(useBooks().actor);
  return (
    <Card style={layout.padded}>
      <Text variant="headline">{t('home.start.title')}</Text>
      <Text tone="muted">{t(owns ? 'home.start.owner' : 'home.start.staff')}</Text>
      <Button
        kind="tinted"
        icon="account-plus-outline"
        label={t('home.start.add')}
        onPress={() => navigator.navigate('CustomerForm', {})}
      />
    </Card>
  );
}

function Bags({ home: { oldestBags, hasCustomers } }: { home: Home }) {
  if (!oldestBags.length) return hasCustomers ? <Text tone="muted">{t('home.noBags')}</Text> : <FirstStep />;
  return (
    <Card>
      {oldestBags.map((order) => (
        <OrderRow key={order.id} order={order} givesFlour />
      ))}
    </Card>
  );
}

function StockLines({ stock }: { stock: Stock }) {
  const navigator = useNavigator();
  const opening = (status: OrderFilter['status']) => () =>
    navigator.navigate('Tabs', { screen: 'Orders', params: { status } });
  return (
    <Card>
      <FigureLine label={t('home.openOrders')} value={formatCount(stock.openOrders)} onPress={opening('open')} />
      <FigureLine
        label={t('home.wheatWaiting')}
        value={formatKg(stock.wheatWaitingGrams)}
        onPress={opening('received')}
      />
      <FigureLine label={t('home.flourHeld')} value={formatKg(stock.flourHeldGrams)} onPress={opening('ground')} />
    </Card>
  );
}

/** The bags that have waited longest, and the stock that all of them add up to. */
export function AtTheMill({ home }: { home: Home }) {
  const navigator = useNavigator();
  const { stock, oldestBags } = home;
  return (
    <View role="region" aria-label={t('home.atTheMill')}>
      <View style={[layout.spread, styles.heading]}>
        <Text role="heading" variant="section" fit>
          {t('home.atTheMill')}
        </Text>
        {stock.openOrders > oldestBags.length && (
          <Button
            kind="plain"
            icon="magnify"
            label={t('home.viewAll', { bags: formatCount(stock.openOrders) })}
            onPress={() => navigator.navigate('WaitingBags')}
          />
        )}
      </View>
      <View style={layout.stack}>
        <Bags home={home} />
        <StockLines stock={stock} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { minHeight: size.target, alignContent: 'center' } });
