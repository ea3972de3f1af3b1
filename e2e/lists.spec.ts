import { backupOf } from './support/books';
import { expect, test } from './support/test';

const nameOf = (number) => `Farmer ${String(number).padStart(3, '0')}`;

/** The customers' rows in the order that a screen reader meets them, each with its distance from the top. */
const rowsOf = (phone) =>
  phone.role('button', /^Farmer/).evaluateAll((rows) =>
    rows
      .filter((row) => row.isConnected)
      .map((row) => ({
        name: row.getAttribute('aria-label').split(',')[0],
        top: Math.round(row.getBoundingClientRect().top),
      })),
  );

/** Only rows that are whole, as Playwright scrolls to a row that is cut off before it taps. */
const inView = async (phone) =>
  (await rowsOf(phone)).filter(({ top }) => top > 100 && top < 540).sort((a, b) => a.top - b.top);

async function expectHeardAsShown(phone) {
  const heard = await rowsOf(phone);
  expect(heard.length).toBeGreaterThan(5);
  expect(heard).toEqual(heard.toSorted((a, b) => a.top - b.top));
}

async function scrollTo(phone, name) {
  await phone.page.mouse.move(180, 400);
  await expect(async () => {
    await phone.page.mouse.wheel(0, 300);
    expect((await inView(phone)).some((row) => row.name >= name)).toBe(true);
  }).toPass({ intervals: [50], timeout: 30_000 });
  await phone.page.waitForTimeout(500);
}

test.beforeEach(async ({ owner }, testInfo) => {
  const file = await backupOf(testInfo.outputPath('farmers.json'), async (mill) => {
    for (let number = 2; number <= 300; number += 2) await mill.owner.customer(nameOf(number));
  });
  await owner.restore(file);
  await owner.home('Customers');
  await owner.row(nameOf(2)).waitFor();
});

test('rows fill the width, and a screen reader hears them in the order shown, after a new row and after scrolling', async ({
  owner,
}) => {
  await owner.addCustomer(nameOf(3));
  await owner.home('Customers');
  expect((await owner.row(nameOf(3)).boundingBox()).width).toBe(owner.page.viewportSize().width);
  await expectHeardAsShown(owner);
  await scrollTo(owner, nameOf(100));
  await expectHeardAsShown(owner);
});

test('a list keeps its place after Back, after a save, and after another tab', async ({ owner }) => {
  await scrollTo(owner, nameOf(200));
  const before = await inView(owner);
  const expectSamePlace = async () => {
    // A list that loses its place does so a few frames after it comes back.
    await owner.page.waitForTimeout(500);
    expect(await inView(owner)).toEqual(before);
  };

  await owner.row(before[1].name).click();
  await owner.button('Record payment').waitFor();
  await owner.page.waitForTimeout(500);
  await owner.back();
  await expectSamePlace();

  await owner.row(before.at(-1).name).click();
  await owner.tap('Record payment');
  await owner.save({ Amount: 5 });
  await owner.back();
  await expectSamePlace();

  await owner.tab('Home');
  await owner.tab('Customers');
  await expectSamePlace();
});

test('a list is as it was left when a row is tapped while it still scrolls', async ({ owner }) => {
  await scrollTo(owner, nameOf(200));
  const before = await inView(owner);
  // In one go, so that the list is covered before it learns that the scroll has ended.
  await owner.row(before[1].name).evaluate(async (row) => {
    let scroller = row;
    while (!scroller.scrollTop) scroller = scroller.parentElement;
    scroller.scrollBy(0, 1);
    await new Promise((resolve) => scroller.addEventListener('scroll', resolve, { once: true }));
    row.click();
  });
  await owner.button('Record payment').waitFor();
  await owner.page.waitForTimeout(500);
  await owner.back();
  await expect.poll(() => inView(owner)).toEqual(before.map(({ name, top }) => ({ name, top: top - 1 })));
});

test('a long list holds only the rows near the screen, and draws the others again on the way back', async ({
  owner,
}) => {
  await scrollTo(owner, nameOf(280));
  await expect(owner.row(nameOf(100))).toHaveCount(0);
  expect((await rowsOf(owner)).length).toBeLessThan(60);
  await expect(async () => {
    await owner.page.mouse.wheel(0, -400);
    expect((await inView(owner)).some((row) => row.name <= nameOf(100))).toBe(true);
  }).toPass({ intervals: [50] });
  await expectHeardAsShown(owner);
});

test('a fling to the end of a page stays there while the next page comes', async ({ owner }) => {
  await owner.page.mouse.move(180, 400);
  await owner.page.mouse.wheel(0, 10_000);
  await owner.row(nameOf(82)).waitFor();
  // A list that clings to its end would go on through page after page.
  await owner.page.waitForTimeout(1000);
  expect((await inView(owner)).map(({ name }) => name)).toContain(nameOf(76));
});
