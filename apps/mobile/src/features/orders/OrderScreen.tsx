import {
  acceptOrderRate,
  flourHeldGrams,
  formatKg,
  formatMoney,
  formatRate,
  isOwner,
  readOrder,
  weightConflictOf,
  type OrderWithState,
  type OrderDetail,
} from '@mill/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card, Section } from '../../components/Card';
import { FigureLine } from '../../components/FigureLine';
import { IconTile } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { attempt } from '../../components/questions';
import { Text } from '../../components/Text';
import { useBooks } from '../../data/books';
import { useMembers, useMill, useRead } from '../../data/queries';
import { queryKeys } from '../../data/queryKeys';
import { layout } from '../../design/layout';
import { formatDateTime } from '../../i18n/dates';
import { dotted } from '../../i18n/describe';
import { useNavigator, type ScreenProps } from '../../navigation/routes';
import { CustomerCard } from '../../shared/customers/CustomerRow';
import { KIND_LOOKS } from '../../shared/entries/kindLooks';
import { STATUS_LOOKS } from '../../shared/orders/OrderRow';
import { NextStepButton, OtherActions } from './OrderActions';
import { yieldWarning } from './yieldWarning';

function Warnings({ order }: { order: OrderWithState }) {
  const { t } = useTranslation();
  const books = useBooks();
  const mill = useMill().data;
  const conflict = weightConflictOf(order);
  const unusualYield = mill && yieldWarning(order.flourProducedGrams, order.wheatGrams, mill);
  if (order.deleted) return <Banner tint="muted" text={t('entry.isDeleted')} />;
  return (
    <>
      {conflict && <Banner tint="danger" text={t(`order.${conflict}`)} />}
      {unusualYield && <Banner text={unusualYield} />}
      {order.rateFlagged && isOwner(books.actor) && (
        <>
          <Banner text={t('order.rateFlagged')} />
          <Button
            kind="tinted"
            icon="check"
            label={t('order.acceptRate')}
            onPress={() => attempt(() => acceptOrderRate(books, order.id))}
          />
        </>
      )}
    </>
  );
}

function Facts({ order }: { order: OrderWithState }) {
  const { t } = useTranslation();
  const author = useMembers().data?.find(({ id }) => id === order.createdBy);
  const received = dotted(formatDateTime(order.receivedAt), author && t('entry.by', { name: author.displayName }));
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
          value={formatKg(order.flourProducedGrams ?? 0)}
          note={formatDateTime(order.groundAt)}
        />
      )}
      {order.flourDeliveredGrams > 0 && (
        <FigureLine label={t('fields.flourHandedOver')} value={formatKg(order.flourDeliveredGrams)} />
      )}
      {order.status === 'ground' && <FigureLine label={t('order.stillHere')} value={formatKg(flourHeldGrams(order))} />}
      {!!order.note && <FigureLine label={t('entry.note')} value={order.note} />}
    </Card>
  );
}

function History({ deliveries, payments }: OrderDetail) {
  const { t } = useTranslation();
  const navigator = useNavigator();
  if (!deliveries.length && !payments.length) return null;
  return (
    <Section title={t('order.history')}>
      <Card>
        {deliveries.map(({ id, deliveredAt, flourGrams }) => (
          <ListRow
            key={id}
            {...KIND_LOOKS.delivery}
            title={t('kinds.delivery')}
            subtitle={formatDateTime(deliveredAt)}
            figure={formatKg(flourGrams)}
            onPress={() => navigator.push('Entry', { table: 'deliveries', id })}
          />
        ))}
        {payments.map(({ id, paidAt, amountPaise, method }) => (
          <ListRow
            key={id}
            {...KIND_LOOKS.payment}
            title={t('kinds.payment')}
            subtitle={formatDateTime(paidAt)}
            figure={formatMoney(amountPaise)}
            underFigure={t(`methods.${method}`)}
            onPress={() => navigator.push('Entry', { table: 'payments', id })}
          />
        ))}
      </Card>
    </Section>
  );
}

export function OrderScreen({ route: { params } }: ScreenProps<'Order'>) {
  const { t } = useTranslation();
  return (
    <Loaded query={useRead(queryKeys.order(params.id), (books) => readOrder(books, params.id))}>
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
            <NextStepButton order={order} />
            <Facts order={order} />
            <History {...detail} />
            <OtherActions order={order} />
          </Page>
        );
      }}
    </Loaded>
  );
}
