import { formatMoney, type OrderLine, type OrderStatus } from '@mill/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useToday } from '../../data/today';
import type { Tint } from '../../design/tokens';
import { formatDate, formatWhen } from '../../i18n/dates';
import { dotted } from '../../i18n/describe';
import { formatKg } from '../../i18n/weights';
import { useNavigator } from '../../navigation/routes';

export const STATUS_LOOKS: Record<OrderStatus, { icon: IconName; tint: Tint }> = {
  received: { icon: 'barley', tint: 'accent' },
  ground: { icon: 'sack-outline', tint: 'primary' },
  delivered: { icon: 'check', tint: 'muted' },
  cancelled: { icon: 'cancel', tint: 'muted' },
};

export const OrderRow = memo(function OrderRow({
  order,
  isCustomerKnown,
}: {
  order: OrderLine;
  isCustomerKnown?: boolean;
}) {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const today = useToday();
  const status = t(`statuses.${order.status}`);
  return (
    <ListRow
      {...STATUS_LOOKS[order.status]}
      title={isCustomerKnown ? status : (order.customerName ?? t('customers.unknown'))}
      subtitle={dotted(
        !isCustomerKnown && status,
        order.dayOnly ? formatDate(order.receivedAt) : formatWhen(order.receivedAt, today),
      )}
      figure={formatKg(order.wheatGrams)}
      underFigure={formatMoney(order.chargePaise)}
      isStruck={order.status === 'cancelled'}
      onPress={() => navigator.push('Order', { id: order.id })}
    />
  );
});
