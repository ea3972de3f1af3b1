import { z } from 'zod';
import { toIso, type Instant } from '../periods';
import type { Problem, ProblemCode } from '../problem';
import { toDecimal } from '../quantities/decimal';
import { checkQuantity, type Quantity } from '../quantities/limits';
import { readDecimal } from '../quantities/typed';
import { checkText, type TextLimit } from '../text';

/** One field's rules, for commands, sync and backups alike. */
export interface Field<Value> {
  /** Reads the field from a backup or a sync message. */
  schema: z.ZodType<Value>;
  /** Its name there, where that differs. */
  wireName?: string;
  toWire?(value: Value): unknown;
  check?(value: Value): Problem | undefined;
  isFlag?: boolean;
  isTime?: boolean;
  /** Only on a field that is newer than its table. Rows from before it hold `unset`. */
  added?: { version: number; unset: Value };
  /** Its changes go into the row's history. With 'onceSet', filling it in for the first time is no change. */
  traced?: 'always' | 'onceSet';
}

/** Fields are read by programs and operators, so these sentences stay out of the app's catalogue. */
function explain({ code, values }: Problem): string {
  const sentences: Partial<Record<ProblemCode, string>> = {
    required: 'must not be blank',
    not_a_number: 'is not a decimal number',
    too_many_decimals: `has more than ${values?.decimals} decimals`,
    not_above_zero: 'must be above 0',
    below_zero: 'must be 0 or more',
    too_large: `is above the limit of ${values?.max}${values?.unit === 'kg' ? ' kg' : ''}`,
    too_long: `is longer than ${values?.max} characters`,
    unreadable_text: 'holds a character that is not text',
  };
  return sentences[code] ?? code;
}

export const expecting = (what: string) => ({
  error: (issue: { input?: unknown }) => (issue.input === undefined ? 'is missing' : `must be ${what}`),
});

export const id: Field<string> = { schema: z.guid(expecting('a UUID')) };

const LAST_INSTANT = Date.UTC(10_000, 0) - 1;

export const instant: Field<Instant> = {
  schema: z.iso
    .datetime({ offset: true, ...expecting('an ISO 8601 time, such as 2026-01-31T18:30:00Z') })
    .transform(Date.parse)
    .refine((at) => at >= 0 && at <= LAST_INSTANT, 'must be between 1970 and 9999'),
  toWire: toIso,
  isTime: true,
};

export const count: Field<number> = { schema: z.int32(expecting('a whole number')).min(0, 'must be 0 or more') };

export const flag: Field<boolean> = { schema: z.boolean(expecting('true or false')).default(false), isFlag: true };

export const choice = <const Value extends string>(values: readonly Value[]): Field<Value> => ({
  schema: z.enum(values, expecting(`one of ${values.join(', ')}`)),
});

export const text = (limit: TextLimit): Field<string> => ({
  schema: z.string(expecting('text')).check((context) => {
    const problem = checkText(limit, context.value);
    if (problem) context.issues.push({ code: 'custom', input: context.value, message: explain(problem) });
  }),
  check: (value) => checkText(limit, value),
});

export const quantity = (wireName: string, rule: Quantity): Field<number> => ({
  wireName,
  schema: z.string(expecting('a decimal in quotes, such as "2.50"')).transform((input, context) => {
    const scaled = readDecimal(rule, input);
    if (typeof scaled === 'number') return scaled;
    context.issues.push({ code: 'custom', input, message: explain(scaled) });
    return z.NEVER;
  }),
  toWire: (scaled) => toDecimal(scaled, rule.unit.decimals),
  check: (scaled) => checkQuantity(rule, scaled),
});

export const nullable = <Value>(field: Field<Value>): Field<Value | null> => ({
  ...field,
  schema: field.schema.nullable().default(null),
  toWire: (value) => (value === null || !field.toWire ? value : field.toWire(value)),
  check: (value) => (value === null ? undefined : field.check?.(value)),
});

export const withDefault = <Value extends string | number>(field: Field<Value>, value: Value): Field<Value> => ({
  ...field,
  schema: field.schema.default(value as z.util.NoUndefined<Value>),
});

/** For a field that came after its table. It must have a value for rows that lack it: null, false or a default. */
export const addedIn = <Value>(version: number, field: Field<Value>): Field<Value> => ({
  ...field,
  added: { version, unset: field.schema.parse(undefined) },
});

export const traced = <Value>(field: Field<Value>, when: Field<Value>['traced'] = 'always'): Field<Value> => ({
  ...field,
  traced: when,
});
