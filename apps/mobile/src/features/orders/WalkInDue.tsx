import { formatMoney, mayWrite, readWalkInJob, refundWalkIn, type OrderWithState } from '@mill/core';
import { t } from 'i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { attempt } from '../../components/questions';
import { useBooks } from '../../data/books';
import { queryKeys } from '../../data/queryKeys';
import { useRead } from '../../data/useRead';
import { useLinkTo } from '../../navigation/links';

/** A walk-in has no balance, so the order says what is left, and offers to even it up however old it is. */
export function WalkInDue({ order: { id, customerId, finishedAt } }: { order: OrderWithState }) {
  const books = useBooks();
  const linkTo = useLinkTo();
  const job = useRead([queryKeys.walkInJob(id), (books) => readWalkInJob(books, id)]).data;
  if (!job) return null;
  const { unpaidPaise, refundedPaise } = job;
  const amount = formatMoney(Math.abs(unpaidPaise));
  const refunds = mayWrite(books.actor, 'adjustments');
  return (
    <>
      {refundedPaise > 0 && (
        <Banner
          tint="muted"
          icon="cash-refund"
          text={t('order.refunded', { amount: formatMoney(refundedPaise) })}
          {...linkTo('Entry', { table: 'adjustments', id })}
        />
      )}
      {unpaidPaise > 0 && (
        <>
          <Banner tint={finishedAt === null ? 'muted' : 'accent'} text={t('walkIn.due', { amount })} />
          <Button
            kind="tinted"
            icon="currency-inr"
            label={t('titles.PaymentForm')}
            {...linkTo('PaymentForm', { customerId, orderId: id })}
          />
        </>
      )}
      {unpaidPaise < 0 && <Banner text={t(refunds ? 'walkIn.overpaid' : 'walkIn.overpaidAskOwner', { amount })} />}
      {unpaidPaise < 0 && refunds && (
        <Button
          kind="tinted"
          icon="cash-refund"
          label={t('adjustments.refund.action')}
          onPress={() => attempt(() => refundWalkIn(books, id))}
        />
      )}
    </>
  );
}
