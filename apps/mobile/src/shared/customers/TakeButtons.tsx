import { t } from 'i18next';
import { Button } from '../../components/Button';
import { layout } from '../../design/layout';
import { View } from '../../native/elements';
import { useNavigator } from '../../navigation/routes';

/** The counter's two jobs: taking wheat and taking money. */
export function TakeButtons({ customerId }: { customerId?: string }) {
  const navigator = useNavigator();
  return (
    <View style={layout.wrap}>
      <Button
        isPaired
        icon="barley"
        label={t('titles.IntakeForm')}
        onPress={() => navigator.navigate('IntakeForm', { customerId })}
      />
      <Button
        isPaired
        kind="tinted"
        icon="currency-inr"
        label={t('titles.PaymentForm')}
        onPress={() => navigator.navigate('PaymentForm', { customerId })}
      />
    </View>
  );
}
