import { formatMoney, type OrderWithState } from '@mill/core';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { usePayersDues } from '../../shared/tender/tender';

/** A walk-in has no balance to show what is left, so the order says it. A change can leave it uneven after its hand-over. */
export function WalkInDue({ order: { id, customerId, finishedAt } }: { order: OrderWithState }) {
  const { t } = useTranslation();
  const duePaise = usePayersDues({ customerId, orderId: id })?.all;
  if (!duePaise) return null;
  const amount = formatMoney(Math.abs(duePaise));
  if (duePaise < 0) return <Banner text={t('walkIn.overpaid', { amount })} />;
  return (
    <Banner tint={finishedAt === null ? 'muted' : 'accent'} icon="currency-inr" text={t('walkIn.due', { amount })} />
  );
}
