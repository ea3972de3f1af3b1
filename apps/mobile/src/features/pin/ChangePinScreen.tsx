import { t } from 'i18next';
import { z } from 'zod';
import { Form } from '../../components/form/Form';
import { FormMessage } from '../../components/form/useEntryForm';
import { appPin } from '../../session/pin';
import { useScreenForm } from '../../shared/useScreenForm';
import { checkPin, NewPinFields, newPinSchema, PinField, typedPin } from './pinFields';

export function ChangePinScreen() {
  const entryForm = useScreenForm({
    schema: z.object({ current: typedPin }).and(newPinSchema),
    initial: { current: '', pin: '', again: '' },
    async save({ current, pin }) {
      const message = await checkPin(appPin, current);
      if (message) throw new FormMessage('current', message);
      await appPin.choose(pin);
    },
  });
  return (
    <Form {...entryForm}>
      <PinField name="current" label={t('pin.current')} autoFocus />
      <NewPinFields onDone={entryForm.submit} />
    </Form>
  );
}
