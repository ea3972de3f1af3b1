import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { chromium, expect, type BrowserContext, type CDPSession, type Page } from '@playwright/test';
import { scratchFolder } from '../../apps/server/test/support/scratch';
import { findChromium } from '../../scripts/programs.js';

export const PIN = '4826';
export const OWNER = '98765 43210';
export const STAFF = 'geeta@example.com';

const startingWith = (text) => new RegExp(`^${text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&').replace(/ /g, '\\s')}`);

/** The app in a Chromium profile of its own, used only through what a person can see. */
export class Phone {
  context: BrowserContext;
  page: Page;
  devTools: CDPSession;
  readonly pageErrors = [];
  private readonly profile = scratchFolder();

  constructor(
    readonly server,
    private readonly options = {},
  ) {}

  async launch() {
    const { args = [], ...options } = this.options;
    this.context = await chromium.launchPersistentContext(this.profile, {
      executablePath: findChromium(),
      // An app's window has no address bar, whose own pages would double the work of each launch.
      args: ['--app=data:,', '--disable-gpu', '--disable-quic', ...args],
      viewport: { width: 360, height: 740 },
      permissions: ['clipboard-read', 'clipboard-write'],
      ...options,
    });
    this.context.setDefaultTimeout(20_000);
    this.page = this.context.pages()[0];
    this.page.on('pageerror', (error) => this.pageErrors.push(error.message));
    this.devTools = await this.context.newCDPSession(this.page);
    await this.moveTo('Asia/Kolkata');
    await this.page.goto(this.server.url);
    return this;
  }

  moveTo = (timezoneId) => this.devTools.send('Emulation.setTimezoneOverride', { timezoneId });

  /** Sets the phone's own clock forward or back. */
  async moveClockBy(ms) {
    await this.page.clock.setSystemTime((await this.page.evaluate(() => Date.now())) + ms);
  }

  /** Kills the page's process, with no chance to finish a write. */
  async killAndRelaunch() {
    const crashed = this.page.waitForEvent('crash');
    this.devTools.send('Page.crash').catch(() => undefined);
    await crashed;
    await this.context.close();
    await this.launch();
  }

  async dispose() {
    await this.context.close();
    rmSync(this.profile, { recursive: true, force: true });
  }

