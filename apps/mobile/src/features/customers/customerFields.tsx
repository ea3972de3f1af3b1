import { TEXT_LIMITS } from '@mill/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { z } from 'zod';
import { TextField } from '../../components/form/fields';
import { optionalText, typedName, typedNote } from '../../components/form/schemas';

export const customerSchema = z.object({
  name: typedName,
  phone: optionalText(TEXT_LIMITS.phone),
  village: optionalText(TEXT_LIMITS.village),
  notes: typedNote,
});

/** `children` come after the village. The keyboard's Next key leads from there to the field named `next`. */
export function CustomerFields({ next = 'notes', children }: { next?: string; children?: ReactNode }) {
  const { setFocus } = useFormContext();
  const leadingTo = (name: string) =>
    ({ enterKeyHint: 'next', blurOnSubmit: false, onSubmitEditing: () => setFocus(name) }) as const;
  return (
    <>
      <TextField name="name" label={t('fields.name')} autoCapitalize="words" autoFocus {...leadingTo('phone')} />
      <TextField name="phone" label={t('fields.phone')} inputMode="tel" {...leadingTo('village')} />
      <TextField name="village" label={t('fields.village')} autoCapitalize="words" {...leadingTo(next)} />
      {children}
      <TextField name="notes" label={t('fields.notes')} variant="body" multiline />
    </>
  );
}
