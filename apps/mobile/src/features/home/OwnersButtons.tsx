import { t } from 'i18next';
import { Button, TileButton } from '../../components/Button';
import { useToday } from '../../data/today';
import { layout } from '../../design/layout';
import { View } from '../../native/elements';
import { useLinkTo } from '../../navigation/links';
import { useNavigator } from '../../navigation/routes';

export function OwnersButtons() {
  const navigator = useNavigator();
  const linkTo = useLinkTo();
  const day = useToday();
  return (
    <View style={layout.wrap}>
      <TileButton
        isPaired
        icon="cash-minus"
        label={t('titles.ExpenseForm')}
        onPress={() => navigator.navigate('ExpenseForm', {})}
      />
      <TileButton
        isPaired
        icon="account-cash-outline"
        label={t('home.toCollect')}
        {...linkTo('ToCollect', undefined)}
      />
      <TileButton
        isPaired
        icon="cash-register"
        label={t('home.closeDay')}
        onPress={() => navigator.navigate('CloseDay', { day })}
      />
    </View>
  );
}

/** The paper book is brought over a customer at a time, for weeks after Home has stopped being empty. */
export function AddCustomerButton() {
  const navigator = useNavigator();
  return (
    <Button
      kind="outlined"
      icon="account-plus-outline"
      label={t('customers.add')}
      onPress={() => navigator.navigate('CustomerForm', {})}
    />
  );
}
