import { t } from 'i18next';
import { Button } from '../../components/Button';
import { layout } from '../../design/layout';
import { View } from '../../native/elements';
import { useLinkTo } from '../../navigation/links';

/** The counter's two jobs: taking wheat and taking money. */
export function TakeButtons({ customerId }: { customerId?: string }) {
  const linkTo = useLinkTo();
  return (
    <View style={layout.wrap}>
      <Button isPaired icon="barley" label={t('titles.IntakeForm')} {...linkTo('IntakeForm', { customerId })} />
      <Button
        isPaired
        kind="tinted"
        icon="currency-inr"
        label={t('titles.PaymentForm')}
        {...linkTo('PaymentForm', { customerId })}
      />
    </View>
  );
}
