import { createRequire } from 'node:module';
import * as core from '../../packages/core/src';
import { OWNER, PIN } from './Phone';

// To Node the app is CommonJS, whose names `import` cannot see.
export const { hi } = createRequire(import.meta.url)('../../apps/mobile/src/i18n/hi');

export const [RAMU, SITA, MOHAN] = ['रामू कुँवर', 'सीता द्विवेदी', 'मोहन'];

const nowhere = async () => undefined;

/** From the sign-in screen to Home. `visit` is given the name of each screen on the way, and something that is on it. */
export async function signUpInHindi(phone, visit = nowhere) {
  await visit('signIn', phone.field(hi.signIn.contact));
  await phone.fill({ [hi.signIn.contact]: '123' });
  await phone.tap(hi.signIn.sendCode);
  await visit('signIn-refused', phone.text(hi.apiFailures.bad_contact));
  await phone.fill({ [hi.signIn.contact]: OWNER });
  await phone.tap(hi.signIn.sendCode);
  await phone.field(hi.signIn.code).waitFor();
  await visit('code', phone.field(hi.signIn.code));
  await phone.fill({ [hi.signIn.code]: await phone.server.codeFor(OWNER) });
  await phone.tap(hi.signIn.title);
  await visit('welcome', phone.button(hi.newMill.asOwner));
  await phone.tap(hi.newMill.asOwner);
  await visit('newMill', phone.field(hi.fields.millName));
  await phone.fill({ [hi.fields.millName]: 'खेड़ा चक्की', [hi.fields.defaultRate]: 2.5, [hi.fields.yourName]: 'हरि' });
  await phone.tap(hi.newMill.create);
  await visit('choosePin', phone.field(hi.pin.new));
  await phone.fill({ [hi.pin.new]: PIN, [hi.pin.again]: PIN });
  await phone.tap(hi.common.save);
  await phone.role('tab', hi.titles.Home).waitFor();
}

/** Books with something for every screen to show. Everything that a user would type is in Hindi. */
export async function playEveryKind({ owner, staff, share, setTime }) {
  const { books } = owner;
  const job = (clerk, customerId, payment) =>
    core.doWholeJob(clerk.books, books.newId(), { customerId, wheatGrams: 10_000, extraPaise: 0, note: '', payment });
  const drawer = (day, kind, amountPaise) =>
    core.addDrawerRecord(books, books.newId(), { day, kind, amountPaise, note: '' });

  setTime('2026-02-10 17:30');
  await core.editMill(books, { name: 'खेड़ा चक्की' });
  const ramu = await owner.customer(RAMU, { village: 'खेड़ा', phone: '98765 01234' });
  const sita = await owner.customer(SITA, { village: 'पाली' });
  const mohan = await owner.customer(MOHAN);
  await core.archiveCustomer(books, await owner.customer('कमला'));
  await owner.adjust(ramu, 'opening', 123_456.5);
  await job(owner, ramu);

  setTime('2026-03-17 13:15');
  await drawer('2026-03-17', 'morning', 50_000);
  await owner.pay(sita, 300);
  await owner.adjust(sita, 'refund', 20);
  await owner.adjust(ramu, 'writeOff', 6.5);
  await drawer('2026-03-17', 'count', 77_000);
  await share();

  setTime('2026-03-18 09:00');
  await owner.grind(await owner.intake(ramu, 40, { extraPaise: 1000, note: 'मोटा पीसें' }), 38.8);
  for (const weight of [5, 12, 15, 18, 22, 25]) await owner.intake(mohan, weight);
  await core.cancelOrder(books, await owner.intake(sita, 8));
  await job(owner, core.WALK_IN_ID, { amountPaise: 2400, roundOffPaise: 100, method: 'cash' });
  await core.editPayment(books, await owner.pay(ramu, 600, { method: 'upi' }), { amountPaise: 6000 });
  await core.deleteEntry(books, 'payments', await owner.pay(mohan, 15));
  await owner.spend(75, { category: 'electricity' });
  // The app stores Walk-in under an English name, which a change's history and To check must not show.
  const named = books.newId();
  await core.leaveBag(books, named, { customerId: core.WALK_IN_ID, wheatGrams: 33_000, extraPaise: 0, note: '' });
  await core.nameWalkIn(books, named, sita);
  await core.editMill(books, { defaultRateMilliPerKg: 3000 });
  setTime('2026-03-18 09:30');
  await job(staff, core.WALK_IN_ID, { amountPaise: 2500, roundOffPaise: 0, method: 'cash' });
  await share();
}

/** Runs in the page. All the text that can be seen or heard. */
export function wordsOnPage() {
  const attributes = ['aria-label', 'aria-valuetext', 'placeholder', 'title', 'alt'];
  const labels = [...document.body.querySelectorAll('*')].flatMap((element) =>
    attributes.flatMap((name) => element.getAttribute(name) ?? []),
  );
  return [document.title, ...document.getElementById('root').innerText.split('\n'), ...labels];
}
