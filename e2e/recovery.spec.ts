import { moveAccount } from '../apps/server/src/auth/accounts';
import { startServer } from '../apps/server/test/support/testServer';
import { OWNER, PIN, STAFF } from './support/Phone';
import { expect, test } from './support/test';

const EARLIER_PIN = 'The PIN that you used for them';
const THIEFS_PIN = '1111';

async function tryEarlierPin(phone, pin) {
  await phone.fill({ [EARLIER_PIN]: pin });
  await phone.tap('Carry the books over');
}

/** Ends on the first screen after a new PIN. */
async function startNewMill(phone, pin = PIN) {
  await phone.signIn(OWNER);
  await phone.createMill('New Mill');
  await phone.save({ 'New PIN': pin, 'New PIN again': pin });
}

const moveOwnersAccount = (server) => moveAccount(server.db, '+919876543210', 'hari@example.com');

test('a lost phone and its SIM open nothing after move-account, and get five guesses in all', async ({
  owner: lost,
  server,
}) => {
  await lost.addCustomer('Ramu');
  await lost.context.route('**/sync*', (route) => route.abort());
  await moveOwnersAccount(server);
  await lost.page.reload();
  await lost.unlock('0000');
  await expect(lost.text('4 tries left')).toBeVisible();
  await lost.tap('Forgot PIN');
  await lost.signIn(OWNER);
  await lost.button('I own a mill').waitFor();
  await lost.context.unroute('**/sync*');
  await lost.createMill('Thief');
  await lost.save({ 'New PIN': THIEFS_PIN, 'New PIN again': THIEFS_PIN });
  for (const left of ['3 tries', '2 tries', '1 try']) {
    await tryEarlierPin(lost, THIEFS_PIN);
    await expect(lost.text(`Wrong PIN. ${left} left.`)).toBeVisible();
  }
  await tryEarlierPin(lost, THIEFS_PIN);
  await expect(lost.text(/try again in (5:00|4:5\d)/)).toBeVisible();

  await lost.page.reload();
  await lost.tap('Forgot PIN');
  await lost.signIn(OWNER);
  await lost.save({ 'New PIN': THIEFS_PIN, 'New PIN again': THIEFS_PIN });
  await expect(lost.text(/try again in [34]:\d\d/)).toBeVisible();
  await expect(lost.button('Carry the books over')).toBeDisabled();
});

for (const isMoved of [false, true]) {
  test(`books that 0.1.0 shelved with no PIN ${isMoved ? 'are not offered after move-account' : 'are carried after a server is lost'}`, async ({
    owner,
    server,
  }) => {
    await owner.addCustomer('Ramu');
    await owner.signOut();
    await owner.page.evaluate(() => {
      for (const key of Object.keys(localStorage)) if (key !== 'shelf') localStorage.removeItem(key);
    });
    await (isMoved ? moveOwnersAccount(server) : server.replaceData());
    await startNewMill(owner);
    if (!isMoved) await owner.tap('Carry the books over');
    await owner.tab('Customers');
    await expect(isMoved ? owner.text('No customers yet') : owner.row('Ramu')).toBeVisible();
  });
}

test('"Start with empty books" asks first and keeps the offer, and staff carry what only they had', async ({
  owner,
  staff,
  server,
}) => {
  await owner.addCustomer('Ramu');
  await owner.pay('Ramu', 1);
  await owner.syncNow();
  await staff.syncNow();
  await staff.pay('Ramu', 20);
  await staff.syncNow();
  await owner.syncNow();
  await staff.context.route('**/sync*', (route) => route.abort());
  await staff.pay('Ramu', 300);
  await server.replaceData();

  await owner.page.reload();
  await startNewMill(owner, '9999');
  await owner.tap('Start with empty books');
  await owner.tap('Go back');
  await owner.tap('Start with empty books');
  await owner.tap('Leave them for now');
  await owner.addCustomer('Sita');
  await owner.pay('Sita', 4000);
  await owner.page.reload();
  await owner.unlock('9999');
  await owner.shows('Cash collected: ₹4,000.00');
  await owner.settings('Earlier books on this phone');
  await tryEarlierPin(owner, PIN);
  await owner.shows('Cash collected: ₹4,021.00');
  await owner.syncNow();

  await staff.context.unroute('**/sync*');
  await staff.page.reload();
  await owner.settings('Members and invites');
  await owner.tap('New invite code');
  await staff.signIn(STAFF);
  await staff.tap('I have an invite code');
  await staff.join(await owner.text(/^[A-Z0-9]{8}$/).textContent());
  await staff.carryEarlierBooks();
  for (const phone of [staff, owner]) {
    await phone.syncNow();
    await phone.shows('Cash collected: ₹4,321.00', 'Sync: Synced');
    await phone.settings();
    await expect(phone.row('Your phones')).toBeVisible();
    await expect(phone.row('Earlier books')).toHaveCount(0);
  }
});

test('the unlocked app moves to its server’s new address with its outbox, and to no other server', async ({
  newPhone,
  server,
}) => {
  const owner = await newPhone();
  await owner.signUpAsOwner();
  await owner.context.route(`${server.url}/sync*`, (route) => route.abort());
  await owner.addCustomer('Ramu');
  await owner.shows('Sync: Pending 1');

  const other = await startServer();
  const tokensSent = [];
  owner.page.on(
    'request',
    (request) => request.url().startsWith(other.url) && tokensSent.push(request.headers().authorization),
  );
  await owner.settings('Server address');
  await owner.fill({ 'Server address': other.url });
  await owner.tap('Save');
  await expect(owner.page.getByRole('alert')).toContainText('This is not the server').finally(other.dispose);
  expect(tokensSent).toEqual([undefined]);

  await owner.save({ 'Server address': server.url.replace('http://127.0.0.1', 'localhost') });
  await owner.shows('Sync: Synced');
  await owner.page.reload();
  await owner.unlock();
  await owner.role('tab', 'Home').waitFor();
  await owner.context.route('**/sync', (route) => route.abort());
  await owner.pay('Ramu', 60);
  await owner.signOut();
  await owner.signIn(OWNER);
  await owner.choosePin();
  await owner.shows('Cash collected: ₹60.00', 'Sync: Pending 1');
});
