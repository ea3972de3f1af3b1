import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Form } from '../../components/form/Form';
import { useEntryForm } from '../../components/form/useEntryForm';
import { Gateway } from '../../components/Gateway';
import { Notice } from '../../components/Notice';
import { formatCountdown } from '../../i18n/dates';
import { usePin } from '../../session/pin';
import { useSession } from '../../session/sessionState';
import { SignInScreen } from '../../shared/signIn/SignInScreen';
import { checkPin, PinField, typedPin } from './pinFields';

export function LockScreen() {
  const { t } = useTranslation();
  const { account } = useSession();
  const lockoutLeftMs = usePin((pin) => pin.security?.lockoutLeftMs ?? 0);
  const isLockedOut = lockoutLeftMs > 0;
  const [hasForgotten, setHasForgotten] = useState(false);
  const { form, submit } = useEntryForm({
    schema: z.object({ pin: typedPin }),
    initial: { pin: '' },
    async save({ pin }): Promise<void> {
      const message = await checkPin(pin);
      if (!message) return;
      form.setValue('pin', '');
      form.setError('pin', { message }, { shouldFocus: true });
    },
  });
  useEffect(() => form.clearErrors(), [form, isLockedOut]);

  if (hasForgotten) return <SignInScreen onlyAs={account} onBack={() => setHasForgotten(false)} />;
  return (
    <Gateway title={t('appName')}>
      <Form
        form={form}
        submit={submit}
        submitIcon="lock-open-outline"
        submitLabel={t('pin.unlock')}
        isDisabled={isLockedOut}
      >
        <Notice icon="lock-outline" title={t('pin.enter')} />
        {isLockedOut && (
          <Banner tint="muted" icon="timer-sand" text={t('pin.lockedOut', { time: formatCountdown(lockoutLeftMs) })} />
        )}
        <PinField
          name="pin"
          label={t('pin.label')}
          autoFocus
          readOnly={isLockedOut}
          submitBehavior="submit"
          onSubmitEditing={submit}
        />
        <Button kind="plain" icon="help-circle-outline" label={t('pin.forgot')} onPress={() => setHasForgotten(true)} />
      </Form>
    </Gateway>
  );
}
