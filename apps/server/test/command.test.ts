import { spawnSync } from 'node:child_process';
import { readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { columnSum, readCsv } from '../../../packages/core/test/debtBooks';
import { exported, playMonthEnd, signIn, testMill } from '../../../packages/core/test/testMill';
import { folderForTest, processForTest } from './support/forTest';
import { ownerOn } from './support/rows';
import { cleanEnvironment, CLI } from './support/serverProcess';

const run = (options, settings = {}) =>
  spawnSync(process.execPath, [CLI, ...options], {
    encoding: 'utf8',
    env: cleanEnvironment(settings),
    timeout: 30_000,
  });
const linesOf = ({ stdout }) =>
  stdout
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));

async function monthEndFile() {
  const mill = await testMill();
  const ids = await playMonthEnd(mill);
  const file = join(folderForTest(), 'backup.json');
  writeFileSync(file, await exported(mill.owner.books));
  return { file, ...ids };
}

test("report prints each period in the machine's time zone", async () => {
  const { file } = await monthEndFile();
  expect(linesOf(run(['report', file, '2026-01', '2026-02-01']))).toMatchObject([
    {
      period: '2026-01',
      jobs: 2,
      wheatKg: '60.000',
      yieldPct: '97.00',
      net: '-290.00',
      netCash: '210.00',
      duesClosing: '-125.00',
      advanceClosing: '175.00',
    },
    {
      period: '2026-02-01',
      yieldPct: null,
      paymentsByMethod: { cash: '-25.00', upi: '50.00', other: '0.00' },
      duesOpening: '-125.00',
    },
  ]);
  expect(linesOf(run(['report', file, '2026-01'], { TZ: 'UTC' }))[0].net).toBe('-265.00');
});

test('report --ledger prints the money entries', async () => {
  const { file, mohan } = await monthEndFile();
  expect(linesOf(run(['report', file, '--ledger', mohan]))).toEqual([
    { at: '2026-01-31T06:30:00.000Z', type: 'payment', amount: '-25.00', balance: '-25.00' },
    { at: '2026-01-31T18:40:00.000Z', type: 'refund', amount: '25.00', balance: '0.00' },
  ]);
});

test("report --ageing prints what is owed at each period's end", async () => {
  const { file } = await monthEndFile();
  expect(run(['report', file, '--ageing', '2026-01', '2026-01-29']).stdout).toBe(
    '{"period":"2026-01","upTo30Days":"50.00","upTo60Days":"0.00","upTo90Days":"0.00","older":"0.00"}\n' +
      '{"period":"2026-01-29","upTo30Days":"0.00","upTo60Days":"0.00","upTo90Days":"0.00","older":"0.00"}\n',
  );
});

test('report --csv prints the entries of a period, or the balances at its end', async () => {
  const { file } = await monthEndFile();
  const csv = (...options) => readCsv(run(['report', file, '--csv', ...options]).stdout);
  expect([csv('2026-01'), csv('2025-2026')].map((rows) => columnSum(rows, 'Payment'))).toEqual([28_500, 31_000]);
  expect(csv('2026-02-01', '--balances')).toMatchObject([{ Customer: 'Sita', Advance: '150.00' }]);
});

test('a bad file, period or setting is named on standard error, with exit code 1', async () => {
  const { file } = await monthEndFile();
  const folder = folderForTest();
  writeFileSync(join(folder, 'cut.json'), '{"version":1,"tables":{');
  writeFileSync(
    join(folder, 'late.json'),
    readFileSync(file, 'utf8').replace('"500.00"', `${' '.repeat(2_000_000)}"-1"`),
  );
  const cases = [
    [['report', join(folder, 'late.json'), '2026-01'], {}, /In expenses, row 2, .*amount must be above 0/],
    [['report', join(folder, 'cut.json'), '2026-01'], {}, /cut short/],
    [['report', join(folder, 'absent.json'), '2026-01'], {}, /no such file/],
    [['report', folder, '2026-01'], {}, /is not a file/],
    [['report', file, '2026-02-30'], {}, /"2026-02-30" is not a period/],
    [['report', file], {}, /either periods or --ledger/],
    [['report', file, '--ledger', 'nobody'], {}, /no customer with the id nobody/],
    [['report', file, '--ageing'], {}, /Give --ageing a period/],
    [['report', file, '--ageing', '--csv', '2026-01'], {}, /'--ageing' cannot be used with option '--csv'/],
    [['report', file, '--ledger', 'id', '--csv', '2026-01'], {}, /'--ledger <customer-id>' cannot be used with/],
    [['report', file, '--csv', '2026-01', '2026-02'], {}, /Give --csv one period/],
    [['report', file, '--csv', '2026'], {}, /"2026" is not a period.*April to March year/],
    [['report', file, '--balances', '2026-01'], {}, /Give --balances with --csv/],
    [['reprot'], {}, /too many arguments/],
    [[], { PORT: 'eighty' }, /PORT must be a number/],
    [[], { TRUST_PROXY: '1' }, /TRUST_PROXY must be loopback, or the proxy's addresses/],
    [[], { SMS_COUNTRIES: 'India' }, /SMS_COUNTRIES must be country codes/],
    [[], { SIGN_UP: 'closed' }, /SIGN_UP must be open or invited/],
    [['move-account', 'a@example.com', 'b@example.com'], { DATA_DIR: folder }, /no database at/],
  ];
  for (const [options, settings, cause] of cases) {
    expect(run(options, settings)).toMatchObject({ status: 1, stdout: '', stderr: expect.stringMatching(cause) });
  }
});

test('the operator moves an account and copies the database while the server runs', async () => {
  const [DATA_DIR, copy] = [folderForTest(), folderForTest()];
  const owner = await ownerOn(await processForTest({ DATA_DIR }));
  expect(run(['move-account', 'Hari@example.com', '98765 43210'], { DATA_DIR }).stdout).toContain(
    'now signs in as +919876543210',
  );
  expect(run(['copy-database', join(copy, 'server.sqlite')], { DATA_DIR }).status).toBe(0);
  expect(run(['copy-database', join(copy, 'server.sqlite')], { DATA_DIR }).stderr).toContain('already exists');
  for (const folder of [DATA_DIR, copy]) expect(statSync(join(folder, 'server.sqlite')).mode & 0o777).toBe(0o600);
  expect((await signIn(await processForTest({ DATA_DIR: copy }), '9876543210')).members).toEqual([owner.member]);
});

test('the operator prints a code that signs someone in', async () => {
  const DATA_DIR = folderForTest();
  const server = await processForTest({ DATA_DIR });
  const { stdout } = run(['sign-in-code', '98765 43210'], { DATA_DIR });
  const [, code] = /^Sign-in code for \+919876543210: (\d{8})\n$/.exec(stdout);
  expect((await server.api().verify('9876543210', code)).contact).toBe('+919876543210');
});
