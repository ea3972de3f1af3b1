import {
  addCustomer,
  archiveCustomer,
  deleteCustomer,
  editCustomer,
  formatMoney,
  readCustomer,
  TEXT_LIMITS,
  type CustomerAccount,
} from '@mill/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/fields';
import { Form } from '../../components/form/Form';
import { optionalText, typedName, typedNote } from '../../components/form/schemas';
import { Loaded } from '../../components/Loaded';
import { attempt, confirm } from '../../components/questions';
import { Text } from '../../components/Text';
import { useBooks } from '../../data/books';
import { useFreshRead, useWhyNot } from '../../data/queries';
import { layout } from '../../design/layout';
import { describeBalance } from '../../i18n/describe';
import { showToast } from '../../native/toast';
import { useNavigator, type Routes, type ScreenProps } from '../../navigation/routes';
import { handBackCustomer } from '../../shared/customers/chosenCustomer';
import { useNewId, useScreenForm } from '../../shared/useScreenForm';

const schema = z.object({
  name: typedName,
  phone: optionalText(TEXT_LIMITS.phone),
  village: optionalText(TEXT_LIMITS.village),
  notes: typedNote,
});

function PutAwayButtons({ customer }: { customer: CustomerAccount }) {
  const { t } = useTranslation();
  const books = useBooks();
  const navigator = useNavigator();
  const whyNot = useWhyNot({ table: 'customers', row: customer });
  const { id, name, balancePaise } = customer;

  const putAway = (command: typeof archiveCustomer, message: string) =>
    attempt(async () => {
      await command(books, id);
      showToast(message);
      navigator.pop(2);
    });

  async function confirmDelete() {
    const body = t('customers.deleteBody', { balance: describeBalance(balancePaise) });
    if (
      await confirm({
        title: t('customers.deleteTitle', { name }),
        body,
        icon: 'delete-outline',
        kind: 'danger',
        label: t('common.delete'),
      })
    ) {
      await putAway(deleteCustomer, t('standings.deleted'));
    }
  }

  return (
    <View style={layout.stack}>
      <View style={layout.wrap}>
        {customer.standing === 'active' && !whyNot('archive') && (
          <Button
            isPaired
            kind="tinted"
            icon="archive-outline"
            label={t('customers.archive')}
            disabled={balancePaise !== 0}
            onPress={() => putAway(archiveCustomer, t('standings.archived'))}
          />
        )}
        {!whyNot('delete') && (
          <Button isPaired kind="danger" icon="delete-outline" label={t('common.delete')} onPress={confirmDelete} />
        )}
      </View>
      {balancePaise !== 0 && (
        <Text variant="caption" tone="muted">
          {t('problems.balance_not_zero', { balance: formatMoney(Math.abs(balancePaise)) })}
        </Text>
      )}
    </View>
  );
}

function CustomerForm({ customer, params }: { customer: CustomerAccount | null; params: Routes['CustomerForm'] }) {
  const { t } = useTranslation();
  const books = useBooks();
  const newId = useNewId();
  const entryForm = useScreenForm({
    schema,
    initial: {
      name: customer?.name ?? params.search ?? '',
      phone: customer?.phone ?? '',
      village: customer?.village ?? '',
      notes: customer?.notes ?? '',
    },
    async save(values, changes) {
      if (customer) return editCustomer(books, customer.id, changes);
      await addCustomer(books, newId, values);
      if (params.askerId) handBackCustomer(params.askerId, newId);
    },
  });
  return (
    <Form {...entryForm}>
      <TextField name="name" label={t('fields.name')} autoCapitalize="words" autoFocus />
      <TextField name="phone" label={t('fields.phone')} inputMode="tel" />
      <TextField name="village" label={t('fields.village')} autoCapitalize="words" />
      <TextField name="notes" label={t('fields.notes')} variant="body" multiline />
      {customer && <PutAwayButtons customer={customer} />}
    </Form>
  );
}

export function CustomerFormScreen({ route: { params } }: ScreenProps<'CustomerForm'>) {
  const customer = useFreshRead(async (books) => (params.id ? readCustomer(books, params.id) : null));
  return <Loaded query={customer}>{(found) => <CustomerForm customer={found} params={params} />}</Loaded>;
}
