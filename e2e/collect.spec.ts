import { readFileSync } from 'node:fs';
import * as core from '../packages/core/src';
import { columnSum, FIGURE_COLUMNS, readCsv } from '../packages/core/test/debtBooks';
import { makeBooks, writeBooks } from '../packages/core/test/makeBooks';
import { recountDebts, scaled, sum } from '../packages/core/test/recountDebts';
import { backupOf } from './support/books';
import { findFaults, playCrores } from './support/layout';
import { expect, test } from './support/test';

const AGES = {
  upTo30Days: 'Up to 30 days',
  upTo60Days: '31 to 60 days',
  upTo90Days: '61 to 90 days',
  older: 'Over 90 days',
};

const money = (paise) => `₹${(paise / 100).toLocaleString('en-IN', { minimumFractionDigits: 2 })}`;

function dateOf(instant) {
  const [, month, day, year] = new Date(instant + 5.5 * 3_600_000)
    .toUTCString()
    .replace(/(\d+) (\w+)/, '$2 $1')
    .split(' ');
  return `${Number(day)} ${month} ${year}`;
}

async function openToCollect(phone) {
  await phone.home();
  await phone.row('To collect').click();
}

async function openAccountant(phone, unit, day) {
  await phone.report(unit, day);
  await phone.row('For the accountant').click();
}

async function download(phone, button) {
  const [file] = await Promise.all([phone.page.waitForEvent('download'), phone.tap(button)]);
  return { name: file.suggestedFilename(), rows: readCsv(readFileSync(await file.path(), 'utf8')) };
}

const debtorRows = async (phone) => (await phone.spoken()).filter((label) => label.includes('Owing since'));

/** The first rows hold the amounts and dates of these debtors, in this order. */
async function expectFirstRows(phone, debtors, paiseOf) {
  const rows = debtors.slice(0, 5).map((debtor) => {
    const paid = debtor.lastPaidAt ? `Last paid ${dateOf(debtor.lastPaidAt)}` : 'No payment yet';
    return expect.stringMatching(`, ${money(paiseOf(debtor))}, .*Owing since ${dateOf(debtor.owingSince)}, ${paid}$`);
  });
  expect(rows.length).toBeGreaterThan(1);
  await expect.poll(async () => (await debtorRows(phone)).slice(0, rows.length)).toEqual(rows);
}

test('To collect and the accountant’s files equal the recount of a simulated mill', async ({ owner, server }) => {
  server.setTime('2026-05-20T10:00:00+05:30');
  await owner.syncNow();
  await owner.context.setOffline(true);
  const backup = makeBooks({ seed: 31, firstDay: '2026-01-01', days: 139, jobsPerDay: 10 });
  await owner.restore(writeBooks(test.info().outputPath('books.json'), backup));
  const recounted = recountDebts(backup);
  const debtors = recounted.debtors('2026-05-20');
  const largestFirst = (paiseOf) => debtors.filter(paiseOf).sort((a, b) => paiseOf(b) - paiseOf(a));
  const balanceOf = ({ balance }) => balance;

  await openToCollect(owner);
  await owner.shows(`${debtors.length} customers owe: ${money(sum(debtors, balanceOf))}`);
  await expectFirstRows(owner, largestFirst(balanceOf), balanceOf);
  await owner.choose('Oldest first');
  const oldestFirst = largestFirst(balanceOf).sort((a, b) => a.owingSince - b.owingSince);
  await expectFirstRows(owner, oldestFirst, balanceOf);
  for (const [age, label] of Object.entries(AGES)) {
    const partOf = ({ byAge }) => byAge[age];
    await owner.row(`${label}: ${money(sum(debtors, partOf))}`).click();
    await owner.shows(`Owed for this long: ${money(sum(debtors, partOf))}`);
    await expectFirstRows(owner, largestFirst(partOf), partOf);
    await owner.back();
  }

  await openAccountant(owner, 'Day', '2026-03-10');
  for (const [choice, name, first, last] of [
    ['Tue, 10 Mar 2026', '2026-03-10', '2026-03-10', '2026-03-10'],
    ['March 2026', '2026-03', '2026-03-01', '2026-03-31'],
    ['April 2025 to March 2026', '2025-2026', '2025-04-01', '2026-03-31'],
  ]) {
    await owner.choose(choice);
    const [entries, balances] = [await download(owner, 'Share entries'), await download(owner, 'Share balances')];
    expect([entries.name, balances.name]).toEqual([
      `flour-mill-entries-${name}.csv`,
      `flour-mill-balances-${name}.csv`,
    ]);
    expect(entries.rows).toHaveLength(recounted.rows(first, last));
    expect(FIGURE_COLUMNS.map((column) => columnSum(entries.rows, column))).toEqual(
      FIGURE_COLUMNS.map((column) => recounted.column(column, first, last)),
    );
    expect(Object.fromEntries(balances.rows.map((row) => [row['Customer id'], scaled(row.Balance, 2)]))).toEqual(
      recounted.balances(last),
    );
  }
});

