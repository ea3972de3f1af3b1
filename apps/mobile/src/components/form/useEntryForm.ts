import { zodResolver } from '@hookform/resolvers/zod';
import { RuleError } from '@mill/core';
import { useRef, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type Path } from 'react-hook-form';
import type { z } from 'zod';
import { describeError } from '../../i18n/describe';
import { useCountAsOpenForm } from './openForms';

/** Thrown by `save` to put its own words beside a field. */
export class FormMessage extends Error {
  constructor(
    readonly field: string,
    message: string,
  ) {
    super(message);
  }
}

interface EntryFormOptions<Typed, Values> {
  schema: z.ZodType<Values, Typed>;
  initial: Typed;
  /** `changes` holds only what the user changed, so a correction never undoes what a sync brought meanwhile. */
  save(values: Values, changes: Partial<Values>): Promise<unknown>;
  /** Which field an error belongs beside, where the error does not say. */
  fieldFor?(error: unknown): Path<Typed> | undefined;
}

/** A form whose refusals land beside their fields, with what was typed left in place. */
export function useEntryForm<Typed extends FieldValues, Values extends FieldValues>({
  schema,
  initial,
  save,
  fieldFor,
}: EntryFormOptions<Typed, Values>) {
  const [start] = useState(initial);
  // Only the first is kept, or every field would be drawn again once the form is ready. Read state with `useFormState`.
  const [form] = useState(
    useForm<Typed, unknown, Values>({ resolver: zodResolver(schema), defaultValues: start as DefaultValues<Typed> }),
  );
  const isSaving = useRef(false);
  useCountAsOpenForm();

  async function saveValid(values: Values) {
    const before = schema.safeParse(start).data;
    const changes = Object.entries(values).filter(([name, value]) => value !== before?.[name]);
    try {
      await save(values, Object.fromEntries(changes) as Partial<Values>);
    } catch (error) {
      const field = fieldFor?.(error) ?? ((error instanceof RuleError || error instanceof FormMessage) && error.field);
      const place = field && field in start ? (field as Path<Typed>) : 'root';
      form.setError(
        place,
        { message: error instanceof FormMessage ? error.message : describeError(error) },
        { shouldFocus: true },
      );
    }
  }

  async function submit() {
    if (isSaving.current) return;
    isSaving.current = true;
    await form
      .handleSubmit(saveValid)()
      .finally(() => (isSaving.current = false));
  }

  return { form, submit };
}

export type EntryForm<Typed extends FieldValues, Values extends FieldValues> = ReturnType<
  typeof useEntryForm<Typed, Values>
>;
