import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { randomUUID } from 'node:crypto';
import { OVERSIZED, writeOversized } from '../packages/core/test/oversizedBackups';
import { playMonthEnd } from '../packages/core/test/testMill';
import { backupOf } from './support/books';
import { unfold } from './support/reports';
import { expect, test } from './support/test';

const scratch = (name) => test.info().outputPath(name);

/** The month end, with this many more payments of one rupee from Sita. */
async function largeBackup(payments) {
  const file = await backupOf(scratch('large.json'), playMonthEnd);
  const backup = JSON.parse(readFileSync(file, 'utf8'));
  const model = backup.tables.payments.find(({ amount }) => amount === '200.00');
  for (let count = 0; count < payments; count++)
    backup.tables.payments.push({ ...model, id: randomUUID(), amount: '1.00', note: 'n'.repeat(900) });
  writeFileSync(file, JSON.stringify(backup));
  return file;
}

test("another mill's file needs a confirmation that names both, and a bad file changes nothing", async ({ owner }) => {
  await owner.settings('Mill and rate');
  await owner.save({ 'Mill name': 'Pali Mill' });
  await owner.addCustomer('Imran');
  const file = await backupOf(scratch('good.json'), playMonthEnd);
  const text = readFileSync(file, 'utf8');
  await owner.pickBackup(file);
  await expect(owner.text('“Kheda Flour Mill” will be added to “Pali Mill”')).toBeVisible();
  await owner.tap('Go back');

  const faults = [
    [text.slice(0, -30), true, 'The file is cut short'],
    [text.replace('"version":2', '"version":3'), false, 'made by a newer version'],
    [text.replace('"60.00"', '"60.005"'), false, 'In payments, row 1, amount is missing or wrong. Nothing'],
    [text.replace('"60.00"', '"60.00'), false, /^This backup is damaged. It cannot be read past byte \d+. Nothing/],
    ['name,amount\nRamu,60\n', false, 'not a Flour Mill Ledger backup'],
  ];
  for (const [content, reachesConfirmation, cause] of faults) {
    writeFileSync(scratch('bad.json'), content);
    await owner.pickBackup(scratch('bad.json'));
    if (reachesConfirmation) await owner.tap('Restore');
    await expect(owner.text(cause)).toContainText('Nothing was changed.');
    await owner.tap('Close');
  }
  await owner.home('Customers');
  await expect(owner.role('button', /₹/)).toHaveText([/Imran/]);
});

test('a new, empty mill takes the settings of the file, and has one Owner', async ({ owner }) => {
  await owner.settings('Mill and rate');
  await owner.save({ 'Mill name': 'Pali Mill', 'Rate per kg': 9 });
  const file = await backupOf(scratch('former.json'), playMonthEnd);
  await owner.pickBackup(file);
  await expect(owner.role('dialog', 'Restore this backup?')).toContainText('This mill is empty.');
  await owner.tap('Go back');
  expect(await owner.restore(file)).toMatch(/Added: 3 customers and 12 entries\.\s+The mill’s name, rate/);
  await owner.intake('Sita', 10);
  await owner.shows('Charge: ₹25.00');
  await owner.openCustomer('Sita');
  await owner.tap('Record payment');
  await owner.pickDate('Date', '2026-01-31');
  await owner.save({ Amount: 15 });
  await owner.syncNow();
  await owner.shows('Sync: Synced');
  await owner.report('Month', '2026-01-01');
  await owner.role('heading', 'January 2026').waitFor();
  await unfold(owner);
  await owner.shows('Hari: ₹300.00');

  await owner.openCustomer('Sita');
  await owner.row('Payment').last().click();
  await owner.tap('Delete');
  await owner.tap('Delete');
  expect(await owner.restore(file)).toContain('Deleted since the backup, and still deleted: 1 entry.');
});

