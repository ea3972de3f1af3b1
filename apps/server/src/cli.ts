#!/usr/bin/env node
import { Command } from 'commander';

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
  .description("print a backup's summaries, or one customer's ledger, as JSON lines")
  .argument('<file>', 'a backup exported from the app')
  .argument('[periods...]', "months (YYYY-MM) or days (YYYY-MM-DD), in this machine's time zone")
  .option('--ledger <customer-id>', "print this customer's ledger instead")
  .action(async (file: string, periods: string[], { ledger }: { ledger?: string }) => {
    if (!ledger === !periods.length)
      throw new Error('Give either periods or --ledger, such as: report backup.json 2026-01');
    const { reportLedger, reportPeriods } = await import('./report/report');
    await (ledger ? reportLedger(file, ledger) : reportPeriods(file, periods));
  });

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
