import { searchReadings } from '../../search';
import type { SqlValue } from '../database';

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

/** Past this many words a search is a pasted paragraph, and SQLite limits an expression's depth. */
const MAX_SEARCH_WORDS = 20;

/** `instr`, not LIKE, so that % and _ are text. */
export function matching(column: string, search: string): Condition {
  const holdsAll = (words: string[]) =>
    allOf(...words.slice(0, MAX_SEARCH_WORDS).map((word) => condition(`instr(${column}, ?)`, word)));
  return joined('OR', searchReadings(search).map(holdsAll));
}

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
