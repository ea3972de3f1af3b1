import { checkText, readTyped, TEXT_LIMITS, type Quantity, type TextLimit } from '@mill/core';
import { t } from 'i18next';
import { z } from 'zod';
import { describeProblem } from '../../i18n/describe';

// The rules are core's. These put them in the shape that a form takes.

export const typedQuantity = (quantity: Quantity) =>
  z.string().transform((input, context) => {
    const read = readTyped(quantity, input);
    if (typeof read === 'number') return read;
    const message = read.code === 'required' ? t(`enter.${quantity.unit.name}`) : describeProblem(read);
    context.issues.push({ code: 'custom', input, message });
    return z.NEVER;
  });

/** Blank is no answer at all, which is not the same as 0. */
export const optionalQuantity = (quantity: Quantity) =>
  z
    .string()
    .transform((input) => input.trim() || undefined)
    .pipe(typedQuantity(quantity).optional());

export const typedText = (limit: TextLimit) =>
  z
    .string()
    .trim()
    .check(({ value, issues }) => {
      const problem = checkText(limit, value);
      if (problem) issues.push({ code: 'custom', input: value, message: describeProblem(problem) });
    });

export const typedName = typedText(TEXT_LIMITS.name);

export const typedNote = typedText(TEXT_LIMITS.note);

export const optionalText = (limit: TextLimit) => typedText(limit).transform((text) => text || null);

/** The number in a field that is still being typed, if it is one yet. */
export function soFar(quantity: Quantity, text: string): number | undefined {
  const read = readTyped(quantity, text);
  return typeof read === 'number' ? read : undefined;
}
