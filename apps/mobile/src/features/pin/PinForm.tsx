import { countsOnlySeenTime } from '@mill/core';
import { t } from 'i18next';
import { useEffect, type ReactNode } from 'react';
import { z } from 'zod';
import { useStore } from 'zustand';
import { Banner } from '../../components/Banner';
import { Form } from '../../components/form/Form';
import { useEntryForm } from '../../components/form/useEntryForm';
import type { IconName } from '../../components/Icon';
import { formatCountdown } from '../../i18n/dates';
import type { PinGuard } from '../../session/pinGuard';
import { useSession } from '../../session/sessionState';
import { checkPin, PinField, typedPin } from './pinFields';

interface PinFormProps {
  guard: PinGuard;
  label: string;
  submitLabel: string;
  submitIcon: IconName;
  onAccepted(): unknown;
  notice: ReactNode;
  /** The way out for someone who does not know the PIN. */
  children: ReactNode;
}

/** Asks for a PIN, and shows its lockout. */
export function PinForm({ guard, label, onAccepted, notice, children, ...button }: PinFormProps) {
  const { sync } = useSession();
  const security = useStore(guard.store);
  const isLockedOut = !!security?.lockoutLeftMs;
  const { form, submit } = useEntryForm({
    schema: z.object({ pin: typedPin }),
    initial: { pin: '' },
    async save({ pin }): Promise<unknown> {
      const message = await checkPin(guard, pin);
      if (!message) return onAccepted();
      form.setValue('pin', '');
      form.setError('pin', { message }, { shouldFocus: true });
    },
  });
  useEffect(() => {
    form.clearErrors();
    // The server's clock counts a lockout down only from when it is first heard.
    if (isLockedOut) void sync.syncNow();
  }, [form, sync, isLockedOut]);

  return (
    <Form form={form} submit={submit} isDisabled={isLockedOut} {...button}>
      {notice}
      {isLockedOut && (
        <Banner
          tint="muted"
          icon="timer-sand"
          text={t(countsOnlySeenTime(security) ? 'pin.lockedOutAgain' : 'pin.lockedOut', {
            time: formatCountdown(security.lockoutLeftMs),
          })}
        />
      )}
      <PinField
        name="pin"
        label={label}
        autoFocus
        readOnly={isLockedOut}
        submitBehavior="submit"
        onSubmitEditing={submit}
      />
      {children}
    </Form>
  );
}
