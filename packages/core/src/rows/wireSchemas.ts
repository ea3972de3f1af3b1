import { z } from 'zod';
import { expecting, id, instant } from './fields';
import { MAX_HISTORY_RECORDS } from './history';
import { FIELD_LISTS, perTable, type NamedField } from './tableLists';

/** Only the table's own fields are read, so a million other keys cost nothing. */
const stampsSchema = (fields: NamedField[]) =>
  z.object(
    {
      base: instant.schema,
      ...Object.fromEntries(fields.map(({ wireName }) => [wireName, instant.schema.optional()])),
    },
    expecting('an object'),
  );

const recordSchema = ({ wireName, schema }: NamedField) =>
  z.object({ field: z.literal(wireName), value: schema, at: instant.schema, by: id.schema.nullable().default(null) });

function historySchema(fields: NamedField[]) {
  const [first, ...others] = fields.filter(({ traced }) => traced).map(recordSchema);
  if (!first) return {};
  const records = z.array(z.discriminatedUnion('field', [first, ...others], 'must be a field that is traced'));
  // The length is checked first, so that a long list is refused without reading it.
  const checkLength = (input: unknown, { issues }: z.RefinementCtx) => {
    if (Array.isArray(input) && input.length > MAX_HISTORY_RECORDS) {
      issues.push({ code: 'custom', input, message: `has more than ${MAX_HISTORY_RECORDS} records` });
    }
    return input;
  };
  return { history: z.preprocess(checkLength, records).nullish() };
}

/** What each table's rows must look like in a backup or a sync message. */
export const WIRE_SCHEMAS = perTable((table) =>
  z.object(
    {
      id: id.schema,
      ...(table !== 'mills' && { millId: id.schema }),
      ...Object.fromEntries(FIELD_LISTS[table].map((field) => [field.wireName, field.schema])),
      updatedAt: instant.schema,
      stamps: stampsSchema(FIELD_LISTS[table]).nullish(),
      ...historySchema(FIELD_LISTS[table]),
    },
    { error: 'is not an object' },
  ),
);
