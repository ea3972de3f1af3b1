import { OWNER, PIN, STAFF } from './support/Phone';
import { expect, test } from './support/test';

const setAway = (page, isAway) =>
  page.evaluate(
    (state) => {
      Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    isAway ? 'hidden' : 'visible',
  );

async function leaveFor(page, ms) {
  await setAway(page, true);
  await page.clock.setFixedTime((await page.evaluate(() => Date.now())) + ms);
  await setAway(page, false);
}

test.use({ serviceWorkers: 'allow' });

test('two minutes away, or a clock set back, hides the books and keeps a half-typed form', async ({ owner }) => {
  const { page } = owner;
  await owner.addCustomer('Ramu');
  await owner.openCustomer('Ramu');
  await owner.tap('Record payment');
  await owner.fill({ Amount: 61 });
  await leaveFor(page, 110_000);
  await expect(owner.field('Amount')).toHaveValue('61');

  await owner.back();
  for (const awayMs of [120_000, -3_600_000]) {
    await leaveFor(page, awayMs);
    await expect(owner.role('heading', 'Enter your PIN')).toBeVisible();
    expect(await page.locator('body').innerText()).not.toMatch(/Ramu|₹|Leave/);
    await expect(page.getByRole('button')).toHaveText([/Forgot PIN/, /Unlock/]);
    await owner.unlock();
  }
  await owner.tap('Stay here');
  await expect(owner.field('Amount')).toHaveValue('61');
});

test('"Choose a PIN" lapses after two minutes away, and its token with it', async ({ newPhone, server }) => {
  const phone = await newPhone();
  await phone.signIn(OWNER);
  await phone.createMill();
  await phone.field('New PIN').waitFor();
  await leaveFor(phone.page, 120_000);
  await expect(phone.page.getByRole('alert')).toContainText('No PIN was chosen');
  await expect.poll(() => server.db.selectFrom('sessions').selectAll().execute()).toEqual([]);
});

test('a lockout runs while the app is closed, and the third in a row goes by the server', async ({ owner, server }) => {
  const { page } = owner;
  let aheadMs = 0;
  async function reopenAfter(minutes) {
    await page.goto('about:blank');
    await page.clock.setSystemTime(Date.now() + (aheadMs += minutes * 60_000));
    await page.goto(server.url);
  }
  async function lockOut() {
    for (const left of ['4 tries', '3 tries', '2 tries', '1 try']) {
      await owner.unlock('0000');
      await expect(owner.text(`Wrong PIN. ${left} left.`)).toBeVisible();
    }
    await owner.unlock('0000');
    await expect(owner.text(/try again in (5:00|4:5\d)/)).toBeVisible();
  }
  await page.reload();
  await lockOut();
  await reopenAfter(4);
  await expect(owner.text(/try again in (1:00|0:\d\d)/)).toBeVisible();
  await reopenAfter(1);
  await lockOut();
  await reopenAfter(5);
  await lockOut();
  await expect.poll(() => page.evaluate(() => JSON.parse(localStorage.security).endsOnServerAt)).not.toBeNull();
  await reopenAfter(60);
  await expect(owner.text(/try again in (5:00|4:\d\d)\. With no internet/)).toBeVisible();
  server.advance(5 * 60_000);
  await page.reload();
  await owner.unlock();
  await expect(owner.role('tab', 'Home')).toBeVisible();
});

test('Forgot PIN takes only the same user, and backing out leaves the app locked', async ({ owner }) => {
  await owner.addCustomer('Ramu');
  await owner.page.reload();
  await owner.tap('Forgot PIN');
  await expect(owner.field('Phone number or e-mail')).not.toBeEditable();
  await expect(owner.button('Change server')).toHaveCount(0);
  await owner.tap('Send code');
  await owner.fill({ 'Six-digit code': 'wrong' });
  await owner.tap('Sign in');
  await expect(owner.page.getByRole('alert')).toContainText('This code is wrong');
  await owner.back();
  await owner.back();
  await expect(owner.role('heading', 'Enter your PIN')).toBeVisible();

  await owner.tap('Forgot PIN');
  await owner.signIn(OWNER);
  await owner.field('New PIN').waitFor();
  await expect(owner.text('other phone')).toHaveCount(0);
  await owner.choosePin('909090');
  await owner.page.reload();
  await owner.unlock(PIN);
  await expect(owner.text('Wrong PIN.')).toBeVisible();
  await owner.unlock('909090');
  await owner.tab('Customers');
  await expect(owner.row('Ramu')).toBeVisible();
});

test('changing the PIN needs the current one, and no PIN is stored or sent', async ({ owner }) => {
  const sent = [];
  owner.page.on('request', (request) => sent.push(request.postData()));
  await owner.settings('Change PIN');
  await owner.fill({ 'Current PIN': '0000', 'New PIN': '739152', 'New PIN again': '739153' });
  await owner.tap('Save');
  await expect(owner.page.getByRole('alert')).toHaveText('The two PINs are not the same.');
  await owner.fill({ 'New PIN again': '739152' });
  await owner.tap('Save');
  await expect(owner.page.getByRole('alert')).toHaveText('Wrong PIN. 4 tries left.');
  await owner.save({ 'Current PIN': PIN });
  await owner.syncNow();
  expect(JSON.stringify([sent, await owner.page.evaluate(() => ({ ...localStorage }))])).not.toMatch(/\b739152\b/);
  await owner.page.reload();
  await owner.unlock('739152');
  await expect(owner.role('tab', 'Home')).toBeVisible();
});

test("another user on the same phone neither sees nor sends the first one's books", async ({ owner, server }) => {
  const customersOnServer = async () =>
    (await server.db.selectFrom('mill_rows').select('id').where('table_name', '=', 'customers').execute()).length;
  await owner.context.setOffline(true);
  await owner.addCustomer('Ramu');
  await owner.signOut();
  await owner.context.setOffline(false);

  await owner.signIn(STAFF);
  await owner.createMill('Pali Mill');
  await owner.choosePin();
  await owner.tab('Customers');
  await expect(owner.role('heading', 'No customers yet')).toBeVisible();
  expect(await customersOnServer()).toBe(0);
  await owner.signOut();

  await owner.signIn('+91 9876543210');
  await owner.choosePin();
  await owner.tab('Customers');
  await expect(owner.row('Ramu')).toBeVisible();
  await expect.poll(customersOnServer).toBe(1);
});

test('a second tab is told that the books are open', async ({ owner }) => {
  const second = await owner.context.newPage();
  await second.goto(owner.server.url);
  await expect(second.getByRole('heading', { name: 'Open in another tab' })).toBeVisible();
  await owner.page.close();
  await second.getByRole('button', { name: 'Try again' }).click();
  await expect(second.getByRole('heading', { name: 'Enter your PIN' })).toBeVisible();
});
