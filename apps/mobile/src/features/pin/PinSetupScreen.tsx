import { useTranslation } from 'react-i18next';
import { Form } from '../../components/form/Form';
import { useEntryForm } from '../../components/form/useEntryForm';
import { Gateway } from '../../components/Gateway';
import { Text } from '../../components/Text';
import { choosePin } from '../../session/pin';
import { NewPinFields, newPinSchema } from './pinFields';

export function PinSetupScreen() {
  const { t } = useTranslation();
  const entryForm = useEntryForm({
    schema: newPinSchema,
    initial: { pin: '', again: '' },
    save: ({ pin }) => choosePin(pin),
  });
  return (
    <Gateway title={t('pin.setupTitle')}>
      <Form {...entryForm}>
        <Text>{t('pin.setupBody')}</Text>
        <NewPinFields autoFocus onDone={entryForm.submit} />
      </Form>
    </Gateway>
  );
}
