import { cancelDeedFor, isWalkIn, nameWalkIn, subjectOf, type Subjects } from '@mill/core';
import { t } from 'i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { attempt } from '../../components/questions';
import { useBooks } from '../../data/books';
import { useWhyNot } from '../../data/queries';
import { layout } from '../../design/layout';
import { View } from '../../native/elements';
import { useLinkTo } from '../../navigation/links';
import { useNavigator } from '../../navigation/routes';
import { confirmCancel } from './confirmCancel';
import { confirmDeleteOrder } from './confirmDeleteOrder';
import { useAskForName } from './useAskForName';

type Props = { order: Subjects['orders'] };

/** The short way, and beside it the next of the separate steps. */
export function NextSteps({ order }: Props) {
  const linkTo = useLinkTo();
  const whyNot = useWhyNot(subjectOf('orders', order));
  const { id: orderId, customerId } = order;
  const isToGrind = order.groundAt === null && !whyNot('grind');
  if (!isToGrind && whyNot('deliver')) return null;
  const step = isToGrind ? 'GrindForm' : 'DeliveryForm';
  return (
    <View style={layout.wrap}>
      <Button
        isPaired
        icon="hand-extended-outline"
        label={t('giveFlour.title')}
        {...linkTo('GiveFlour', { customerId, orderId })}
      />
      <Button
        isPaired
        kind="tinted"
        icon={isToGrind ? 'grain' : 'sack-outline'}
        label={t(`titles.${step}`)}
        {...linkTo(step, { orderId })}
      />
    </View>
  );
}

export function OtherActions({ order, paidPaise }: Props & { paidPaise: number }) {
  const books = useBooks();
  const navigator = useNavigator();
  const linkTo = useLinkTo();
  const whyNot = useWhyNot(subjectOf('orders', order));
  const { id, customerId, status } = order;
  const isStranger = isWalkIn(customerId);
  const askForName = useAskForName();
  async function name() {
    const namedId = await askForName();
    if (namedId) await attempt(() => nameWalkIn(books, id, namedId));
  }
  const isLocked = !!whyNot('change');
  // Entering it again gives it its old dates, which only the Owner may do.
  const mayEnterAgain = whyNot('redate') === 'order_finished';
  const staffReason = order.finishedAt === null ? 'entry.ownerCorrects' : 'order.closedToStaff';
  return (
    <>
      {isLocked && (
        <Banner
          tint="muted"
          icon="lock-outline"
          text={t(mayEnterAgain ? `order.closed.${status === 'cancelled' ? status : 'delivered'}` : staffReason)}
        />
      )}
      <View style={layout.wrap}>
        {status !== 'cancelled' && !isStranger && (
          <Button
            isPaired
            kind="tinted"
            icon="currency-inr"
            label={t('titles.PaymentForm')}
            {...linkTo('PaymentForm', { customerId, orderId: id })}
          />
        )}
        {isStranger && !whyNot('nameWalkIn') && (
          <Button isPaired kind="tinted" icon="account-edit-outline" label={t('walkIn.name')} onPress={name} />
        )}
        {(!isLocked || mayEnterAgain) && (
          <Button
            isPaired
            kind="tinted"
            icon="pencil-outline"
            label={t(mayEnterAgain ? 'order.enterAgain' : 'entry.correct')}
            {...linkTo('IntakeForm', { id, isEnteredAgain: mayEnterAgain })}
          />
        )}
        {order.groundAt !== null && !whyNot('regrind') && (
          <Button
            isPaired
            kind="tinted"
            icon="grain"
            label={t('order.correctFlour')}
            {...linkTo('GrindForm', { orderId: id })}
          />
        )}
        {!whyNot(cancelDeedFor(order)) && (
          <Button
            isPaired
            kind="danger"
            icon="cancel"
            label={t('order.cancel')}
            onPress={() => confirmCancel(books, order, paidPaise)}
          />
        )}
        {!whyNot('delete') && (
          <Button
            isPaired
            kind="danger"
            icon="delete-outline"
            label={t('common.delete')}
            onPress={() => confirmDeleteOrder(books, order, paidPaise, navigator.goBack)}
          />
        )}
      </View>
    </>
  );
}
