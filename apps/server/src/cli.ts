#!/usr/bin/env node
import { Command, Option } from 'commander';
import type { ReportOptions } from './report/report';

// Each command loads its own code, so a report does not wait for the web server's.
const program = new Command('flour-mill-ledger')
  .description('Serves the Flour Mill Ledger app and its backend.')
  .addHelpText(
    'after',
    `
Settings: PORT, HOST, DATA_DIR, DATABASE_URL, SMTP_URL, MAIL_FROM, SMS_URL,
  SMS_COUNTRIES, SIGN_UP, MAX_MILL_MB, PUBLIC_URL, TRUST_PROXY`,
  )
  .action(async () => (await import('./serve')).serve(process.env));

program
  .command('report')
  .description(
    "print a backup's summaries, its debts by age or one customer's ledger as JSON lines, or its entries as CSV",
  )
  .argument('<file>', 'a backup exported from the app')
  .argument('[periods...]', "months (YYYY-MM) or days (YYYY-MM-DD), in this machine's time zone")
  .addOption(new Option('--ledger <customer-id>', "print this customer's ledger instead").conflicts(['ageing', 'csv']))
  .addOption(new Option('--ageing', "print what is owed at each period's end, by the age of the debt").conflicts('csv'))
  .option('--csv', 'print the entries of one period, which may also be an April to March year (2025-2026)')
  .option('--balances', "with --csv: print customers' balances at the period's end instead")
  .action(async (file: string, periods: string[], options: ReportOptions) =>
    (await import('./report/report')).report(file, periods, options),
  );

program
  .command('sign-in-code')
  .description('print a sign-in code for someone who cannot get one')
  .argument('<contact>', 'their phone number or e-mail')
  .action(async (contact: string) => (await import('./operator')).signInCodeCommand(process.env, contact));

program
  .command('move-account')
  .description('move an account to a new phone number or e-mail, and sign its phones out')
  .argument('<from>')
  .argument('<to>')
  .action(async (from: string, to: string) => (await import('./operator')).moveAccountCommand(process.env, from, to));

program
  .command('copy-database')
  .description("write a consistent copy of the server's SQLite database, while it runs")
  .argument('<file>')
  .action(async (file: string) => (await import('./operator')).copyDatabaseCommand(process.env, file));

// The reader closed the pipe, as `head` does.
process.stdout.on('error', (error: NodeJS.ErrnoException) => process.exit(error.code === 'EPIPE' ? 0 : 1));

await program.parseAsync().catch((error: Error) => {
  console.error(error.message || error);
  process.exit(1);
});
