import Papa from 'papaparse';

export type Write = (text: string) => Promise<unknown> | void;

/** Each column's heading, and its cell in a row. */
export type Columns<Row> = Record<string, (row: Row) => string | null>;

/** Without it Excel takes the file for the system's old code page, and Devanagari is lost. */
const BYTE_ORDER_MARK = '\ufeff';
const LINE_END = '\r\n';

/** Some spreadsheets split cells at these too, and what follows one could then be a formula. */
const OTHER_SEPARATORS = /[;\t]/;

const FORMULA = /^\s*[=+\-@＝＋－＠]|^[\t\r\n]/;
// June's e is left to VALUE's own. With two ways to match it, a long note of Junes would take for ever.
const MONTH =
  'jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may|jun|july?|aug(ust)?|sep(t|tember)?|oct(ober)?|nov(ember)?|dec(ember)?';
/** Such as 007, 1e5, 12/3, 3 Mar or true, which would come out as 7, 100000, dates and a truth value. */
const VALUE = new RegExp(`^(?=\\D*\\d)([\\d\\s.,:/()%$₹e+-]|[ap]m|${MONTH})+$|^(true|false)$`, 'i');

/**
 * For what users typed: an apostrophe keeps a spreadsheet from working it out. Papa's own `escapeFormulae` would turn
 * our negative amounts into text too, and lets through a formula that has a space before it or a second line.
 */
export const asText = (typed: string | null | undefined) =>
  typed && (FORMULA.test(typed) || VALUE.test(typed)) ? `'${typed}` : (typed ?? null);

const linesOf = (cells: (string | null)[][]) =>
  Papa.unparse(cells, { newline: LINE_END, quotes: (cell: string) => OTHER_SEPARATORS.test(cell) }) + LINE_END;

/** Writes the headings, and returns what writes each batch of rows. */
export async function startCsv<Row>(columns: Columns<Row>, write: Write): Promise<(rows: Row[]) => Promise<void>> {
  const cells = Object.values(columns);
  await write(BYTE_ORDER_MARK + linesOf([Object.keys(columns)]));
  return async (rows) => {
    if (rows.length) await write(linesOf(rows.map((row) => cells.map((cellOf) => cellOf(row)))));
  };
}
