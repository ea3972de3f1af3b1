import { searchTermsOf } from '../../search/keys';
import type { SqlValue } from '../database';
import { survivorOf } from '../merges';

/** A piece of a WHERE clause, with its parameters. */
export interface Condition {
  text: string;
  parameters: SqlValue[];
}

export const condition = (text: string, ...parameters: SqlValue[]): Condition => ({ text, parameters });

type Optional = Condition | false | undefined;

function joined(word: 'AND' | 'OR', parts: Optional[]): Condition {
  const given = parts.filter((part) => !!part);
  return {
    text: `(${given.map(({ text }) => text).join(` ${word} `) || 'true'})`,
    parameters: given.flatMap(({ parameters }) => parameters),
  };
}

export const allOf = (...parts: Optional[]) => joined('AND', parts);

export const anyOf = (...parts: Optional[]) => joined('OR', parts);

/** The entries that count in this customer's account, or after a merge in the survivor's. */
export const inAccountOf = (customerId: string, column = 'customerId') =>
  condition(`${column} = ${survivorOf('?')}`, customerId, customerId);

/** `instr`, not LIKE, so that % and _ are text. */
export const holdsAny = (column: string, texts: string[]) =>
  anyOf(...[...new Set(texts)].map((text) => condition(`instr(${column}, ?)`, text)));

/** A search key holds every word of the search, by its letters or its sound. */
export const matching = (column: string, search: string) =>
  allOf(...searchTermsOf(search).map(({ close }) => holdsAny(column, close)));

export const PAGE_ROWS = 40;

/** `next` asks for the page after this one. */
export interface Page<Item, Place> {
  items: Item[];
  next?: Place;
}

/** Queries fetch one row more than a page, to learn whether another follows. */
export function pageOf<Item, Place>(
  found: Item[],
  placeAfter: (last: Item) => Place,
  size = PAGE_ROWS,
): Page<Item, Place> {
  const items = found.slice(0, size);
  return { items, next: found.length > size ? placeAfter(items[size - 1]!) : undefined };
}

/** `status != 'delivered'` lets SQLite use the small index of unfinished orders. */
export const IS_OPEN_ORDER = "deleted = 0 AND status != 'delivered' AND status IN ('received', 'ground')";
