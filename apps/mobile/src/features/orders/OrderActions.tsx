import { cancelDeedFor, subjectOf, type Subjects } from '@mill/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useBooks } from '../../data/books';
import { useWhyNot } from '../../data/queries';
import { layout } from '../../design/layout';
import { useNavigator } from '../../navigation/routes';
import { confirmDelete } from '../../shared/entries/confirmDelete';
import { confirmCancel } from './confirmCancel';

type Props = { order: Subjects['orders'] };

export function NextStepButton({ order }: Props) {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const whyNot = useWhyNot(subjectOf('orders', order));
  const open = (form: 'GrindForm' | 'DeliveryForm') => ({
    label: t(`titles.${form}`),
    onPress: () => navigator.navigate(form, { orderId: order.id }),
  });
  if (order.groundAt === null && !whyNot('grind')) return <Button icon="grain" {...open('GrindForm')} />;
  if (!whyNot('deliver')) return <Button icon="sack-outline" {...open('DeliveryForm')} />;
  return null;
}

export function OtherActions({ order }: Props) {
  const { t } = useTranslation();
  const books = useBooks();
  const navigator = useNavigator();
  const whyNot = useWhyNot(subjectOf('orders', order));
  const { id, customerId, status } = order;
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
        {status !== 'cancelled' && (
          <Button
            isPaired
            kind="tinted"
            icon="currency-inr"
            label={t('titles.PaymentForm')}
            onPress={() => navigator.navigate('PaymentForm', { customerId, orderId: id })}
          />
        )}
        {(!isLocked || mayEnterAgain) && (
          <Button
            isPaired
            kind="tinted"
            icon="pencil-outline"
            label={t(mayEnterAgain ? 'order.enterAgain' : 'entry.correct')}
            onPress={() => navigator.navigate('IntakeForm', { id, isEnteredAgain: mayEnterAgain })}
          />
        )}
        {order.groundAt !== null && !whyNot('regrind') && (
          <Button
            isPaired
            kind="tinted"
            icon="grain"
            label={t('order.correctFlour')}
            onPress={() => navigator.navigate('GrindForm', { orderId: id })}
          />
        )}
        {!whyNot(cancelDeedFor(order)) && (
          <Button
            isPaired
            kind="danger"
            icon="cancel"
            label={t('order.cancel')}
            onPress={() => confirmCancel(books, order)}
          />
        )}
        {!whyNot('delete') && (
          <Button
            isPaired
            kind="danger"
            icon="delete-outline"
            label={t('common.delete')}
            onPress={() => confirmDelete(books, 'orders', id, navigator.goBack)}
          />
        )}
      </View>
    </>
  );
}
