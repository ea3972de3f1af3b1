// A staff correction that the server refused, as a doubt carries it to the Owner.
import { groupsChanged } from '../../rows/merge';
import { FIELD_LISTS } from '../../rows/tableLists';
import { fieldsOf, type Doubt, type Stamped, type TableName } from '../../rows/types';
import { valueToWire } from '../../rows/wire';

export function wantedText(table: TableName, held: Stamped, refused: Stamped): string {
  const fields = groupsChanged(table, held, refused);
  const pairs = fields.flat().map((field) => [field.wireName, valueToWire(field, fieldsOf(refused)[field.name])]);
  return JSON.stringify(Object.fromEntries(pairs));
}

function parsed(text: string): Record<string, unknown> {
  try {
    return { ...JSON.parse(text) };
  } catch {
    return {};
  }
}

/** The values that were wanted. The text came from another phone, so whatever does not fit its field is left out. */
export function wantedValues({
  subjectTable,
  wanted,
}: Pick<Doubt, 'subjectTable' | 'wanted'>): Record<string, unknown> {
  const wire = parsed(wanted);
  const given = FIELD_LISTS[subjectTable].filter(({ wireName }) => wireName in wire);
  const values = given.map(({ name, wireName, schema }) => [name, schema.safeParse(wire[wireName]).data]);
  return Object.fromEntries(values.filter(([, value]) => value !== undefined));
}
