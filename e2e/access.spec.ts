import { OWNER, STAFF } from './support/Phone';
import { expect, test } from './support/test';

const alertOn = (phone) => phone.page.getByRole('alert');

async function newInvite(owner) {
  await owner.settings('Members and invites');
  await owner.tap('New invite code');
  return owner.text(/^[A-Z0-9]{8}$/).textContent();
}

/** The server does the work of the next such call, and its reply never arrives. */
const loseReplyTo = (phone, path) =>
  phone.context.route(`**${path}`, (route) => route.fetch().then(() => route.abort()), { times: 1 });

test('a new sign-in mentions the lost phone, and the Owner signs it out with its invite', async ({
  owner: lost,
  newPhone,
}) => {
  const code = await newInvite(lost);
  const owner = await newPhone();
  await owner.signIn(OWNER);
  await expect(alertOn(owner)).toContainText('You are also signed in on 1 other phone.');
  await owner.choosePin();
  await owner.settings('Members and invites');
  await owner.shows('Hari, Owner · +919876543210');
  await expect(owner.role('group', /^Phone 1, Last synced 10:0\d/)).toBeVisible();
  await expect(owner.text(code)).toBeVisible();
  await owner.tap('Sign out');
  await owner.tap('Sign out');
  await expect(owner.text(code)).toHaveCount(0);
  await expect(owner.text('Phone 1')).toHaveCount(0);
  await lost.page.reload();
  await expect(alertOn(lost)).toContainText('You were signed out');
});

test('staff see and sign out only their own phones', async ({ staff, newPhone }) => {
  const spare = await newPhone();
  await spare.signIn(STAFF);
  await spare.choosePin();
  await staff.settings('Your phones');
  await expect(staff.role('group', /Last synced/)).toHaveText([/^This phone/, /^Phone 2/]);
  await staff.tap('Sign out');
  await staff.tap('Sign out');
  await expect(staff.role('group', /Last synced/)).toHaveCount(1);
  await spare.page.reload();
  await expect(alertOn(spare)).toContainText('You were signed out');
});

test('an invite names the server, a cancelled one is dead, and Join survives a lost reply', async ({
  owner,
  server,
  newPhone,
}) => {
  const cancelled = await newInvite(owner);
  await owner.tap('Share');
  expect(await owner.clipboard()).toContain(`Server address: ${server.url}\nInvite code: ${cancelled}`);
  await owner.tap('Cancel code');
  await owner.tap('Cancel code');
  await expect(owner.text(cancelled)).toHaveCount(0);

  const staff = await newPhone();
  await expect(staff.text(`Server: ${server.url}`)).toBeVisible();
  await expect(staff.field('Server address')).toHaveCount(0);
  await staff.signIn(STAFF);
  await staff.tap('I have an invite code');
  await staff.join(cancelled);
  await expect(alertOn(staff)).toContainText('cancelled');
  await loseReplyTo(staff, '/invites/redeem');
  await staff.join(await newInvite(owner));
  await expect(alertOn(staff)).toContainText('cannot be reached');
  await staff.tap('Join mill');
  await staff.choosePin();
});

test('removed after signing out, then "I own a mill" by mistake: names are erased, and the unsent entry arrives', async ({
  owner,
  staff,
}) => {
  await owner.addCustomer('Ramu', 'Kheda');
  await owner.syncNow();
  await staff.syncNow();
  await staff.context.route('**/sync*', (route) => route.abort());
  await staff.pay('Ramu', 60);
  await staff.signOut();
  await staff.context.unroute('**/sync*');
  await owner.settings('Members and invites');
  await owner.tap('Remove');
  await owner.tap('Remove');
  await expect(owner.text('Geeta')).toHaveCount(0);
  expect(staff.wordsOnDisk(/ramu|kheda/gi)).not.toEqual([]);

  await staff.signIn(STAFF);
  await expect(alertOn(staff)).toContainText('1 entry was not sent.');
  expect(staff.wordsOnDisk(/ramu|kheda/gi)).toEqual([]);
  await staff.page.reload();
  await expect(alertOn(staff)).toContainText('1 entry was not sent.');

  await staff.signIn(STAFF);
  await staff.createMill('Oops');
  await staff.choosePin();
  await staff.settings('Join another mill');
  await loseReplyTo(staff, '/invites/redeem');
  await staff.join(await newInvite(owner));
  await expect(alertOn(staff)).toContainText('cannot be reached');
  // Coming back online would start a sync.
  for (const isOffline of [true, false]) await staff.context.setOffline(isOffline);
  await staff.tap('Join mill');
  await staff.shows('Cash collected: ₹60.00', 'Sync: Synced');
  await owner.syncNow();
  await owner.shows('Cash collected: ₹60.00');
  await owner.settings();
  await expect(owner.row('Your phones')).toBeVisible();
  await expect(owner.row('Join another mill')).toHaveCount(0);
});

test('a wait is said in words, and a code that came earlier still signs in', async ({ newPhone, server }) => {
  const phone = await newPhone();
  await phone.fill({ 'Phone number or e-mail': OWNER });
  const asks = (contact) => phone.page.request.post(`${server.url}/auth/start`, { data: { contact } });
  for (let count = 0; count < 20 && (await asks(OWNER)).ok(); count++);
  await phone.tap('Send code');
  await expect(alertOn(phone)).toHaveText(/Too many tries\. Try again in \d+ min\./);
  await phone.tap('I already have a code');
  await phone.fill({ Code: server.codeFor(OWNER) });
  await phone.tap('Sign in');
  await expect(phone.button('I own a mill')).toBeVisible();
});
