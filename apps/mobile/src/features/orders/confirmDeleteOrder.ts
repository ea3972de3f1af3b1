import { deleteEntry, deleteOrderAndPayments, formatMoney, isWalkIn, type Books, type Order } from '@mill/core';
import { t } from 'i18next';
import { ask, attempt } from '../../components/questions';
import { showToast } from '../../native/toast';
import { confirmDelete } from '../../shared/entries/confirmDelete';

/** Only the user knows whether a named customer's money was as wrong as the order, so they are asked. */
export async function confirmDeleteOrder(
  books: Books,
  { id, customerId }: Order,
  paidPaise: number,
  onDeleted: () => void,
) {
  if (isWalkIn(customerId)) return confirmDelete(books, 'orders', id, onDeleted, t('walkIn.deleteBody'));
  if (!paidPaise) return confirmDelete(books, 'orders', id, onDeleted, t('order.deleteBody'));
  const choice = await ask({
    title: t('entry.deleteTitle'),
    body: t('order.deletePaid.body', { amount: formatMoney(paidPaise) }),
    answers: (['both', 'orderOnly'] as const).map((value) => ({
      value,
      kind: 'danger',
      icon: 'delete-outline',
      label: t(`order.deletePaid.${value}`),
    })),
  });
  if (!choice) return;
  await attempt(async () => {
    await (choice === 'both' ? deleteOrderAndPayments(books, id) : deleteEntry(books, 'orders', id));
    showToast(t('standings.deleted'));
    onDeleted();
  });
}
