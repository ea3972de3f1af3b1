import type { ScreenProps } from '../../navigation/routes';
import { handBackCustomer } from '../../shared/customers/chosenCustomer';
import { CustomerPicker } from '../../shared/customers/CustomerPicker';

/** Opens over a half-filled form, so that Back returns to it. */
export function PickCustomerScreen({ navigation, route }: ScreenProps<'PickCustomer'>) {
  const { askerId, withoutWalkIn } = route.params;
  function pick(customerId: string) {
    // A second tap would close the form too.
    if (!navigation.isFocused()) return;
    handBackCustomer(askerId, customerId);
    navigation.goBack();
  }
  return <CustomerPicker onPick={pick} withoutWalkIn={withoutWalkIn} />;
}
