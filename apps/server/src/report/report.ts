import { dayOf, MONEY_KINDS, parsePeriod, readCustomer, readStatement, readSummary, RuleError } from '@mill/core';
import { ledgerLine, summaryLine } from './lines';
import { loadBackup } from './loadBackup';
import { readInWorker } from './readInWorker';

/** Waits for the line to leave, so that a reader of a pipe gets each one as soon as it is known. */
const print = (line: object) => new Promise((resolve) => process.stdout.write(`${JSON.stringify(line)}\n`, resolve));

export async function reportPeriods(file: string, names: string[]): Promise<void> {
  const periods = names.map((name) => {
    const period = parsePeriod(name);
    if (!period) throw new Error(`"${name}" is not a period. Write a month as YYYY-MM, or a day as YYYY-MM-DD.`);
    return { name, period };
  });
  const books = await loadBackup(file, readInWorker(file));
  for (const { name, period } of periods)
    await print(summaryLine(name, await readSummary(books, period, dayOf(Date.now()))));
}

export async function reportLedger(file: string, customerId: string): Promise<void> {
  const books = await loadBackup(file, readInWorker(file));
  await readCustomer(books, customerId).catch((error) => {
    throw error instanceof RuleError ? new Error(`The backup has no customer with the id ${customerId}.`) : error;
  });
  const { lines } = await readStatement(books, customerId);
  for (const line of lines) if (MONEY_KINDS.includes(line.kind)) await print(ledgerLine(line));
}