  role(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  button = (name) => this.role('button', name).last();
  field = (name) =>
    this.page.getByLabel(name, { exact: true }).and(this.page.locator('input:visible, textarea:visible'));
  text = (text) => this.page.getByText(text).filter({ visible: true }).first();
  row = (start) => this.role('button', startingWith(start));
  tap = (name) => this.button(name).click();
  choose = (name) => this.role('radio', name).click();
  tab = (name) => this.role('tab', name).click();
  back = () => this.tap('Back');
  clipboard = async () => (await this.page.evaluate(() => navigator.clipboard.readText())).replaceAll('\u00a0', ' ');

  /** What a screen reader hears for each figure and row in a part of the screen. */
  async spoken(region = undefined) {
    const scope = region ? this.role('region', region) : this.page;
    const figures = scope.getByRole('button').or(scope.getByRole('group')).or(scope.getByRole('img'));
    const labels = await figures.evaluateAll((found) => found.map((element) => element.getAttribute('aria-label')));
    return labels.filter(Boolean).map((label) => label.replaceAll('\u00a0', ' '));
  }

  /** Waits for figures such as "Balance: ₹50.00", each of which may go on after a comma. */
  async shows(...figures) {
    const missing = async () => {
      const labels = await this.spoken();
      const absent = figures.filter((figure) => !labels.some((label) => `${label},`.startsWith(`${figure},`)));
      return absent.length ? { absent, labels } : null;
    };
    await expect.poll(missing).toBeNull();
  }

  async fill(values) {
    for (const [label, value] of Object.entries(values)) await this.field(label).fill(String(value));
  }

  /** Saves a form, and waits for it to close. */
  async save(values = {}) {
    await this.fill(values);
    await this.tap('Save');
    await expect(this.role('button', 'Save')).toHaveCount(0);
  }

  async signIn(contact) {
    if (await this.field('Phone number or e-mail').isEditable()) await this.fill({ 'Phone number or e-mail': contact });
    await this.tap('Send code');
    await this.field('Six-digit code').waitFor();
    await this.fill({ 'Six-digit code': await this.server.codeFor(contact) });
    await this.tap('Sign in');
  }

  async choosePin(pin = PIN) {
    await this.save({ 'New PIN': pin, 'New PIN again': pin });
    await this.role('tab', 'Home').waitFor({ timeout: 900_000 });
  }

  /** Chooses a PIN for the new mill, then gives the one that the earlier books were kept under. */
  async carryEarlierBooks() {
    await this.save({ 'New PIN': PIN, 'New PIN again': PIN });
    await this.fill({ 'The PIN that you used for them': PIN });
    await this.tap('Carry the books over');
    await this.role('tab', 'Home').waitFor();
  }

  async unlock(pin = PIN) {
    await this.fill({ PIN: pin });
    await this.tap('Unlock');
  }

  async createMill(name = 'Kheda Flour Mill') {
    await this.tap('I own a mill');
    await this.fill({ 'Mill name': name, 'Rate per kg': '2.50', 'Your name': 'Hari' });
    await this.tap('Create mill');
  }

  async signUpAsOwner() {
    await this.signIn(OWNER);
    await this.createMill();
    await this.choosePin();
    return this;
  }

  async join(code) {
    await this.fill({ 'Invite code': code, 'Your name': 'Geeta' });
    await this.tap('Join mill');
  }

  async signOut() {
    await this.settings();
    await this.tap('Sign out');
    await this.tap('Sign out');
    await this.field('Phone number or e-mail').waitFor();
  }

  /** What can be read in the files that hold this profile's books. */
  wordsOnDisk(pattern) {
    const files = readdirSync(`${this.profile}/Default/File System`, { recursive: true, withFileTypes: true });
    return files
      .filter((file) => file.isFile())
      .flatMap(({ parentPath, name }) => readFileSync(`${parentPath}/${name}`, 'latin1').match(pattern) ?? []);
  }

  async joinAsStaff(owner) {
    await owner.settings('Members and invites');
    await owner.tap('New invite code');
    const code = await owner.text(/^[A-Z0-9]{8}$/).textContent();
    await owner.home();
    await this.signIn(STAFF);
    await this.tap('I have an invite code');
    await this.join(code.toLowerCase());
    await this.choosePin();
    return this;
  }

  async home(tab = 'Home') {
    // A screen that is already closing takes its Back button with it, so a tap that misses is tried afresh.
    await expect(async () => {
      while (!(await this.role('tab', tab).isVisible())) await this.button('Back').click({ timeout: 2000 });
    }).toPass({ timeout: 20_000 });
    await this.tab(tab);
  }

  async settings(row = undefined) {
    await this.home();
    await this.tap('Settings');
    if (row) await this.row(row).click();
  }

  /** A test that moves only the server's clock by days gets asked which date is right, and picks the server's. */
  async syncNow() {
    await this.home();
    await this.row('Sync:').click();
    const answered = this.page.waitForResponse((reply) => reply.url().includes('/sync') && reply.ok());
    await this.button(/^(Sync now|Try again)$/).click();
    await answered;
    const dates = this.page.getByRole('alert').getByRole('button');
    await expect(this.button(/^(Sync now|Try again)$/)).toBeEnabled();
    if (await dates.count()) await dates.last().click();
    await expect(this.button('Sync now')).toBeEnabled();
    await this.back();
  }

  async addCustomer(name, village = '', phone = '') {
    await this.home('Customers');
    await this.tap(/^Add (your first )?customer$/);
    await this.save({ Name: name, 'Village (optional)': village, 'Phone (optional)': phone });
  }

  async openCustomer(name) {
    await this.home('Customers');
    await this.row(name).click();
  }

  /** From Home. */
  async startIntake(customer) {
    await this.tap('New intake');
    await this.role('heading', 'Which customer?').waitFor();
    await this.row(customer).click();
  }

  /** Ends on the new order's screen. */
  async intake(customer, wheatKg, more = {}) {
    await this.home();
    await this.startIntake(customer);
    await this.save({ Wheat: wheatKg, ...more });
    await this.row('Took in').click();
  }

  async grind(flourKg) {
    await this.tap('Mark ground');
    await this.save({ 'Flour produced': flourKg });
  }

  async pay(customer, amount, method = 'Cash') {
    await this.openCustomer(customer);
    await this.tap('Record payment');
    await this.choose(method);
    await this.save({ Amount: amount });
  }

  async spend(amount, category, method = 'Cash') {
    await this.home('Reports');
    await this.tap('Add expense');
    await this.role('radiogroup', 'Spent on').getByRole('radio', { name: category }).click();
    await this.role('radiogroup', 'Paid by').getByRole('radio', { name: method }).click();
    await this.save({ Amount: amount });
  }

  pickDate = (label, day) => this.page.getByLabel(startingWith(label)).filter({ visible: true }).fill(day);

  async report(unit, day = undefined) {
    await this.home('Reports');
    await this.choose(unit);
    if (day) await this.pickDate('Pick a date', day);
  }

  async exportBackup() {
    await this.settings('Backup and restore');
    const [download] = await Promise.all([
      this.page.waitForEvent('download', { timeout: 900_000 }),
      this.tap('Export backup'),
    ]);
    await this.tap('Yes, it is saved');
    return download.path();
  }

  async pickBackup(file) {
    await this.settings('Backup and restore');
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.tap('Restore from a file')]);
    await chooser.setFiles(file);
  }

  /** Returns what the app says that it did. */
  async restore(file) {
    await this.pickBackup(file);
    await this.tap('Restore');
    await this.role('heading', 'Restored').waitFor({ timeout: 900_000 });
    const told = await this.role('dialog', 'Restored').innerText();
    await this.tap('Close');
    return told;
  }
}
