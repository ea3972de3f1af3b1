import { t } from 'i18next';
import { Loaded } from '../../components/Loaded';
import { useCustomer } from '../../data/queries';
import type { ScreenProps } from '../../navigation/routes';
import { CustomerPicker } from '../../shared/customers/CustomerPicker';

/** Asks who else is this customer, starting from those with the same name. */
export function MergeCustomerScreen({ navigation, route: { params } }: ScreenProps<'MergeCustomer'>) {
  const { id } = params;
  const pick = (otherId: string) => navigation.navigate('ConfirmMerge', { id, otherId });
  return (
    <Loaded query={useCustomer(id)}>
      {(customer) => (
        <CustomerPicker
          onPick={pick}
          withoutWalkIn
          otherThan={customer}
          title={t('merge.pick', { name: customer.name })}
        />
      )}
    </Loaded>
  );
}
