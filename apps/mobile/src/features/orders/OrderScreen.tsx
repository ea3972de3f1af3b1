import {
  expectedYieldBpsOf,
  flourHeldGrams,
  formatMoney,
  formatRate,
  isFlourAssumed,
  isWalkIn,
  readOrder,
  subjectOf,
  type OrderWithState,
  type Books,
  type OrderDetail,
} from '@mill/core';
import { t } from 'i18next';
import { Banner } from '../../components/Banner';
import { Card, Section } from '../../components/Card';
import { FigureLine } from '../../components/FigureLine';
import { IconTile } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { Text } from '../../components/Text';
import { customerQuery, membersQuery, millQuery, useMembers, useMill, useWhyNot } from '../../data/queries';
import { queryKeys } from '../../data/queryKeys';
import { query, readAhead, useRead } from '../../data/useRead';
import { layout } from '../../design/layout';
import { formatEntryTime } from '../../i18n/dates';
import { dotted } from '../../i18n/describe';
import { formatKg } from '../../i18n/weights';
import { View } from '../../native/elements';
import { useNavigator, type Routes, type ScreenProps } from '../../navigation/routes';
import { CustomerCard } from '../../shared/customers/CustomerRow';
import { DeletedNotice } from '../../shared/entries/DeletedNotice';
import { EntryHistory, historyQuery } from '../../shared/entries/EntryHistory';
import { KIND_LOOKS } from '../../shared/entries/kindLooks';
import { STATUS_LOOKS } from '../../shared/orders/OrderRow';
import { describeRoundOff } from '../../shared/tender/tender';
import { NextSteps, OtherActions } from './OrderActions';
import { WalkInDue } from './WalkInDue';
import { yieldWarning } from './yieldWarning';

function Warnings({ order }: Pick<OrderDetail, 'order'>) {
  const navigator = useNavigator();
  const mill = useMill().data;
  const whyNot = useWhyNot(subjectOf('orders', order));
  const unusualYield =
    mill &&
    !isFlourAssumed(order) &&
    yieldWarning(order.flourProducedGrams, order.wheatGrams, expectedYieldBpsOf(order, mill));
  if (order.deleted) return <DeletedNotice entry={{ table: 'orders', row: order }} />;
  return (
    <>
      {order.isToCheck && !whyNot('settle') && (
        <Banner text={t('toCheck.onOrder')} onPress={() => navigator.navigate('ToCheck', undefined, { pop: true })} />
      )}
      {order.status !== 'cancelled' && unusualYield && <Banner text={unusualYield} />}
    </>
  );
}

function Facts({ order }: { order: OrderWithState }) {
  const author = useMembers().data?.find(({ id }) => id === order.createdBy);
  const isAssumed = isFlourAssumed(order);
  const flourOf = (grams: number) => (isAssumed ? t('order.about', { weight: formatKg(grams) }) : formatKg(grams));
  const received = dotted(
    formatEntryTime(order.receivedAt, order.dayOnly),
    author && t('entry.by', { name: author.displayName }),
  );
  return (
    <Card>
      <FigureLine label={t('fields.wheat')} value={formatKg(order.wheatGrams)} note={received} />
      <FigureLine label={t('fields.rate')} value={formatRate(order.rateMilliPerKg)} />
      {order.extraPaise > 0 && <FigureLine label={t('fields.extra')} value={formatMoney(order.extraPaise)} />}
      <FigureLine
        label={t('fields.charge')}
        value={formatMoney(order.chargePaise)}
        note={order.status === 'cancelled' && t('order.notCharged')}
      />
      {order.groundAt !== null && (
        <FigureLine
          label={t('fields.flourProduced')}
          value={flourOf(order.flourProducedGrams ?? 0)}
          note={dotted(isAssumed && t('order.notWeighed'), formatEntryTime(order.groundAt, order.groundDayOnly))}
        />
      )}
      {order.flourDeliveredGrams > 0 && (
        <FigureLine label={t('fields.flourHandedOver')} value={flourOf(order.flourDeliveredGrams)} />
      )}
      {order.status === 'ground' && <FigureLine label={t('order.stillHere')} value={flourOf(flourHeldGrams(order))} />}
      {!!order.note && <FigureLine label={t('entry.note')} value={order.note} />}
    </Card>
  );
}

function DeliveriesAndPayments({ order, deliveries, payments }: OrderDetail) {
  const navigator = useNavigator();
  if (!deliveries.length && !payments.length) return null;
  return (
    <Section title={t('order.history')}>
      <Card>
        {deliveries.map(({ id, deliveredAt, dayOnly, flourGrams }) => (
          <ListRow
            key={id}
            {...KIND_LOOKS.delivery}
            title={t('kinds.delivery')}
            subtitle={formatEntryTime(deliveredAt, dayOnly)}
            figure={formatKg(flourGrams)}
            underFigure={isFlourAssumed(order) ? t('order.notWeighed') : undefined}
            onPress={() => navigator.push('Entry', { table: 'deliveries', id })}
          />
        ))}
        {payments.map(({ id, paidAt, dayOnly, amountPaise, roundOffPaise, method }) => (
          <ListRow
            key={id}
            {...KIND_LOOKS.payment}
            title={t('kinds.payment')}
            subtitle={dotted(formatEntryTime(paidAt, dayOnly), describeRoundOff(roundOffPaise))}
            figure={formatMoney(amountPaise)}
            underFigure={t(`methods.${method}`)}
            onPress={() => navigator.push('Entry', { table: 'payments', id })}
          />
        ))}
      </Card>
    </Section>
  );
}

const wholeScreenQuery = (id: string) =>
  query(queryKeys.order(id), async (books) => {
    const detail = await readOrder(books, id);
    await readAhead(books, customerQuery(detail.order.customerId), millQuery, membersQuery, historyQuery('orders', id));
    return detail;
  });

export const readOrderAhead = (books: Books, { id }: Routes['Order']) => readAhead(books, wholeScreenQuery(id));

export function OrderScreen({ route: { params } }: ScreenProps<'Order'>) {
  return (
    <Loaded query={useRead(wholeScreenQuery(params.id))}>
      {(detail) => {
        const { order } = detail;
        const { icon, tint } = STATUS_LOOKS[order.status];
        return (
          <Page>
            <View style={layout.row}>
              <IconTile name={icon} tint={tint} />
              <Text role="heading" variant="title" fit>
                {t(`statuses.${order.status}`)}
              </Text>
            </View>
            <CustomerCard id={order.customerId} />
            <Warnings order={order} />
            <NextSteps order={order} />
            {isWalkIn(order.customerId) && !order.deleted && <WalkInDue order={order} />}
            <Facts order={order} />
            <DeliveriesAndPayments {...detail} />
            {!order.deleted && <OtherActions order={order} paidPaise={detail.paidPaise} />}
            <EntryHistory table="orders" id={order.id} />
          </Page>
        );
      }}
    </Loaded>
  );
}
