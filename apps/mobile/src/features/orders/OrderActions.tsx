import { cancelOrder, orderActions, type OrderWithState } from '@mill/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { attempt, confirm } from '../../components/questions';
import { useBooks } from '../../data/books';
import { useActorNow } from '../../data/queries';
import { layout } from '../../design/layout';
import { useNavigator } from '../../navigation/routes';
import { confirmDelete } from '../../shared/entries/confirmDelete';

function useAllowed(order: OrderWithState) {
  const { actor, now } = useActorNow();
  return orderActions(actor, order, now);
}

export function NextStepButton({ order }: { order: OrderWithState }) {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const may = useAllowed(order);
  const orderId = order.id;
  if (may.grind)
    return (
      <Button icon="grain" label={t('titles.GrindForm')} onPress={() => navigator.navigate('GrindForm', { orderId })} />
    );
  if (may.deliver)
    return (
      <Button
        icon="sack-outline"
        label={t('titles.DeliveryForm')}
        onPress={() => navigator.navigate('DeliveryForm', { orderId })}
      />
    );
  return null;
}

export function OtherActions({ order }: { order: OrderWithState }) {
  const { t } = useTranslation();
  const books = useBooks();
  const navigator = useNavigator();
  const may = useAllowed(order);
  const { id, customerId } = order;

  async function cancel() {
    const body = t(order.status === 'ground' ? 'order.cancelGroundBody' : 'order.cancelBody');
    if (
      await confirm({ title: t('order.cancelTitle'), body, icon: 'cancel', kind: 'danger', label: t('order.cancel') })
    ) {
      await attempt(() => cancelOrder(books, id));
    }
  }

  return (
    <View style={layout.wrap}>
      {!order.deleted && order.status !== 'cancelled' && (
        <Button
          isPaired
          kind="tinted"
          icon="currency-inr"
          label={t('titles.PaymentForm')}
          onPress={() => navigator.navigate('PaymentForm', { customerId, orderId: id })}
        />
      )}
      {may.edit && (
        <Button
          isPaired
          kind="tinted"
          icon="pencil-outline"
          label={t('entry.correct')}
          onPress={() => navigator.navigate('IntakeForm', { id })}
        />
      )}
      {may.correctFlour && (
        <Button
          isPaired
          kind="tinted"
          icon="grain"
          label={t('order.correctFlour')}
          onPress={() => navigator.navigate('GrindForm', { orderId: id })}
        />
      )}
      {may.cancel && <Button isPaired kind="danger" icon="cancel" label={t('order.cancel')} onPress={cancel} />}
      {may.delete && (
        <Button
          isPaired
          kind="danger"
          icon="delete-outline"
          label={t('common.delete')}
          onPress={() => confirmDelete(books, 'orders', id, navigator.goBack)}
        />
      )}
    </View>
  );
}
