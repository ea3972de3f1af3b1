import { writeFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { backupOf } from './books';
import { hi, MOHAN, playEveryKind, RAMU, signUpInHindi, SITA } from './hindi';
import { PIN } from './Phone';

const { common, titles } = hi;

/** What comes before a sentence's first placeholder. */
const startOf = (sentence) => sentence.split('{{')[0].trim();

/**
 * Goes through every screen in Hindi, and many of their dialogs and errors. `visit` is given a name, which for a route is
 * the route's, and something that is there once the screen has loaded. `shared` is given each text that the app shares.
 */
export async function tourInHindi(phone, { visit, shared }) {
  const heading = (name) => phone.role('heading', name).last();
  const open = (start) => phone.row(start).first().click();
  const back = () => phone.tap(common.back);

  async function home(tab = titles.Home) {
    await expect(async () => {
      while (!(await phone.role('tab', tab).isVisible())) await phone.button(common.back).click({ timeout: 2000 });
    }).toPass({ timeout: 20_000 });
    await phone.tab(tab);
  }

  /** Taps a button or row, visits the screen that it opens, and comes back. */
  async function peek(start, name, landmark) {
    await open(start);
    await visit(name, landmark);
    await back();
  }

  /** The same for a dialog. */
  async function peekDialog(start, name, close = common.goBack) {
    await open(start);
    await visit(name, phone.page.getByRole('dialog'));
    await phone.tap(close);
  }

  async function pickBackup(file) {
    const [chooser] = await Promise.all([phone.page.waitForEvent('filechooser'), phone.tap(hi.backup.pick)]);
    await chooser.setFiles(file);
  }

  async function emptyMill() {
    await visit('Home-empty', heading(hi.home.atTheMill));
    await phone.tab(titles.Customers);
    await visit('Customers-empty', heading(hi.customers.noneTitle));
    await phone.tab(titles.Orders);
    await visit('Orders-empty', heading(hi.orders.none));
    await phone.tap(titles.Settings);
    await peek(titles.JoinMill, 'JoinMill', phone.field(hi.newMill.code));
    await open(titles.Backup);
    await visit('Backup', phone.button(hi.backup.pick));
    const broken = test.info().outputPath('broken.json');
    writeFileSync(broken, 'गेहूँ');
    await pickBackup(broken);
    await visit('Backup-refused', phone.text(hi.backupFaults.not_a_backup));
    await phone.tap(common.close);
    await pickBackup(await backupOf(test.info().outputPath('books.json'), playEveryKind));
    await visit('Backup-question', phone.button(hi.backup.restore));
    await phone.tap(hi.backup.restore);
    await visit('Backup-restored', heading(hi.backup.restored));
    await phone.tap(common.close);
    await back();
  }

  async function settings() {
    await visit('Settings', phone.row(titles.MillForm));
    await peek(titles.MillForm, 'MillForm', phone.field(hi.settings.upiId));
    await open(titles.Members);
    await phone.tap(hi.members.newInvite);
    await visit('Members', phone.button(hi.members.cancel));
    await shared('invite', () => phone.tap(hi.members.share));
    await peekDialog(hi.members.cancel, 'Members-cancelCode');
    await back();
    await peek(titles.Phones, 'Phones', phone.text(hi.phones.this));
    await peek(titles.ServerAddress, 'ServerAddress', phone.field(hi.signIn.server));
    await open(titles.ChangePin);
    await phone.tap(common.save);
    await visit('ChangePin', phone.field(hi.pin.current).and(phone.page.locator('[aria-invalid=true]')));
    await back();
    await peekDialog(hi.settings.signOut, 'Settings-signOut');
  }

  async function counter() {
    await home();
    await visit('Home', phone.row(hi.home.openOrders));
    await peek(startOf(hi.home.viewAll), 'WaitingBags', phone.row(MOHAN).last());
    await peek(hi.toCheck.banner_one.replace('{{count}}', '1'), 'ToCheck', phone.row(hi.toCheck.open));
    await peek(titles.ExpenseForm, 'ExpenseForm', phone.field(hi.fields.amount));
    await phone.tap(titles.IntakeForm);
    await visit('IntakeForm-customer', phone.row(hi.customers.walkIn));
    await open(RAMU);
    await phone.fill({ [hi.fields.wheat]: 6000 });
    await phone.tap(common.save);
    await visit('IntakeForm-refused', phone.text('5,000'));
    await phone.fill({ [hi.fields.wheat]: 12.5 });
    await visit('IntakeForm', phone.text('₹37.50'));
    await peekDialog(common.back, 'IntakeForm-leave', common.keepTyping);
    await phone.tap(hi.finish.later);
    await visit('Home-lastJob', phone.button(hi.lastJob.undo));
    await phone.tap(titles.IntakeForm);
    await open(hi.customers.walkIn);
    await phone.fill({ [hi.fields.wheat]: 4 });
    await phone.tap(hi.finish.later);
    await visit('PickCustomer', heading(hi.customers.pickTitle));
    await open(MOHAN);
    await phone.button(hi.lastJob.undo).waitFor();
  }

  async function orders() {
    await home(titles.Orders);
    await phone.tap(hi.orders.filter);
    await visit('Orders', phone.role('radio', hi.statuses.cancelled));
    await open(`${SITA}, ${hi.statuses.received}`);
    await visit('Order-moved', heading(hi.history.title));
    await peek(titles.GrindForm, 'GrindForm', phone.field(hi.fields.flourProduced));
    await peekDialog(hi.order.cancel, 'Order-cancel');
    await back();
    await open(`${RAMU}, ${hi.statuses.ground}`);
    await visit('Order', phone.button(titles.DeliveryForm));
    await peek(titles.DeliveryForm, 'DeliveryForm', phone.field(hi.fields.flourHandedOver));
    await peek(hi.giveFlour.title, 'GiveFlour', phone.button(hi.finish.later));
  }

  async function customers() {
    await home(titles.Customers);
    await visit('Customers', phone.row(RAMU));
    await peek(titles.PutAwayCustomers, 'PutAwayCustomers', phone.row('कमला'));
    await phone.tap(hi.customers.add);
    await phone.fill({ [hi.fields.name]: MOHAN, [hi.customers.opening]: 50 });
    await visit('CustomerForm', phone.role('radio', hi.adjustments.theyOwe));
    await phone.tap(common.save);
    await visit('CustomerForm-double', heading(hi.doubles.title));
    await phone.tap(common.goBack);
    await back();
    await phone.tap(common.leave);
    await open(RAMU);
    await visit('Customer', phone.row(hi.kinds.writeOff));
    await peek(titles.PaymentForm, 'PaymentForm', phone.row(startOf(hi.tender.dues.all)));
    await open(`${hi.kinds.payment} ·`);
    await visit('Entry', heading(hi.history.title));
    await peekDialog(common.delete, 'Entry-delete');
    await back();
    await phone.tap(hi.statement.share);
    await visit('Customer-statement', phone.button(hi.statement.everything));
    await shared('statement', () => phone.tap(hi.statement.everything));
    await phone.tap(hi.customers.more);
    await visit('Customer-more', phone.button(hi.merge.action));
    await peek(hi.adjustments.writeOff.action, 'AdjustmentForm', phone.field(hi.fields.amount));
    await phone.tap(hi.customers.more);
    await phone.tap(hi.merge.action);
    await phone.fill({ [hi.customers.search]: 'सीता' });
    await visit('MergeCustomer', phone.row(SITA));
    await peek(SITA, 'ConfirmMerge', phone.button(hi.merge.confirm));
  }

  async function debts() {
    await home();
    await phone.tap(hi.home.toCollect);
    await visit('ToCollect', phone.row(RAMU).first());
    await open(hi.collect.remindCustomer.replace('{{name}}', RAMU));
    await visit('ToCollect-remind', phone.button(hi.collect.byOtherApp));
    await shared('reminder', () => phone.tap(hi.collect.byOtherApp));
    await peek(hi.collect.ages.upTo30Days, 'DebtsOfAge', heading(hi.collect.ages.upTo30Days));
  }

  async function drawer() {
    await home();
    await phone.tap(hi.home.closeDay);
    await peek(`+ ${hi.drawer.flows.cashIn}`, 'DrawerFigure', phone.row(hi.customers.walkIn).first());
    await phone.tap(hi.drawer.actions.count);
    await phone.fill({ [hi.drawer.amounts.count]: 700 });
    await visit('DrawerForm', phone.text(hi.drawer.expected));
    await phone.tap(common.save);
    await visit('CloseDay', phone.button(hi.drawer.countAgain));
  }

  async function reports() {
    const folded = phone.page.getByRole('button', { expanded: false }).and(phone.page.locator('[aria-expanded]'));
    await home(titles.Reports);
    for (const unit of ['day', 'month']) {
      await phone.choose(hi.reports[unit].name);
      await phone.button(hi.reports[unit].entries).waitFor();
      while (await folded.count()) await folded.first().click();
      await visit(unit === 'day' ? 'Reports' : 'Reports-month', phone.button(hi.accountant.title));
      await shared(`summary-${unit}`, () => phone.tap(hi.reports.share));
    }
    await peek(hi.reports.month.entries, 'FigureEntries', phone.row(SITA).last());
    await peek(hi.reports.dues.owed, 'Dues', phone.row(RAMU));
    await peek(hi.drawer.month.uneven, 'UnevenDays', phone.row('मंगल'));
    await peek(hi.changes.title, 'Changes', phone.text('₹600.00 → ₹60.00'));
    await peek(hi.accountant.title, 'Accountant', phone.button(hi.accountant.entries.share));
  }

  async function offlineAndLocked() {
    await home();
    await open(startOf(hi.sync.badge));
    await phone.context.setOffline(true);
    await phone.tap(hi.sync.now);
    await visit('Sync', phone.text(hi.apiFailures.unreachable));
    await phone.context.setOffline(false);
    await phone.page.reload();
    await phone.fill({ [hi.pin.label]: `${PIN}0` });
    await phone.tap(hi.pin.unlock);
    await visit('lock', phone.text(startOf(hi.pin.wrong_other)));
    await peek(hi.pin.forgot, 'forgotPin', phone.text(hi.pin.forgotBody));
  }

  await signUpInHindi(phone, visit);
  for (const part of [emptyMill, settings, counter, orders, customers, debts, drawer, reports, offlineAndLocked])
    await test.step(part.name, part);
}
