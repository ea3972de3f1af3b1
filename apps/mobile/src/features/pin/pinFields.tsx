import { isValidPin, MAX_PIN_TRIES, plainCharacters } from '@mill/core';
import { t } from 'i18next';
import { z } from 'zod';
import { TextField } from '../../components/form/fields';
import type { PinGuard } from '../../session/pinGuard';

export const typedPin = z
  .string()
  .transform((text) => plainCharacters(text).trim())
  .refine(isValidPin, { error: () => t('pin.rule') });

export const newPinSchema = z
  .object({ pin: typedPin, again: typedPin })
  .refine(({ pin, again }) => pin === again, { path: ['again'], error: () => t('pin.mismatch') });

export function PinField(props: Parameters<typeof TextField>[0]) {
  return <TextField secureTextEntry inputMode="numeric" variant="title" autoComplete="off" {...props} />;
}

export function NewPinFields({ autoFocus, onDone }: { autoFocus?: boolean; onDone(): void }) {
  return (
    <>
      <PinField name="pin" label={t('pin.new')} hint={t('pin.rule')} autoFocus={autoFocus} />
      <PinField name="again" label={t('pin.again')} onSubmitEditing={onDone} />
    </>
  );
}

/** Returns what to tell the user if the PIN is wrong. */
export async function checkPin(guard: PinGuard, pin: string): Promise<string | undefined> {
  if (await guard.accepts(pin)) return undefined;
  const { failedAttempts = 0, lockoutLeftMs } = guard.security ?? {};
  return lockoutLeftMs ? t('pin.wrongLast') : t('pin.wrong', { count: MAX_PIN_TRIES - failedAttempts });
}
