import { dayOf, formatMoney, type OrderLine, type OrderStatus } from '@mill/core';
import { t } from 'i18next';
import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useToday } from '../../data/today';
import type { Tint } from '../../design/tokens';
import { customerNameOf } from '../../i18n/customerName';
import { formatDate, formatTime } from '../../i18n/dates';
import { dotted } from '../../i18n/describe';
import { tellApart } from '../../i18n/namesakes';
import { formatKg } from '../../i18n/weights';
import { useLinkTo } from '../../navigation/links';

export const STATUS_LOOKS: Record<OrderStatus, { icon: IconName; tint: Tint }> = {
  received: { icon: 'barley', tint: 'accent' },
  ground: { icon: 'sack-outline', tint: 'primary' },
  delivered: { icon: 'check', tint: 'muted' },
  cancelled: { icon: 'cancel', tint: 'muted' },
};

interface OrderRowProps {
  order: OrderLine;
  isCustomerKnown?: boolean;
  /** Opens Give flour, and not the order. */
  givesFlour?: boolean;
}

export function OrderRow({ order, isCustomerKnown, givesFlour }: OrderRowProps) {
  const linkTo = useLinkTo();
  const today = useToday();
  const { id, customerId, payment, unpaidPaise } = order;
  const status = t(`statuses.${order.status}`);
  const isTimeShown = !order.dayOnly && dayOf(order.receivedAt) === today;
  const when = (isTimeShown ? formatTime : formatDate)(order.receivedAt);
  const paymentText = payment && t(`jobPayments.${payment}`, { amount: formatMoney(unpaidPaise) });
  return (
    <ListRow
      {...STATUS_LOOKS[order.status]}
      title={isCustomerKnown ? status : customerNameOf(customerId, order.customerName)}
      subtitle={dotted(!isCustomerKnown && status, when)}
      note={dotted(!isCustomerKnown && tellApart({ ...order, notes: order.customerNotes }), order.note)}
      figure={formatKg(order.wheatGrams)}
      underFigure={formatMoney(order.chargePaise)}
      mark={paymentText ? { text: paymentText, tone: unpaidPaise ? 'accent' : 'primary' } : undefined}
      isStruck={order.status === 'cancelled'}
      {...(givesFlour ? linkTo('GiveFlour', { customerId, orderId: id }) : linkTo('Order', { id }))}
    />
  );
}
