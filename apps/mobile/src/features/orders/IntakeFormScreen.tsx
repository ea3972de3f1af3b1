import {
  editOrder,
  enterOrderAgain,
  formatMoney,
  readOrder,
  type Books,
  type Mill,
  type OrderDetail,
} from '@mill/core';
import { t } from 'i18next';
import { useWatch } from 'react-hook-form';
import { Banner } from '../../components/Banner';
import { Loaded } from '../../components/Loaded';
import { useBooks } from '../../data/books';
import { millQuery } from '../../data/queries';
import { queryKeys } from '../../data/queryKeys';
import { query, readNow, useFreshRead } from '../../data/useRead';
import { useNavigator, type Routes, type ScreenProps } from '../../navigation/routes';
import { CustomerFirstForm, readStartAhead } from '../../shared/customers/CustomerFirstForm';
import { duesQuery } from '../../shared/tender/tender';
import { useNewId, useScreenForm } from '../../shared/useScreenForm';
import { IntakeDetails, intakeSchema, intakeStart, LiveCharge, WheatField } from './intakeFields';
import { NewIntakeForm } from './NewIntakeForm';

interface ChangeIntakeFormProps {
  detail: OrderDetail;
  mill: Mill;
  isEnteredAgain?: boolean;
}

function ChangeIntakeForm({ detail: { order, paidPaise }, mill, isEnteredAgain }: ChangeIntakeFormProps) {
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

const orderQuery = (id: string) => query(queryKeys.orderToChange(id), (books) => readOrder(books, id));

export async function readIntakeStart(books: Books, params: Routes['IntakeForm']) {
  const detail = params.id ? await readNow(books, orderQuery(params.id)) : null;
  const customerId = detail?.order.customerId ?? params.customerId ?? '';
  await readStartAhead(books, customerId, [duesQuery({ customerId, orderId: null })]);
  return { detail, mill: await readNow(books, millQuery) };
}

export function IntakeFormScreen({ route: { params } }: ScreenProps<'IntakeForm'>) {
  const start = useFreshRead((books) => readIntakeStart(books, params));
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
