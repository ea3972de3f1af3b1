import { expect } from '@playwright/test';

/** Counts every tap from Home back to Home. Typing is not counted. */
export async function tapsFor(phone, job) {
  await phone.home();
  await phone.page.evaluate(() => {
    globalThis.countTap ??= () => globalThis.taps++;
    globalThis.taps = 0;
    addEventListener('pointerdown', globalThis.countTap, true);
  });
  await job();
  await expect(phone.role('tab', 'Home')).toHaveAttribute('aria-selected', 'true');
  return phone.page.evaluate(() => globalThis.taps);
}
