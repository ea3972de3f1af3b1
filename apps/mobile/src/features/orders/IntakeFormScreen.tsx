import {
  editOrder,
  enterOrderAgain,
  formatMoney,
  readMillSettings,
  readOrder,
  type Mill,
  type OrderDetail,
} from '@mill/core';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Loaded } from '../../components/Loaded';
import { useBooks } from '../../data/books';
import { useFreshRead } from '../../data/queries';
import { useNavigator, type ScreenProps } from '../../navigation/routes';
import { CustomerFirstForm } from '../../shared/customers/CustomerFirstForm';
import { useNewId, useScreenForm } from '../../shared/useScreenForm';
import { IntakeDetails, intakeSchema, intakeStart, LiveCharge, WheatField } from './intakeFields';
import { NewIntakeForm } from './NewIntakeForm';

interface ChangeIntakeFormProps {
  detail: OrderDetail;
  mill: Mill;
  isEnteredAgain?: boolean;
}

function ChangeIntakeForm({ detail: { order, paidPaise }, mill, isEnteredAgain }: ChangeIntakeFormProps) {
  const { t } = useTranslation();
  const books = useBooks();
  const navigator = useNavigator();
  const newId = useNewId();
  const initial = intakeStart(mill, order);
  const entryForm = useScreenForm({
    schema: intakeSchema,
    initial,
    save: (_, changes) =>
      isEnteredAgain ? enterOrderAgain(books, newId, order.id, changes) : editOrder(books, order.id, changes),
    onSaved: () => (isEnteredAgain ? navigator.popTo('Order', { id: newId }) : navigator.goBack()),
  });
  const isMoved = useWatch({ control: entryForm.form.control, name: 'customerId' }) !== order.customerId;
  return (
    <CustomerFirstForm {...entryForm} pinned={<LiveCharge />}>
      {isMoved && paidPaise > 0 && (
        <Banner icon="information-outline" text={t('order.paymentsMove', { amount: formatMoney(paidPaise) })} />
      )}
      {isEnteredAgain && <Banner tint="muted" icon="information-outline" text={t('order.enterAgainBody')} />}
      <WheatField />
      <IntakeDetails rate={initial.rateMilliPerKg} />
    </CustomerFirstForm>
  );
}

export function IntakeFormScreen({ route: { params } }: ScreenProps<'IntakeForm'>) {
  const start = useFreshRead(async (books) => ({
    detail: params.id ? await readOrder(books, params.id) : null,
    mill: await readMillSettings(books),
  }));
  return (
    <Loaded query={start}>
      {({ detail, mill }) =>
        detail ? (
          <ChangeIntakeForm detail={detail} mill={mill} isEnteredAgain={params.isEnteredAgain} />
        ) : (
          <NewIntakeForm mill={mill} fromCustomerId={params.customerId} />
        )
      }
    </Loaded>
  );
}
