import { QUANTITIES, type Quantity } from '../../quantities/limits';
import { readTyped } from '../../quantities/typed';
import { searchTermsOf } from '../../search/keys';
import { fold } from '../../search/letters';
import { IN_LIST } from '../readRows';
import { allOf, anyOf, condition, matching, type Condition } from './conditions';

export interface EntrySearch {
  text: string;
  /** The screen's word for each kind, method and category, and for Walk-in, by the value that is stored. */
  labels: Record<string, string>;
}

/** SQL for what an entry is found by. A column that its kind lacks is NULL. */
type Searched = Record<
  'kind' | 'customerId' | 'createdBy' | 'note' | 'paise' | 'grams' | 'method' | 'category',
  string
>;

/** Past this many words a search is a pasted paragraph, and SQLite limits a statement's parameters. */
const MAX_WORDS = 8;

/** A shorter number is an amount or a weight. As part of a phone number it would match half of the mill. */
const PHONE_DIGITS = /\d{5}/;

function numbersIn(text: string) {
  const read = (quantity: Quantity) => {
    const value = readTyped(quantity, text);
    return typeof value === 'number' ? value : null;
  };
  const [paise, grams] = [read(QUANTITIES.amount), read(QUANTITIES.weight)];
  return { paise, grams, isNumber: paise !== null || grams !== null };
}

function holdingWord(columns: Searched, word: string, labels: EntrySearch['labels']): Condition {
  const { kind, customerId, createdBy, note, paise, grams, method, category } = columns;
  const folded = fold(word);
  const numbers = numbersIn(word);
  const mayBeCustomer = numbers.isNumber ? PHONE_DIGITS.test(word) : searchTermsOf(word).length > 0;
  const customers = matching('searchKey', word);
  const labelled = JSON.stringify(Object.keys(labels).filter((value) => fold(labels[value]!).includes(folded)));
  // SQLite folds no accents, so the word is also tried as it was typed.
  const holds = (text: string) => `(instr(lower(${text}), ?) OR instr(lower(${text}), lower(?)))`;
  return anyOf(
    mayBeCustomer &&
      condition(`${customerId} IN (SELECT id FROM customers WHERE ${customers.text})`, ...customers.parameters),
    condition(`${createdBy} IN (SELECT id FROM members WHERE ${holds('displayName')})`, folded, word),
    condition(holds(note), folded, word),
    condition(`abs(${paise}) = ?`, numbers.paise),
    condition(`${grams} = ?`, numbers.grams),
    ...[kind, method, category, customerId].map((column) => condition(`${column} ${IN_LIST}`, labelled)),
  );
}

/** Each word must be somewhere in the entry's row: its customer, author, note, amount, weight or labels. */
export function entryMatching(columns: Searched, { text, labels }: EntrySearch): Condition {
  // "40 kg" is one word.
  const words = numbersIn(text).isNumber ? [text] : text.split(/\s+/).filter(Boolean).slice(0, MAX_WORDS);
  return allOf(...words.map((word) => holdingWord(columns, word, labels)));
}
