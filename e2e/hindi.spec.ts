import { readdirSync, readFileSync } from 'node:fs';
import { RAMU, signUpInHindi, wordsOnPage } from './support/hindi';
import { tourInHindi } from './support/hindiTour';
import { expect, test } from './support/test';

const APP = 'apps/mobile/src';

const NOT_ENGLISH = [
  /\b(PIN|UPI|SMS|ID|CSV|JSON|UTF-8)\b/g,
  // An invite code, an address and a time zone.
  /\b[A-Z0-9]{8}\b|http:\/\/\S+|Asia\/\w+/g,
  // The names that the tests' helpers type, and the way back to English.
  /Hari|Geeta|Kheda Flour Mill|^English$/g,
];

const hasEnglish = (text) => /[a-z]/i.test(NOT_ENGLISH.reduce((rest, allowed) => rest.replace(allowed, ''), text));

const englishIn = (texts) => [...new Set(texts.filter(hasEnglish))];

/** The tabs, and every screen that a feature puts on the stack. */
function routesInSource() {
  const namesIn = (file, pattern) => readFileSync(`${APP}/${file}`, 'utf8').match(pattern);
  const lists = readdirSync(APP, { recursive: true }).filter((file) => file.endsWith('screens.ts'));
  return [
    ...namesIn('shell/Navigator.tsx', /(?<=<Tab\.Screen name=")\w+/g),
    ...lists.flatMap((file) => namesIn(file, /(?<=^ {2})\w+(?=: )/gm)),
  ];
}

test('a Hindi phone does a job and closes the day in Hindi', async ({ newPhone }) => {
  const phone = await newPhone({ locale: 'hi-IN' });
  await signUpInHindi(phone);
  await phone.tap('गेहूँ लें');
  // At the 26 px of English, the foot of गेहूँ is cut off.
  await expect(phone.role('heading', 'गेहूँ लें')).toHaveCSS('line-height', '30px');
  await phone.tap('ग्राहक जोड़ें');
  await phone.fill({ नाम: RAMU });
  await phone.tap('सेव करें');
  await phone.fill({ गेहूँ: 40 });
  await phone.tap('आटा दिया, ₹100 मिले');
  await phone.shows(`₹100 नकद जमा, ${RAMU} पर कुछ बाकी नहीं`, 'गेहूँ आया: 40 किलो', 'पिसाई बनी: ₹100.00');

  await phone.tap('गल्ला मिलाएँ');
  await expect(phone.role('heading', 'आज, 18 मार्च')).toBeVisible();
  await phone.row('सुबह का नकद').first().click();
  await phone.fill({ 'उस सुबह गल्ले में नकद': '1,23,456.50' });
  await phone.tap('सेव करें');
  await phone.tap('नकद गिनें');
  await phone.fill({ 'गिनती में कितने निकले': '123546.50' });
  await phone.tap('सेव करें');
  await phone.shows('= गल्ले में होने चाहिए: ₹1,23,556.50', 'गिनती में निकले: ₹1,23,546.50', 'कम: ₹10.00');
  await expect(phone.text(/सुबह\s10:0\d/)).toBeVisible();

  await test.step('the phone turns English, and the app follows once the open form is saved', async () => {
    await phone.tap('फिर से गिनें');
    await phone.fill({ 'गिनती में कितने निकले': '123556.50' });
    await phone.page.evaluate(() => {
      Object.defineProperty(navigator, 'languages', { value: ['mr-IN', 'en-IN', 'hi-IN'] });
      dispatchEvent(new Event('languagechange'));
    });
    await phone.tap('सेव करें');
    await phone.shows('Counted: ₹1,23,556.50');
  });
});

test('a language is chosen at once, in place, and outlasts a restart and a sign-out', async ({ newPhone }) => {
  const phone = await newPhone();
  const html = phone.page.locator('html');
  await phone.fill({ 'Phone number or e-mail': '98765' });
  await phone.choose('हिन्दी');
  await expect(phone.field('फ़ोन नंबर या ईमेल')).toHaveValue('98765');
  await expect(html).toHaveAttribute('lang', 'hi');
  await phone.choose('English');
  await phone.signUpAsOwner();
  await phone.addCustomer(RAMU);
  await phone.intake(RAMU, 40);
  await phone.home('Orders');
  await expect(phone.text(/10:0\d\sam/)).toBeVisible();

  await phone.tap('Settings');
  await phone.choose('हिन्दी');
  await expect(phone.role('heading', 'सेटिंग')).toBeVisible();
  await phone.tap('पीछे');
  await expect(phone.row(RAMU)).toHaveAccessibleName(/सुबह\s10:0\d, 40\sकिलो/);
  expect(englishIn(await phone.page.evaluate(wordsOnPage))).toEqual([]);

  await phone.tap('सेटिंग');
  await phone.tap('लॉग आउट करें');
  await phone.tap('लॉग आउट करें');
  await expect(phone.field('फ़ोन नंबर या ईमेल')).toHaveValue('');
  await phone.page.reload();
  await expect(phone.role('radio', 'हिन्दी')).toBeChecked();
});

test('no screen, dialog or shared text has any English in it', async ({ newPhone }) => {
  test.slow();
  const phone = await newPhone({ locale: 'hi-IN', viewport: { width: 320, height: 1600 } });
  const visited = [];
  await tourInHindi(phone, {
    async visit(name, landmark) {
      await expect(landmark, name).toBeVisible();
      await expect(phone.page.getByRole('progressbar')).toHaveCount(0);
      expect.soft(englishIn(await phone.page.evaluate(wordsOnPage)), name).toEqual([]);
      visited.push(name);
    },
    async shared(name, share) {
      await phone.page.evaluate(() => navigator.clipboard.writeText(''));
      await share();
      await expect.poll(phone.clipboard).not.toBe('');
      expect.soft(englishIn((await phone.clipboard()).split('\n')), name).toEqual([]);
    },
  });
  expect(routesInSource().filter((route) => !visited.includes(route))).toEqual([]);
});
