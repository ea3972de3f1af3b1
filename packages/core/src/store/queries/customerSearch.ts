// SQL for the customers `c` that a search finds, and for how close each is.
import { nameKeysOf, roughTermsOf } from '../../search/keys';
import { fold, wordsOf } from '../../search/letters';
import { allOf, anyOf, condition, holdsAny, matching, type Condition } from './conditions';

/** A match, and what to order the matches by. The least `distance` is the closest. */
export interface Finder {
  match: Condition;
  distance: Condition;
}

/** A range, so that the column's index serves it. */
const startsWith = (column: string, start: string) =>
  start ? condition(`(${column} >= ? AND ${column} < ? || char(0x10ffff))`, start, start) : condition('false');

/** True of a customer who was merged into this one. */
const formerly = ({ text, parameters }: Condition) =>
  condition(
    `c.id IN (SELECT survivorId FROM merges CROSS JOIN customers ON id = customerId WHERE ${text})`,
    ...parameters,
  );

const nowOrFormerly = (match: Condition) => anyOf(match, formerly(match));

/** The place of the first condition that holds. */
const placeAmong = (conditions: Condition[]) =>
  condition(
    `CASE ${conditions.map(({ text }, place) => `WHEN ${text} THEN ${place}`).join(' ')} ELSE ${conditions.length} END`,
    ...conditions.flatMap(({ parameters }) => parameters),
  );

/** Finds by letters and sound. `leading` picks out by index the matches that come before all others. */
export function closeFinder(search: string): Finder & { leading: Condition } {
  const words = wordsOf(fold(search));
  const letters = words.join(' ');
  const { nameSound, nameWords } = nameKeysOf(search);
  const [byLetters, bySound] = [startsWith('searchKey', letters), startsWith('nameSound', nameSound)];
  const isSameName = nameSound ? condition('nameSound = ?', nameSound) : condition('false');
  // The examples are for "ram".
  const distance = placeAmong([
    startsWith('searchKey', `${letters}\n`), // Ram
    nowOrFormerly(isSameName), // राम
    allOf(bySound, startsWith('nameWords', nameWords)), // Ram Kumar
    byLetters, // Ramesh
    bySound, // रमेश
    condition('instr(?, nameWords) = 1', nameWords), // Ram, for "ram kheda"
    condition('instr(nameWords, ?)', ` ${nameWords.split(' ')[1]}`), // Sita Ram
    condition('instr(searchKey, ?) BETWEEN 1 AND instr(searchKey, char(10))', words[0] ?? ''), // Vikram
  ]);
  return {
    match: nowOrFormerly(matching('searchKey', search)),
    distance,
    leading: anyOf(byLetters, bySound, formerly(isSameName)),
  };
}

/** Finds by consonants alone, and without initials or titles. That brings other names too, so it is a last resort. */
export function roughFinder(search: string): Finder {
  const terms = roughTermsOf(search).map(({ close, outline }) =>
    anyOf(holdsAny('searchKey', close), outline !== undefined && holdsAny('outlines', [outline])),
  );
  return {
    match: nowOrFormerly(allOf(...terms)),
    distance: condition('abs(length(nameSound) - ?)', nameKeysOf(search).nameSound.length),
  };
}
