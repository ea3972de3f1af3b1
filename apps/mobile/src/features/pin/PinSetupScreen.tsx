import { t } from 'i18next';
import { Banner } from '../../components/Banner';
import { Form } from '../../components/form/Form';
import { useEntryForm } from '../../components/form/useEntryForm';
import { Gateway } from '../../components/Gateway';
import { Text } from '../../components/Text';
import { choosePin } from '../../session/pin';
import { useSession } from '../../session/sessionState';
import { NewPinFields, newPinSchema } from './pinFields';

export function PinSetupScreen() {
  const { otherPhoneCount } = useSession();
  const entryForm = useEntryForm({
    schema: newPinSchema,
    initial: { pin: '', again: '' },
    save: ({ pin }) => choosePin(pin),
  });
  return (
    <Gateway title={t('pin.setupTitle')}>
      <Form {...entryForm}>
        {otherPhoneCount > 0 && <Banner icon="cellphone" text={t('phones.others', { count: otherPhoneCount })} />}
        <Text>{t('pin.setupBody')}</Text>
        <NewPinFields autoFocus onDone={entryForm.submit} />
      </Form>
    </Gateway>
  );
}
