import { expect, test } from './support/test';

/** Puts a finger on a control, and slides it off without a tap, as a scroll does. */
async function brush({ page }, control) {
  await control.hover();
  await page.mouse.down();
  await page.mouse.move(0, 0);
  await page.mouse.up();
}

/** The kind of each request that the page sent to SQLite's thread during some work, once all have been answered. */
async function tripsDuring({ page }, work) {
  await page.evaluate(() => {
    globalThis.trips = [];
    globalThis.postToWorker ??= Worker.prototype.postMessage;
    Worker.prototype.postMessage = function (message) {
      globalThis.trips.push({ type: message.type, at: performance.now() });
      globalThis.postToWorker.call(this, message);
    };
  });
  await work();
  await page.waitForFunction(() => globalThis.trips.every(({ at }) => performance.now() - at > 1000));
  return page.evaluate(() => globalThis.trips.map(({ type }) => type));
}

test('a form that was pressed but not opened later starts from the books as they then stand', async ({ owner }) => {
  const firstBag = owner.role('region', 'At the mill').getByRole('button', { name: /^Ramu.*10\skg/ });
  await owner.addCustomer('Ramu');
  await owner.intake('Ramu', 10);
  await owner.home();
  await brush(owner, firstBag);
  await owner.openCustomer('Ramu');
  await brush(owner, owner.button('New intake'));
  await brush(owner, owner.button('Record payment'));
  await expect(owner.role('button', 'Save')).toHaveCount(0);

  await owner.settings('Mill and rate');
  await owner.save({ 'Rate per kg': 3 });
  await owner.openCustomer('Ramu');
  await owner.tap('New intake');
  await expect(owner.field('Rate per kg')).toHaveValue(/^3/);
  await owner.save({ Wheat: 20 });

  await owner.openCustomer('Ramu');
  await owner.tap('Record payment');
  await expect(owner.button(/^All.*85/)).toBeVisible();
  await owner.home();
  await firstBag.click();
  await expect(owner.page.getByRole('checkbox', { name: /kg/ })).toHaveCount(2);
});

test('a ledger is read while the finger is down, and a query asks for its columns only once', async ({ owner }) => {
  for (const name of ['Ramu', 'Sita']) {
    await owner.addCustomer(name);
    await owner.pay(name, 50);
  }
  // A sync would read too, and the reload forgets what has been read.
  await owner.context.route('**/sync**', () => undefined);
  await owner.page.reload();
  await owner.unlock();
  await tripsDuring(owner, async () => {
    for (const tab of ['Reports', 'Orders', 'Customers']) await owner.tab(tab);
    await owner.row('Ramu').waitFor();
  });

  expect(await tripsDuring(owner, () => brush(owner, owner.row('Ramu')))).toContain('getColumnNames');
  const again = await tripsDuring(owner, () => brush(owner, owner.row('Sita')));
  expect(new Set(again)).toEqual(new Set(['run', 'getAll']));

  const open = async () => {
    await owner.row('Sita').click();
    await owner.row('Payment').waitFor();
  };
  expect(await tripsDuring(owner, open)).toEqual([]);
});
