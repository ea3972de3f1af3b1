import type { Customer } from '../../rows/types';
import { nameKeysOf, nationalNumberOf } from '../../search/keys';
import type { Books } from '../books';
import { survivorOf } from '../merges';
import { IS_DELETED, IS_NAMED, LINE, type CustomerLine } from './customerLine';

type Details = Pick<Customer, 'name' | 'village' | 'phone'>;

/** Fewer digits are a house number or a slip, which two people may share. */
const MIN_PHONE_DIGITS = 7;

const soundOf = (text: string | null) => nameKeysOf(text ?? '').nameSound;

/**
 * The customers who may be this very person, the likeliest first: those with the same phone, and those whose name
 * sounds the same unless they are from another village. A merged customer's details find the survivor.
 */
export async function listPossibleDoubles(books: Books, { name, village, phone }: Details): Promise<CustomerLine[]> {
  const number = nationalNumberOf(phone ?? '');
  const found = await books.database.read((sql) =>
    sql.all<CustomerLine & { hasPhone: number }>(
      `SELECT ${LINE}, hasPhone
       FROM (SELECT ${survivorOf('id')} AS id, ifnull(max(instr(searchKey, ?2) > 0), 0) AS hasPhone FROM customers
         WHERE nameSound = nullif(?1, '') OR name = ?3 OR (?2 NOT NULL AND instr(searchKey, ?2)) GROUP BY 1)
       CROSS JOIN customers c USING (id) WHERE ${IS_NAMED} AND NOT ${IS_DELETED}
       ORDER BY hasPhone DESC, c.village IS NULL, c.name != ?3, c.createdAt`,
      [soundOf(name), number.length < MIN_PHONE_DIGITS ? null : number, name],
    ),
  );
  const isElsewhere = (other: CustomerLine) =>
    !!village && !!other.village && soundOf(village) !== soundOf(other.village);
  return found.filter((other) => other.hasPhone || !isElsewhere(other));
}
