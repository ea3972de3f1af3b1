import {
  addAdjustment,
  cancelOrder,
  formatMoney,
  isWalkIn,
  mayWrite,
  type Books,
  type OrderWithState,
} from '@mill/core';
import { t } from 'i18next';
import { ask, attempt, confirm, tell } from '../../components/questions';
import { showToast } from '../../native/toast';

async function offerRefund(books: Books, customerId: string, amountPaise: number): Promise<void> {
  const amount = formatMoney(amountPaise);
  if (!mayWrite(books.actor, 'adjustments')) {
    await tell(t('order.paidTitle', { amount }), t('order.askOwnerForRefund'));
    return;
  }
  const method = await ask({
    title: t('order.paidTitle', { amount }),
    body: t('order.refundBody'),
    answers: (['cash', 'upi'] as const).map((value) => ({
      value,
      kind: 'tinted',
      icon: 'cash-refund',
      label: t(`order.refund.${value}`),
    })),
    closeLabel: t('order.keepAsAdvance'),
  });
  if (!method) return;
  await addAdjustment(books, books.newId(), { customerId, kind: 'refund', amountPaise, method, note: '' });
  showToast(t('order.refunded', { amount }));
}

/** Cancels an order, then deals with the money that was paid for it while the customer is still at the counter. */
export async function confirmCancel(books: Books, order: OrderWithState, paidPaise: number): Promise<void> {
  const handsBack = isWalkIn(order.customerId) && paidPaise > 0;
  const dropped = t(order.status === 'ground' ? 'order.cancelGroundBody' : 'order.cancelBody');
  const body = handsBack ? t('walkIn.cancelBody', { amount: formatMoney(paidPaise) }) : dropped;
  const question = { title: t('order.cancelTitle'), body, label: t('order.cancel') };
  if (!(await confirm({ ...question, icon: 'cancel', kind: 'danger' }))) return;
  await attempt(async () => {
    const { refundablePaise } = await cancelOrder(books, order.id);
    if (refundablePaise) await offerRefund(books, order.customerId, refundablePaise);
  });
}