test('a file that would fill the memory is refused in words, under a 256 MB heap', async ({ newPhone }) => {
  const owner = await newPhone({ args: ['--js-flags=--max-old-space-size=256'] });
  await owner.signUpAsOwner();
  const text = readFileSync(await backupOf(scratch('good.json'), playMonthEnd), 'utf8');
  for (const oversized of OVERSIZED) {
    await owner.pickBackup(writeOversized(scratch('oversized.json'), text, oversized));
    // The fault may be met while the file's cover is read, or only in the restore.
    const refusal = owner.text(`${oversized.words}. Nothing was changed.`);
    await refusal.or(owner.button('Restore')).waitFor();
    if (!(await refusal.isVisible())) await owner.tap('Restore');
    await expect(refusal).toBeVisible();
    await owner.tap('Close');
    rmSync(scratch('oversized.json'));
  }
});

test('the reminder comes after seven days, and a failed or unsaved export does not count', async ({
  owner,
  server,
}) => {
  const reminder = owner.button(/Export (one now|a new one)/);
  await expect(owner.text('Cash collected')).toBeVisible();
  await expect(reminder).toHaveCount(0);
  server.advance(8 * 86_400_000);
  await owner.syncNow();
  await reminder.click();

  await owner.page.evaluate(() => {
    const { createObjectURL } = URL;
    URL.createObjectURL = () => {
      URL.createObjectURL = createObjectURL;
      throw new DOMException('No room', 'QuotaExceededError');
    };
  });
  await owner.tap('Export backup');
  await expect(owner.text('storage is full')).toBeVisible();
  await owner.tap('Close');
  await owner.tap('Export backup');
  await owner.tap('No, not yet');
  await expect(owner.role('heading', 'No backup yet')).toBeVisible();

  expect(JSON.parse(readFileSync(await owner.exportBackup(), 'utf8'))).toMatchObject({
    version: 2,
    tables: { mills: [{ name: 'Kheda Flour Mill' }] },
  });
  await expect(owner.role('heading', /^Last backup 26 Mar 2026/)).toBeVisible();
  await owner.home();
  await expect(reminder).toHaveCount(0);
});

test('a restore that is killed halfway leaves the books sound, and can be run again', async ({ owner }) => {
  await owner.context.route('**/sync*', (route) => route.abort());
  await owner.addCustomer('Imran');
  await owner.pay('Imran', 7);
  // More than the page cache holds, so that the file on disk is half written.
  const file = await largeBackup(50_000);
  await owner.pickBackup(file);
  await owner.tap('Restore');
  await owner.page.waitForFunction(
    () => document.querySelector('[role=progressbar][aria-valuenow]')?.getAttribute('aria-valuenow') > 75,
    null,
    { timeout: 120_000 },
  );
  await owner.killAndRelaunch();

  await owner.unlock();
  await owner.tab('Customers');
  await expect(owner.role('button', /₹/)).toHaveText([/Imran/]);
  await owner.shows('Imran, ₹7.00, advance');
  await owner.restore(file);
  await owner.home('Customers');
  await owner.shows('Sita, Pali, ₹50,150.00, advance', 'Imran, ₹7.00, advance');
});

test('with the storage full, a save fails with a message, keeps what was typed, and works once there is room', async ({
  owner,
}) => {
  await owner.addCustomer('Ramu');
  await owner.syncNow();
  const { devTools } = owner;
  const origin = owner.server.url;
  await devTools.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: 1 });
  await owner.page.reload();
  await owner.unlock();
  await owner.openCustomer('Ramu');
  await owner.tap('Record payment');
  await owner.fill({ Amount: 60 });
  await owner.tap('Save');
  await expect(owner.page.getByRole('alert')).toContainText('storage is full');
  await expect(owner.field('Amount')).toHaveValue('60');
  await devTools.send('Storage.overrideQuotaForOrigin', { origin });
  await owner.save();
  await owner.shows('Balance: ₹60.00');
});