async function playDebts({ owner, setTime }) {
  await core.editMill(owner.books, { upiId: 'kheda.mill@okaxis' });
  const ramu = await owner.customer('Ramu & Sons?', { village: 'Kheda', phone: '+91 98765-43210 (son)' });
  const sita = await owner.customer('सीता');
  await owner.adjust(sita, 'opening', 340);
  setTime('2026-02-03 10:00');
  const order = await owner.intake(ramu, 53.2, { extraPaise: 500 });
  await owner.grind(order, 51.6);
  await owner.deliver(order, 51.6);
  await owner.pay(ramu, 37, { roundOffPaise: 100 });
  await owner.intake(core.WALK_IN_ID, 10);
  setTime('2026-03-02 10:00');
  await core.doWholeJob(owner.books, owner.books.newId(), {
    customerId: ramu,
    wheatGrams: 20_000,
    extraPaise: 0,
    note: '',
  });
  await owner.pay(ramu, 10, { method: 'upi', roundOffPaise: -25 });
  await owner.adjust(await owner.customer('Mohan'), 'opening', -50);
  await owner.customer('Ramu & Sons?', { village: 'Pali' });
}

async function copiedBy(phone, ...buttons) {
  await phone.page.evaluate(() => navigator.clipboard.writeText(''));
  for (const button of buttons) await phone.tap(button);
  await expect.poll(phone.clipboard).not.toBe('');
  return phone.clipboard();
}

