import {
  DEBT_AGES,
  MONEY,
  MONEY_KINDS,
  parsePeriod,
  parseSpan,
  readClosingAgeing,
  readCustomer,
  readStatement,
  readSummary,
  RuleError,
  toDecimal,
  writeBalancesCsv,
  writeEntriesCsv,
  type Books,
  type CsvWriter,
  type Period,
} from '@mill/core';
import { ledgerLine, summaryLine } from './lines';
import { loadBackup } from './loadBackup';
import { readInWorker } from './readInWorker';

export interface ReportOptions {
  ledger?: string;
  ageing?: boolean;
  csv?: boolean;
  balances?: boolean;
}

/** Waits for the text to leave, so that a reader of a pipe gets it at once, and a slow one fills no memory. */
const write = (text: string) => new Promise((resolve) => process.stdout.write(text, resolve));

const print = (line: object) => write(`${JSON.stringify(line)}\n`);

const load = (file: string) => loadBackup(file, readInWorker(file));

type LineReader = (books: Books, name: string, period: Period) => Promise<object>;

const readSummaryLine: LineReader = async (books, name, period) => summaryLine(name, await readSummary(books, period));

const readAgeingLine: LineReader = async (books, name, period) => {
  const { paiseByAge } = await readClosingAgeing(books, period);
  const ages = DEBT_AGES.map((age) => [age, toDecimal(paiseByAge[age], MONEY.decimals)]);
  return { period: name, ...Object.fromEntries(ages) };
};

async function reportPeriods(file: string, names: string[], readLine: LineReader): Promise<void> {
  const periods = names.map((name) => {
    const period = parsePeriod(name);
    if (!period) throw new Error(`"${name}" is not a period. Write a month as YYYY-MM, or a day as YYYY-MM-DD.`);
    return { name, period };
  });
  const books = await load(file);
  for (const { name, period } of periods) await print(await readLine(books, name, period));
}

async function reportLedger(file: string, customerId: string): Promise<void> {
  const books = await load(file);
  await readCustomer(books, customerId).catch((error) => {
    throw error instanceof RuleError ? new Error(`The backup has no customer with the id ${customerId}.`) : error;
  });
  const { lines } = await readStatement(books, customerId);
  for (const line of lines) if (MONEY_KINDS.includes(line.kind)) await print(ledgerLine(line));
}

async function reportCsv(file: string, [name, ...others]: string[], writeCsv: CsvWriter): Promise<void> {
  if (name === undefined || others.length)
    throw new Error('Give --csv one period, such as: report backup.json --csv 2026-01');
  const span = parseSpan(name);
  if (!span) {
    throw new Error(
      `"${name}" is not a period. Write a day as YYYY-MM-DD, a month as YYYY-MM, or an April to March year as 2025-2026.`,
    );
  }
  await writeCsv(await load(file), span, write);
}

export async function report(file: string, names: string[], options: ReportOptions): Promise<void> {
  const { ledger, ageing, csv, balances } = options;
  if (csv) return reportCsv(file, names, balances ? writeBalancesCsv : writeEntriesCsv);
  if (balances) throw new Error('Give --balances with --csv, such as: report backup.json --csv 2026-01 --balances');
  if (ageing && !names.length) throw new Error('Give --ageing a period, such as: report backup.json --ageing 2026-01');
  const [hasLedger, hasPeriods] = [!!ledger, names.length > 0];
  if (hasLedger === hasPeriods) throw new Error('Give either periods or --ledger, such as: report backup.json 2026-01');
  return ledger ? reportLedger(file, ledger) : reportPeriods(file, names, ageing ? readAgeingLine : readSummaryLine);
}
