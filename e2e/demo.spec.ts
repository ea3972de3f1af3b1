import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { scratchFolder } from '../apps/server/test/support/scratch';
import { DEMO, startServerProcess } from '../apps/server/test/support/serverProcess';
import { Phone } from './support/Phone';
import { expect, test } from './support/test';

test('the demo shows months of books, goes by none of a real server’s settings, and leaves nothing behind', async ({
  server: real,
}) => {
  const folder = scratchFolder();
  const { port } = new URL(real.url);
  // Any one of these, if it were used, would stop the demo, hide its code, or leave a file.
  const settings = {
    TMPDIR: folder,
    DATA_DIR: join(folder, 'real'),
    DATABASE_URL: 'not a database',
    SMTP_URL: `smtp://127.0.0.1:${port}`,
    SMS_URL: real.url,
    HOST: '0.0.0.0',
    PORT: port,
    SIGN_UP: 'invited',
    MAX_MILL_MB: '1',
    TZ: 'Asia/Kolkata',
  };
  const demo = await startServerProcess(settings, DEMO);
  const phone = await new Phone(demo).launch();
  try {
    expect(demo.url).toMatch(/^http:\/\/127\.0\.0\.1:/);
    expect(demo.url).not.toMatch(/:8080$/);
    await phone.signIn(/sign in as (\S+)\./.exec(demo.log())[1]);
    await phone.choosePin();

    const { tables } = JSON.parse(await phone.exportBackup().then((file) => readFileSync(file, 'utf8')));
    const agesInDays = tables.orders.map(({ receivedAt }) => (Date.now() - Date.parse(receivedAt)) / 86_400_000);
    expect(Math.max(...agesInDays)).toBeGreaterThan(90);
    expect(Math.min(...agesInDays)).toBeGreaterThan(0);
    expect(Math.min(...agesInDays)).toBeLessThan(1);

    await phone.report('Month');
    await phone.tap('Previous month');
    await expect(phone.row('Net:').first()).toHaveAccessibleName(/^Net: ₹[1-9]\d?,\d{2}/);
    expect(phone.pageErrors).toEqual([]);
    expect(readdirSync(folder)).toHaveLength(1);
  } finally {
    await phone.dispose();
    await demo.terminate();
  }
  expect(readdirSync(folder)).toEqual([]);
  rmSync(folder, { recursive: true });
});