test('the Owner calls, reminds, sends a statement and is paid', async ({ owner }) => {
  await openToCollect(owner);
  await expect(owner.role('heading', 'Nobody owes the mill anything')).toBeVisible();
  await owner.restore(await backupOf(test.info().outputPath('debts.json'), playDebts));
  await owner.report('Month');
  await owner.row('To collect').click();
  await owner.shows('3 customers owe: ₹505.25');
  await expect
    .poll(() => owner.spoken())
    .toEqual([
      'Back',
      '3 customers owe: ₹505.25',
      'Up to 30 days: ₹50.00',
      '31 to 60 days: ₹115.25',
      '61 to 90 days: ₹0.00',
      'Over 90 days: ₹340.00',
      'सीता, ₹340.00, Owing since before the app, No payment yet',
      'Remind सीता',
      'Ramu & Sons?, ₹140.25, Kheda · Phone ends 3210, Owing since 3 Feb 2026, Last paid 2 Mar 2026',
      'Call Ramu & Sons?',
      'Remind Ramu & Sons?',
      'Walk-in, ₹25.00, Owing since 3 Feb 2026, Strangers’ bags that are not paid for',
    ]);

  const howToPay = 'Please pay when you can, by UPI to kheda.mill@okaxis or at the mill. Thank you.';
  const reminder = `Namaste Ramu & Sons?, ₹140.25 is due at Kheda Flour Mill since 3 Feb 2026.\n${howToPay}`;
  expect(await copiedBy(owner, 'Remind सीता')).toBe(
    `Namaste सीता, ₹340.00 is due at Kheda Flour Mill, going back to our paper book.\n${howToPay}`,
  );
  expect(await copiedBy(owner, 'Remind Ramu & Sons?', 'Open in another app')).toBe(reminder);

  await owner.row('Ramu & Sons?').click();
  const ending = 'Today Ramu & Sons? owes Kheda Flour Mill ₹140.25.';
  expect((await copiedBy(owner, 'Share statement', 'Last month')).split('\n\n')).toEqual([
    'Kheda Flour Mill\nStatement for Ramu & Sons? · Kheda\nFebruary 2026',
    'Opening balance: ₹0.00',
    [
      '3 Feb 2026 · Wheat in\n   Charged ₹138.00 (53.2 kg × ₹2.50 + ₹5.00)\n   Balance ₹138.00',
      '3 Feb 2026 · Flour out · 51.6 kg',
      '3 Feb 2026 · Payment · Cash\n   Paid ₹37.00 · Rounded off ₹1.00\n   Balance ₹100.00',
    ].join('\n'),
    `On 28 Feb 2026, Ramu & Sons? owed Kheda Flour Mill ₹100.00.\n${ending}`,
  ]);
  expect((await copiedBy(owner, 'Share statement', 'This month')).split('\n\n').slice(1)).toEqual([
    'Opening balance: ₹100.00',
    [
      '2 Mar 2026 · Wheat in\n   Charged ₹50.00 (20 kg × ₹2.50)\n   Balance ₹150.00',
      '2 Mar 2026 · Flour out · about 19.4 kg',
      '2 Mar 2026 · Payment · UPI\n   Paid ₹10.00 · Rounded up ₹0.25\n   Balance ₹140.25',
    ].join('\n'),
    ending,
  ]);
  await owner.openCustomer('Mohan');
  expect((await copiedBy(owner, 'Share statement', 'Everything')).split('\n\n').slice(2)).toEqual([
    'Before the app · From the paper book\n   Paid ahead ₹50.00\n   Balance ₹50.00 advance',
    'Today Kheda Flour Mill owes Mohan ₹50.00, paid in advance.',
  ]);

  await openToCollect(owner);
  await owner.row('सीता').click();
  await owner.tap('Record payment');
  await owner.save({ Amount: 340 });
  await owner.back();
  await owner.shows('2 customers owe: ₹165.25', 'Over 90 days: ₹0.00');

  // Chromium has no dialler, and would hold the page with a question about that.
  const links = await owner.page.evaluateHandle(() => {
    const followed = [];
    globalThis.navigation.addEventListener('navigate', (event) => {
      followed.push(event.destination.url);
      event.preventDefault();
    });
    return followed;
  });
  for (const button of ['Call Ramu & Sons?', 'Remind Ramu & Sons?', 'Open in SMS']) await owner.tap(button);
  await expect
    .poll(() => links.jsonValue())
    .toEqual(['tel:+919876543210', `sms:+919876543210?&body=${encodeURIComponent(reminder)}`]);
});

test('nothing in To collect or the accountant’s screen is clipped, in crores', async ({ owner }) => {
  const play = async (mill) => {
    await playDebts(mill);
    await playCrores(mill);
  };
  await owner.restore(await backupOf(test.info().outputPath('crores.json'), play));
  for (const percent of [100, 200]) {
    await owner.devTools.send('Page.setFontSizes', { fontSizes: { standard: (16 * percent) / 100 } });
    await owner.page.reload();
    await owner.unlock();
    const check = async (name, landmark) => {
      await expect(landmark).toBeVisible();
      for (const width of [320, 412]) {
        await owner.page.setViewportSize({ width, height: 10 * percent });
        await expect.poll(() => owner.page.evaluate(findFaults), { message: `${name} at ${percent}%` }).toEqual([]);
        for (const colorScheme of ['light', 'dark']) {
          await owner.page.emulateMedia({ colorScheme });
          await owner.page.screenshot({
            path: test.info().outputPath(`${name}-${percent}-${width}-${colorScheme}.png`),
          });
        }
      }
    };
    await openToCollect(owner);
    await check('to-collect', owner.row('Walk-in'));
    await owner.row('Up to 30 days').click();
    await check('age', owner.text('Owes ₹140.25 in all'));
    await owner.tap('Remind Ramu & Sons?');
    await check('remind', owner.button('Open in SMS'));
    await owner.tap('Go back');
    await openAccountant(owner, 'Month');
    await check('accountant', owner.button('Share balances'));
  }
});
