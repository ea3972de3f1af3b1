import { archiveCustomer, editCustomer, formatMoney, readCustomer, type CustomerAccount } from '@mill/core';
import { t } from 'i18next';
import { Button } from '../../components/Button';
import { Form } from '../../components/form/Form';
import { Loaded } from '../../components/Loaded';
import { attempt } from '../../components/questions';
import { Text } from '../../components/Text';
import { useBooks } from '../../data/books';
import { useFreshRead } from '../../data/useRead';
import { layout } from '../../design/layout';
import { View } from '../../native/elements';
import { showToast } from '../../native/toast';
import { useNavigator, type ScreenProps } from '../../navigation/routes';
import { useScreenForm } from '../../shared/useScreenForm';
import { CustomerFields, customerSchema } from './customerFields';
import { NewCustomerForm } from './NewCustomerForm';

function ArchiveButton({ customer: { id, balancePaise } }: { customer: CustomerAccount }) {
  const books = useBooks();
  const navigator = useNavigator();

  async function archive() {
    await archiveCustomer(books, id);
    showToast(t('standings.archived'));
    navigator.pop(2);
  }

  return (
    <View style={layout.stack}>
      <Button
        kind="tinted"
        icon="archive-outline"
        label={t('customers.archive')}
        disabled={balancePaise !== 0}
        onPress={() => attempt(archive)}
      />
      {balancePaise !== 0 && (
        <Text variant="caption" tone="muted">
          {t('problems.balance_not_zero', { balance: formatMoney(Math.abs(balancePaise)) })}
        </Text>
      )}
    </View>
  );
}

function EditForm({ customer }: { customer: CustomerAccount }) {
  const books = useBooks();
  const { id, name, phone, village, notes, standing } = customer;
  const entryForm = useScreenForm({
    schema: customerSchema,
    initial: { name, phone: phone ?? '', village: village ?? '', notes },
    save: (_, changes) => editCustomer(books, id, changes),
  });
  return (
    <Form {...entryForm}>
      <CustomerFields />
      {standing === 'active' && <ArchiveButton customer={customer} />}
    </Form>
  );
}

function EditCustomer({ id }: { id: string }) {
  const customer = useFreshRead((books) => readCustomer(books, id));
  return <Loaded query={customer}>{(found) => <EditForm customer={found} />}</Loaded>;
}

export function CustomerFormScreen({ route: { params } }: ScreenProps<'CustomerForm'>) {
  return params.id ? <EditCustomer id={params.id} /> : <NewCustomerForm {...params} />;
}
